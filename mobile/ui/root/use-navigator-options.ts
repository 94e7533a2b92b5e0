import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useContext } from 'react'

import { ColorSchemeContext } from '@/mobile/theme/palette-context'
import { PALETTES } from '@/mobile/theme/palettes'
import { useServices } from '@/mobile/ui/data/services-context'
import { useReducedMotion } from '@/mobile/ui/ds/motion'

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.background } },
}

type NavigatorOptions = {
  containerProps: { theme: Theme; documentTitle: { enabled: boolean }; onReady: () => void }
  screenOptions: NativeStackNavigationOptions
}

export const useNavigatorOptions = (): NavigatorOptions => ({
  containerProps: {
    theme: NAVIGATION_THEMES[useContext(ColorSchemeContext)],
    documentTitle: { enabled: false },
    onReady: useServices().appHost.hideSplashScreen,
  },
  screenOptions: { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' },
})
