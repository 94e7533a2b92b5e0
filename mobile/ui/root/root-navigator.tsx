import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { PhoneSetupScreen } from '@/mobile/ui/backup/phone-setup-screen'
import { RestoreScreen } from '@/mobile/ui/backup/restore-screen'
import { TestBriefing } from '@/mobile/ui/components/test-briefing/test-briefing'
import { useActiveLocale } from '@/mobile/ui/data/use-active-locale'
import { FormGuideScreen } from '@/mobile/ui/form-guide/form-guide-screen'
import { AddWorkoutScreen, EditWorkoutScreen } from '@/mobile/ui/history/past-workout-screens'
import { SessionDetailScreen } from '@/mobile/ui/history/session-detail-screen'
import { ImportScreen } from '@/mobile/ui/import/import-screen'
import { PrivacyScreen, TermsScreen } from '@/mobile/ui/legal/legal-screens'
import { navigationRef, type RootParamList } from '@/mobile/ui/navigation/routes'
import { LifetimeScreen } from '@/mobile/ui/paywall/lifetime-screen'
import { PaywallScreen } from '@/mobile/ui/paywall/paywall-screen'
import { SummaryScreen } from '@/mobile/ui/summary/summary-screen'
import { CountingCheckScreen } from '@/mobile/ui/workout/counting-check'
import { WorkoutScreen } from '@/mobile/ui/workout/workout-screen'

import { createScreenRenderer } from './create-screen-renderer'
import { HomeScreen } from './home-screen'
import { linking } from './linking'
import { useNavigatorOptions } from './use-navigator-options'

const { Navigator, Screen } = createNativeStackNavigator<RootParamList>()

export const RootNavigator = (): ReactElement => {
  useActiveLocale()
  const { containerProps, screenOptions } = useNavigatorOptions()
  return (
    <NavigationContainer {...containerProps} ref={navigationRef} linking={linking}>
      <Navigator screenOptions={screenOptions}>
        <Screen name="Home">{createScreenRenderer(HomeScreen)}</Screen>
        <Screen name="TestBriefing">
          {({ route, navigation }) => <TestBriefing kind={route.params.kind} onBack={navigation.goBack} />}
        </Screen>
        {/* On iOS, an edge swipe that the quit dialog interrupts can freeze the stack. */}
        <Screen name="Workout" options={{ gestureEnabled: false }}>
          {createScreenRenderer(WorkoutScreen)}
        </Screen>
        <Screen name="CountingCheck">{createScreenRenderer(CountingCheckScreen)}</Screen>
        <Screen name="Summary">{createScreenRenderer(SummaryScreen)}</Screen>
        <Screen name="SessionDetail">{createScreenRenderer(SessionDetailScreen)}</Screen>
        <Screen name="AddWorkout">{createScreenRenderer(AddWorkoutScreen)}</Screen>
        <Screen name="EditWorkout">{createScreenRenderer(EditWorkoutScreen)}</Screen>
        <Screen name="Import">{createScreenRenderer(ImportScreen)}</Screen>
        <Screen name="Paywall">{createScreenRenderer(PaywallScreen)}</Screen>
        <Screen name="Lifetime">{createScreenRenderer(LifetimeScreen)}</Screen>
        <Screen name="Restore">{createScreenRenderer(RestoreScreen)}</Screen>
        <Screen name="PhoneSetup">{createScreenRenderer(PhoneSetupScreen)}</Screen>
        <Screen name="FormGuide">{createScreenRenderer(FormGuideScreen)}</Screen>
        <Screen name="Terms">{createScreenRenderer(TermsScreen)}</Screen>
        <Screen name="Privacy">{createScreenRenderer(PrivacyScreen)}</Screen>
      </Navigator>
    </NavigationContainer>
  )
}
