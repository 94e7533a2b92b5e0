import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { PhoneSetupScreen } from '@/mobile/ui/backup/phone-setup-screen'
import { RestoreScreen } from '@/mobile/ui/backup/restore-screen'
import { FormGuideScreen } from '@/mobile/ui/form-guide/form-guide-screen'
import { AddWorkoutScreen, EditWorkoutScreen } from '@/mobile/ui/history/past-workout-screens'
import { SessionDetailScreen } from '@/mobile/ui/history/session-detail-screen'
import { ImportScreen } from '@/mobile/ui/import/import-screen'
import { PrivacyScreen, TermsScreen } from '@/mobile/ui/legal/legal-screens'
import { LifetimeScreen } from '@/mobile/ui/paywall/lifetime-screen'
import { PaywallScreen } from '@/mobile/ui/paywall/paywall-screen'
import { SummaryScreen } from '@/mobile/ui/summary/summary-screen'
import { TestBriefingScreen } from '@/mobile/ui/test-briefing/test-briefing-screen'
import { CountingCheckScreen } from '@/mobile/ui/workout/counting-check'
import { WorkoutScreen } from '@/mobile/ui/workout/workout-screen'

import { HomeScreen } from './home-screen'
import { linking } from './linking'
import { navigationRef, type RootParamList } from './routes'
import { useNavigatorOptions } from './use-navigator-options'

const { Navigator, Screen } = createNativeStackNavigator<RootParamList>()

export const RootNavigator = (): ReactElement => {
  const { containerProps, screenOptions } = useNavigatorOptions()
  return (
    <NavigationContainer {...containerProps} ref={navigationRef} linking={linking}>
      <Navigator screenOptions={screenOptions}>
        <Screen name="Home" component={HomeScreen} />
        <Screen name="TestBriefing" component={TestBriefingScreen} />
        {/* On iOS, an edge swipe that the quit dialog interrupts can freeze the stack. */}
        <Screen name="Workout" component={WorkoutScreen} options={{ gestureEnabled: false }} />
        <Screen name="CountingCheck" component={CountingCheckScreen} />
        <Screen name="Summary" component={SummaryScreen} />
        <Screen name="SessionDetail" component={SessionDetailScreen} />
        <Screen name="AddWorkout" component={AddWorkoutScreen} />
        <Screen name="EditWorkout" component={EditWorkoutScreen} />
        <Screen name="Import" component={ImportScreen} />
        <Screen name="Paywall" component={PaywallScreen} />
        <Screen name="Lifetime" component={LifetimeScreen} />
        <Screen name="Restore" component={RestoreScreen} />
        <Screen name="PhoneSetup" component={PhoneSetupScreen} />
        <Screen name="FormGuide" component={FormGuideScreen} />
        <Screen name="Terms" component={TermsScreen} />
        <Screen name="Privacy" component={PrivacyScreen} />
      </Navigator>
    </NavigationContainer>
  )
}
