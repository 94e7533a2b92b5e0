import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren, ReactElement } from 'react'
import { useColorScheme } from 'react-native'

import type { Settings } from '@/mobile/domain/settings/settings'
import { ColorSchemeContext } from '@/mobile/theme/palette-context'

export const ThemeProvider = ({ theme, children }: PropsWithChildren<Pick<Settings, 'theme'>>): ReactElement => {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark'
  const colorScheme = theme === 'system' ? systemScheme : theme
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  )
}
