import { useState, type ReactElement } from 'react'
import { StyleSheet, Text, View, type TextProps } from 'react-native'

import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { FONT_FAMILIES } from '@/mobile/theme/tokens'

// Metrics of Saira Condensed Bold, in em, with a margin.
const DIGIT_WIDTH = 0.5
const COLON_WIDTH = 0.24
const DIGIT_HEIGHT = 0.82
const LINE_HEIGHT = 1.58
/** A single digit is sized like two, so that the figure does not jump at 10. */
const MIN_TEXT_WIDTH = 2 * DIGIT_WIDTH

type FittedNumeralProps = Omit<TextProps, 'style'> & {
  /** The shape of `children`, such as "00" or "0:00". With it, the digits can change without this rendering. */
  pattern: string
  color: ColorToken
}

/** Digits as large as the available space allows. They ignore the system's text size, which could only clip them. */
export const FittedNumeral = ({ pattern, color, ...textProps }: FittedNumeralProps): ReactElement => {
  const palette = usePalette()
  const [{ width, height }, setSize] = useState({ width: 160, height: 120 })
  const textWidth = pattern.length * DIGIT_WIDTH - (pattern.includes(':') ? DIGIT_WIDTH - COLON_WIDTH : 0)
  const fontSize = Math.max(1, Math.floor(Math.min(width / Math.max(textWidth, MIN_TEXT_WIDTH), height / DIGIT_HEIGHT)))
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT)
  const textStyle = { color: palette[color], fontSize, lineHeight, height: lineHeight, marginTop: -lineHeight / 2 }
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Text {...textProps} allowFontScaling={false} numberOfLines={1} style={[styles.text, textStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  text: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    fontFamily: FONT_FAMILIES.display,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
})
