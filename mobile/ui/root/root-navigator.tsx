import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useContext, type ReactElement } from 'react'

import { ColorSchemeContext } from '@/mobile/theme/palette-context'
import { PALETTES } from '@/mobile/theme/palettes'
import { useServices } from '@/mobile/ui/data/services-context'
import { useReducedMotion } from '@/mobile/ui/ds/layout'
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

const { Navigator, Screen } = createNativeStackNavigator<RootParamList>()

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.background } },
}

export const RootNavigator = (): ReactElement => (
  <NavigationContainer
    ref={navigationRef}
    linking={linking}
    theme={NAVIGATION_THEMES[useContext(ColorSchemeContext)]}
    documentTitle={{ enabled: false }}
    onReady={useServices().appHost.hideSplashScreen}
  >
    <Navigator screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }}>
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
      <Screen name="FormGuide" component={FormGuideScreen} />
      <Screen name="Terms" component={TermsScreen} />
      <Screen name="Privacy" component={PrivacyScreen} />
    </Navigator>
  </NavigationContainer>
)
