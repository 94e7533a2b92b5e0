import { StyleSheet, type StyleProp, type TextStyle } from 'react-native'

/** The ascent and descent of Saira and Saira Condensed, in em. */
const NATURAL_LINE_HEIGHT = 1.574

/**
 * iOS centers glyphs only in a line that is at least as tall as the font's own. In a tighter one they sit high and lose
 * their accents. This makes the line that tall, and takes the difference out of the margins.
 */
export const applyNaturalLineHeight = (style: StyleProp<TextStyle>): StyleProp<TextStyle> => {
  const {
    fontSize,
    lineHeight,
    margin = 0,
    marginVertical = margin,
    marginTop = marginVertical,
    marginBottom = marginVertical,
  } = StyleSheet.flatten(style)
  if (!fontSize || !lineHeight || typeof marginTop !== 'number' || typeof marginBottom !== 'number') return style
  const extraHeight = Math.max(0, fontSize * NATURAL_LINE_HEIGHT - lineHeight)
  return [
    style,
    {
      lineHeight: lineHeight + extraHeight,
      marginTop: marginTop - extraHeight / 2,
      marginBottom: marginBottom - extraHeight / 2,
    },
  ]
}
