import { HStack, Rectangle, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { JSX } from 'react'

import type { WidgetContent } from '../widget-content'
import type { LayoutTheme } from './layout-theme'

/** WidgetKit renders its placeholder with empty props. */
type TodayWidgetProps = { content?: WidgetContent; theme?: LayoutTheme }

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its parameters and
 * the `@expo/ui` imports under their original names.
 */
export const TodayWidget = ({ content, theme }: TodayWidgetProps, environment: WidgetEnvironment): JSX.Element => {
  'widget'
  if (!content || !theme) return <Text modifiers={[containerBackground('clear', 'widget')]}>Upfold</Text>

  const palette = theme.palettes[environment.colorScheme ?? 'dark']
  const size = environment.widgetFamily === 'systemMedium' ? 'medium' : 'small'
  // A tinted home screen keeps only the opacity of each color.
  const trackOpacity = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor' ? 1 : 0.3
  // iOS 16 has neither content margins nor container backgrounds.
  const containerModifiers = environment.widgetContentMargins
    ? [containerBackground(palette.card, 'widget')]
    : [padding({ all: 16 }), background(palette.card)]

  const renderText = (text: string, family: string, fontSize: number, color: string, spacing = 0): JSX.Element => (
    <Text
      modifiers={[
        font({ family, size: fontSize }),
        foregroundStyle(color),
        kerning(spacing),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  )

  const renderCaption = (text: string): JSX.Element => renderText(text, theme.fonts.strong, 13, palette.textMuted)

  const renderHeading = (title: string, headline: string, color: string): JSX.Element => (
    <HStack spacing={8}>
      <Rectangle modifiers={[foregroundStyle(palette.accent), frame({ width: 3, height: 42 })]} />
      <VStack alignment="leading" spacing={-9}>
        {renderText(title, theme.fonts.strong, 12, palette.accentText, 1.5)}
        {renderText(headline, theme.fonts.display, 30, color)}
      </VStack>
    </HStack>
  )

  return (
    <HStack
      spacing={20}
      modifiers={containerModifiers.concat([
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabels[size]),
      ])}
    >
      <VStack alignment="leading" spacing={0}>
        {renderHeading(
          content.status.title,
          content.status.headline,
          content.status.isDone ? palette.success : palette.text
        )}
        {renderCaption(content.status.detail)}
        <Spacer minLength={2} />
        <Rectangle modifiers={[foregroundStyle(palette.accent), frame({ height: 1 })]} />
        <HStack alignment="firstTextBaseline" spacing={6} modifiers={[padding({ bottom: -8 })]}>
          {renderText(content.streak.figure, theme.fonts.display, 26, palette.accentText)}
          {renderCaption(content.streak.caption)}
        </HStack>
      </VStack>
      {size === 'medium' && (
        <VStack alignment="leading" spacing={0}>
          {renderHeading(content.week.title, content.week.headline, palette.text)}
          {renderCaption(content.week.detail)}
          <Spacer minLength={2} />
          <HStack spacing={4}>
            {content.week.completedSessions.map((isCompleted, index) => (
              <RoundedRectangle
                key={index}
                cornerRadius={4}
                modifiers={[
                  foregroundStyle(isCompleted ? palette.accentGraphic : palette.track),
                  opacity(isCompleted ? 1 : trackOpacity),
                  frame({ height: 20 }),
                ]}
              />
            ))}
          </HStack>
        </VStack>
      )}
    </HStack>
  )
}
