import type { ReactElement } from 'react'

import { TestBriefing } from '@/mobile/ui/components/test-briefing/test-briefing'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

export const TestBriefingScreen = ({ route, navigation }: RootScreenProps<'TestBriefing'>): ReactElement => (
  <TestBriefing kind={route.params.kind} onBack={navigation.goBack} />
)
