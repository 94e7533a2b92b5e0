import type { ReactElement } from 'react'
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'

import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { FONT_FAMILIES, TEXT_SIZES } from '@/mobile/theme/tokens'

import { useLayoutCheck } from '../press-guard'
import { applyNaturalLineHeight } from './natural-line-height'

export type StyledTextProps = TextProps & { color?: ColorToken; isCentered?: boolean }
export type StyledText = (props: StyledTextProps) => ReactElement

const createTextComponent = (baseStyle: TextStyle, defaultColor: ColorToken, headingLevel?: number): StyledText => {
  const styles = StyleSheet.create({ base: { flexShrink: 1, ...baseStyle }, centered: { textAlign: 'center' } })
  const headingProps = headingLevel ? ({ role: 'heading', 'aria-level': headingLevel } as const) : {}
  return function StyledText({ color = defaultColor, isCentered, style, ...textProps }) {
    const colorStyle = { color: usePalette()[color] }
    useLayoutCheck()
    const textStyle = [styles.base, colorStyle, isCentered && styles.centered, style]
    return (
      <Text
        {...headingProps}
        {...textProps}
        style={Platform.OS === 'ios' ? applyNaturalLineHeight(textStyle) : textStyle}
      />
    )
  }
}

const DISPLAY_STYLE: TextStyle = { fontFamily: FONT_FAMILIES.display, textTransform: 'uppercase' }
const SPACED_STYLE: TextStyle = { fontFamily: FONT_FAMILIES.strong, textTransform: 'uppercase', letterSpacing: 1.4 }

export const Title = createTextComponent({ ...DISPLAY_STYLE, ...TEXT_SIZES.title }, 'text', 1)
export const Heading = createTextComponent({ ...DISPLAY_STYLE, ...TEXT_SIZES.heading }, 'text', 2)
export const LargeHeading = createTextComponent({ ...DISPLAY_STYLE, ...TEXT_SIZES.large }, 'text', 2)
export const Numeral = createTextComponent({ ...DISPLAY_STYLE, ...TEXT_SIZES.numeral }, 'text')
export const HeroNumeral = createTextComponent({ ...DISPLAY_STYLE, ...TEXT_SIZES.hero }, 'text')
export const Overline = createTextComponent({ ...SPACED_STYLE, ...TEXT_SIZES.caption }, 'textMuted')
export const ButtonLabel = createTextComponent({ ...SPACED_STYLE, ...TEXT_SIZES.button }, 'text')
export const Paragraph = createTextComponent({ fontFamily: FONT_FAMILIES.body, ...TEXT_SIZES.body }, 'text')
export const Emphasis = createTextComponent({ fontFamily: FONT_FAMILIES.strong, ...TEXT_SIZES.body }, 'text')
export const Footnote = createTextComponent({ fontFamily: FONT_FAMILIES.body, ...TEXT_SIZES.small }, 'textMuted')
