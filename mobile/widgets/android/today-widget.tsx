import type { JSX } from 'react'
import { FlexWidget, TextWidget, type ColorProp, type FlexWidgetStyle } from 'react-native-android-widget'

import { PALETTES, type ColorScheme, type ColorToken } from '@/mobile/theme/palettes'
import { FONT_FAMILIES, RADII, SPACING } from '@/mobile/theme/tokens'

import type { WidgetContent, WidgetSize } from '../widget-content'

type Colors = Record<ColorToken, ColorProp>

type TodayWidgetProps = {
  content: WidgetContent
  size: WidgetSize
  colorScheme: ColorScheme
  /** The launcher's cell area in dp. */
  width: number
  height: number
}

type CaptionProps = { text: string; color: ColorProp; letterSpacing?: number; maxLines?: number }

type HeadingProps = {
  section: { title: string; headline: string; detail: string }
  headlineColor: ColorProp
  fontSize: number
  maxLines: number
  colors: Colors
}

const COMPACT_SIZE_LIMIT = 150
const CORNER_RADIUS = 20
const ACCENT_BAR_WIDTH = 3
const CAPTION_FONT_SIZE = 12
const MAX_HEADLINE_FONT_SIZE = 44
const MIN_HEADLINE_FONT_SIZE = 14
const MAX_STREAK_FONT_SIZE = 30
/** An upper bound on the mean advance of the display font's capitals and digits, in em. */
const DISPLAY_GLYPH_WIDTH = 0.48
/** The display font's empty space above and below a line, in em. */
const DISPLAY_LEADING = 0.25

const COLUMN_STYLE: FlexWidgetStyle = { flex: 1, width: 0, height: 'match_parent', justifyContent: 'space-between' }
const ROW_STYLE: FlexWidgetStyle = { flexDirection: 'row', width: 'match_parent', alignItems: 'center' }

const Caption = ({ text, color, letterSpacing = 0, maxLines = 1 }: CaptionProps): JSX.Element => (
  <TextWidget
    text={text}
    maxLines={maxLines}
    truncate="END"
    style={{ fontFamily: FONT_FAMILIES.strong, fontSize: CAPTION_FONT_SIZE, letterSpacing, color }}
  />
)

/** Its size follows the widget's, so the system's font scale does not apply. */
const Figure = ({ text, color, fontSize }: { text: string; color: ColorProp; fontSize: number }): JSX.Element => (
  <TextWidget
    text={text}
    maxLines={1}
    allowFontScaling={false}
    style={{
      fontFamily: FONT_FAMILIES.display,
      fontSize,
      color,
      marginVertical: -Math.round(fontSize * DISPLAY_LEADING),
    }}
  />
)

const Heading = ({ section, headlineColor, fontSize, maxLines, colors }: HeadingProps): JSX.Element => (
  <FlexWidget style={{ width: 'match_parent' }}>
    <FlexWidget style={ROW_STYLE}>
      <FlexWidget
        style={{ width: ACCENT_BAR_WIDTH, height: fontSize + CAPTION_FONT_SIZE, backgroundColor: colors.accent }}
      />
      <FlexWidget style={{ marginLeft: SPACING.sm }}>
        <Caption text={section.title} color={colors.accentText} letterSpacing={1.5} />
        <Figure text={section.headline} color={headlineColor} fontSize={fontSize} />
      </FlexWidget>
    </FlexWidget>
    <Caption text={section.detail} color={colors.textMuted} maxLines={maxLines} />
  </FlexWidget>
)

/** The library calls these components as plain functions and draws the result as a bitmap, so they cannot use hooks. */
export const TodayWidget = ({ content, size, colorScheme, width, height }: TodayWidgetProps): JSX.Element => {
  const { status, streak, week } = content
  const colors = PALETTES[colorScheme] as Colors
  const sections = size === 'medium' ? [status, week] : [status]
  const padding = Math.min(width, height) < COMPACT_SIZE_LIMIT ? SPACING.sm : SPACING.lg
  const headlineWidth = (width - padding) / sections.length - padding - ACCENT_BAR_WIDTH - SPACING.sm
  const glyphCount = Math.max(...sections.map(({ headline }) => headline.length))
  const fittingFontSize = Math.min(
    headlineWidth / (glyphCount * DISPLAY_GLYPH_WIDTH),
    height / 5,
    MAX_HEADLINE_FONT_SIZE
  )
  const fontSize = Math.max(Math.floor(fittingFontSize), MIN_HEADLINE_FONT_SIZE)
  const maxLines = height < COMPACT_SIZE_LIMIT ? 1 : 2
  const headingProps = { fontSize, maxLines, colors }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabels[size]}
      style={{
        ...ROW_STYLE,
        height: 'match_parent',
        padding,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.card,
      }}
    >
      <FlexWidget style={COLUMN_STYLE}>
        <Heading section={status} headlineColor={status.isDone ? colors.success : colors.text} {...headingProps} />
        <FlexWidget style={{ width: 'match_parent' }}>
          <FlexWidget style={{ width: 'match_parent', height: 1, backgroundColor: colors.accent }} />
          <FlexWidget style={{ ...ROW_STYLE, marginTop: padding / 2, flexGap: SPACING.sm }}>
            <Figure
              text={streak.figure}
              color={colors.accentText}
              fontSize={Math.min(fontSize, MAX_STREAK_FONT_SIZE)}
            />
            <Caption text={streak.caption} color={colors.textMuted} maxLines={maxLines} />
          </FlexWidget>
        </FlexWidget>
      </FlexWidget>
      {size === 'medium' && (
        <FlexWidget style={{ ...COLUMN_STYLE, marginLeft: padding }}>
          <Heading section={week} headlineColor={colors.text} {...headingProps} />
          <FlexWidget style={{ ...ROW_STYLE, flexGap: SPACING.xs, marginBottom: SPACING.xs }}>
            {week.completedSessions.map((isCompleted, index) => (
              <FlexWidget
                key={index}
                style={{
                  flex: 1,
                  width: 0,
                  height: SPACING.xl,
                  borderRadius: RADII.control,
                  backgroundColor: isCompleted ? colors.accentGraphic : colors.track,
                }}
              />
            ))}
          </FlexWidget>
        </FlexWidget>
      )}
    </FlexWidget>
  )
}
