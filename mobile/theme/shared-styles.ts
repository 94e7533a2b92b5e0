import type { ViewStyle } from 'react-native'

import type { Palette } from './palettes'
import { MAX_CONTENT_WIDTH, RADII } from './tokens'

/** Centers content, and limits its width on a wide screen. */
export const CONTENT_COLUMN_STYLE: ViewStyle = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }

/** The border and background of a card, without its padding. */
export const getCardStyle = (palette: Palette): ViewStyle => ({
  borderRadius: RADII.card,
  borderWidth: 1,
  borderColor: palette.border,
  backgroundColor: palette.card,
})
