import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { memo, type ReactElement } from 'react'

import { useToday } from '@/mobile/ui/data/use-today'
import { HistoryScreen } from '@/mobile/ui/history/history-screen'
import { OnboardingScreen } from '@/mobile/ui/onboarding/onboarding-screen'
import { PlanScreen } from '@/mobile/ui/plan/plan-screen'
import { ProgressScreen } from '@/mobile/ui/progress/progress-screen'
import { SettingsScreen } from '@/mobile/ui/settings/settings-screen'
import { TodayScreen } from '@/mobile/ui/today/today-screen'

import type { TabParamList } from './routes'
import { TabBar } from './tab-bar'

const { Navigator, Screen } = createBottomTabNavigator<TabParamList>()

const HomeTabs = memo(() => (
  <Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
    <Screen name="Today" component={TodayScreen} />
    <Screen name="Plan" component={PlanScreen} />
    <Screen name="Progress" component={ProgressScreen} />
    <Screen name="History" component={HistoryScreen} />
    <Screen name="Settings" component={SettingsScreen} />
  </Navigator>
))

/** Onboarding follows from the database, so a restore ends it and "Delete all data" brings it back. */
export const HomeScreen = (): ReactElement =>
  useToday().plan.initialTestReps === null ? <OnboardingScreen /> : <HomeTabs />
