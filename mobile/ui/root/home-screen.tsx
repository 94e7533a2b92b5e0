import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { memo, type ReactElement } from 'react'

import { useActiveLocale } from '@/mobile/ui/data/use-active-locale'
import { useToday } from '@/mobile/ui/data/use-today'
import { HistoryScreen } from '@/mobile/ui/history/history-screen'
import type { TabParamList } from '@/mobile/ui/navigation/routes'
import { OnboardingScreen } from '@/mobile/ui/onboarding/onboarding-screen'
import { PlanScreen } from '@/mobile/ui/plan/plan-screen'
import { ProgressScreen } from '@/mobile/ui/progress/progress-screen'
import { SettingsScreen } from '@/mobile/ui/settings/settings-screen'
import { TodayScreen } from '@/mobile/ui/today/today-screen'

import { createScreenRenderer } from './create-screen-renderer'
import { TabBar } from './tab-bar'

const { Navigator, Screen } = createBottomTabNavigator<TabParamList>()

const HomeTabs = memo(() => {
  useActiveLocale()
  return (
    <Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Screen name="Today">{createScreenRenderer(TodayScreen)}</Screen>
      <Screen name="Plan">{createScreenRenderer(PlanScreen)}</Screen>
      <Screen name="Progress">{createScreenRenderer(ProgressScreen)}</Screen>
      <Screen name="History">{createScreenRenderer(HistoryScreen)}</Screen>
      <Screen name="Settings">{createScreenRenderer(SettingsScreen)}</Screen>
    </Navigator>
  )
})

/** Onboarding follows from the database, so a restore ends it and "Delete all data" brings it back. */
export const HomeScreen = (): ReactElement =>
  useToday().plan.initialTestReps === null ? <OnboardingScreen /> : <HomeTabs />
