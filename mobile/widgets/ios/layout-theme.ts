import { PALETTES } from '@/mobile/theme/palettes'

/** A layout cannot read module constants, so it receives the theme as a prop. */
export const LAYOUT_THEME = {
  palettes: PALETTES,
  /** PostScript names of the fonts that the app config embeds in the widget extension. */
  fonts: { display: 'SairaCondensed-Bold', strong: 'Saira-SemiBold' },
}

export type LayoutTheme = typeof LAYOUT_THEME
