import type { ReactElement } from 'react'
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'

import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { CAPPED_FONT_SCALE, FONT_FAMILIES, TEXT_SIZES } from '@/mobile/theme/tokens'

import { useLayoutCheck } from '../press-guard'
import { applyNaturalLineHeight } from './natural-line-height'

export type StyledTextProps = TextProps & {
  color?: ColorToken
  isCentered?: boolean
  /** For text of 22 px or more, whose words would outgrow a small screen at the system's largest text sizes. */
  isScaleCapped?: boolean
}
type StyledText = (props: StyledTextProps) => ReactElement

const CAPPED_SCALE_PROPS = { maxFontSizeMultiplier: CAPPED_FONT_SCALE, testID: 'scale-capped-text' }

const createTextComponent = (baseStyle: TextStyle, defaultColor: ColorToken, headingLevel?: number): StyledText => {
  const styles = StyleSheet.create({ base: { flexShrink: 1, ...baseStyle }, centered: { textAlign: 'center' } })
  const headingProps = headingLevel ? ({ role: 'heading', 'aria-level': headingLevel } as const) : {}
  return function StyledText({ color = defaultColor, isCentered, isScaleCapped, style, ...textProps }) {
    const colorStyle = { color: usePalette()[color] }
    useLayoutCheck()
    const textStyle = [styles.base, colorStyle, isCentered && styles.centered, style]
    return (
      <Text
        {...headingProps}
        {...(isScaleCapped && CAPPED_SCALE_PROPS)}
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
export const LargeHeading: StyledText = ({ style, ...textProps }) => (
  <Heading {...textProps} isScaleCapped style={[TEXT_SIZES.large, style]} />
)
export const Numeral = createTextComponent({ ...DISPLAY_STYLE, ...TEXT_SIZES.numeral }, 'text')
export const HeroNumeral = createTextComponent({ ...DISPLAY_STYLE, ...TEXT_SIZES.hero }, 'text')
export const Overline = createTextComponent({ ...SPACED_STYLE, ...TEXT_SIZES.caption }, 'textMuted')
export const ButtonLabel = createTextComponent({ ...SPACED_STYLE, ...TEXT_SIZES.button }, 'text')
export const Paragraph = createTextComponent({ fontFamily: FONT_FAMILIES.body, ...TEXT_SIZES.body }, 'text')
export const Emphasis = createTextComponent({ fontFamily: FONT_FAMILIES.strong, ...TEXT_SIZES.body }, 'text')
export const Footnote = createTextComponent({ fontFamily: FONT_FAMILIES.body, ...TEXT_SIZES.small }, 'textMuted')
export const StrongFootnote = createTextComponent({ fontFamily: FONT_FAMILIES.strong, ...TEXT_SIZES.small }, 'text')
