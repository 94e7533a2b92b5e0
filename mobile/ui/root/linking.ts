import type { LinkingOptions } from '@react-navigation/native'

import { TEST_KINDS } from '@/mobile/domain/session/session-kinds'
import { isWorkoutOpen, type RootParamList } from '@/mobile/ui/navigation/routes'

export const linking: LinkingOptions<RootParamList> = {
  prefixes: ['upfold://'],
  // A press on the live activity or a widget returns to a running workout instead of leaving it.
  filter: () => !isWorkoutOpen(),
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        path: '',
        screens: { Today: 'today', Plan: 'plan', Progress: 'progress', History: 'history', Settings: 'settings' },
      },
      TestBriefing: `test/:kind(${TEST_KINDS.join('|')})`,
      Workout: 'workout/:sessionId',
      CountingCheck: 'check/:mode(voice|camera|motion)',
      Summary: 'summary/:sessionId',
      SessionDetail: 'session/:sessionId',
      AddWorkout: 'add-workout',
      EditWorkout: 'session/:sessionId/edit',
      Import: 'import',
      Paywall: 'pro/:intent(workout|upgrade)',
      Lifetime: 'pro/lifetime',
      Restore: 'restore',
      PhoneSetup: 'setup',
      FormGuide: 'form',
      Terms: 'terms',
      Privacy: 'privacy',
    },
  },
}
