import { createContext, useContext } from 'react'

import { PALETTES, type ColorScheme, type Palette } from './palettes'

export const ColorSchemeContext = createContext<ColorScheme>('dark')

export const usePalette = (): Palette => PALETTES[useContext(ColorSchemeContext)]
