import { useContext } from 'react'
import { StyleSheet } from 'react-native'

import { ColorSchemeContext } from './palette-context'
import { PALETTES, type Palette } from './palettes'

/** Builds a style sheet for each palette once, and returns a hook that selects the current one. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles
): (() => Styles) => {
  const styleSheets = {
    dark: StyleSheet.create<Styles>(createStyles(PALETTES.dark)),
    light: StyleSheet.create<Styles>(createStyles(PALETTES.light)),
  }
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)]
  }
}
