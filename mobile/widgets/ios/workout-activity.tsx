import { Capsule, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  textCase,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers'
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets'
import type { JSX } from 'react'

import type { ActivityContent } from '../activity-content'
import type { LayoutTheme } from './layout-theme'

/** The extension passes empty props when it cannot parse the stored ones. */
type WorkoutActivityProps = { content?: ActivityContent; theme?: LayoutTheme }

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its parameters and
 * the `@expo/ui` imports under their original names.
 */
export const WorkoutActivity = (
  { content, theme }: WorkoutActivityProps,
  environment: LiveActivityEnvironment
): LiveActivityLayout => {
  'widget'
  if (!content || !theme) return { banner: <Text>Upfold</Text> }

  const phase = environment.isStale ? content.stale : content.current
  // The Dynamic Island is always black, and expo-widgets reports `colorScheme` as light whatever the system uses.
  const palette = theme.palettes.dark

  const getTextModifiers = (family: string, size: number, color: string): ViewModifier[] => [
    font({ family, size }),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ]

  const renderFigure = (size: number): JSX.Element => {
    const modifiers = getTextModifiers(theme.fonts.display, size, palette.accentText)
    if (!phase.countdown) return <Text modifiers={modifiers}>{phase.figure}</Text>
    // Without a fixed width, a timer takes all the width that it is offered.
    return (
      <Text
        timerInterval={{ lower: new Date(phase.countdown.startedAt), upper: new Date(phase.countdown.endsAt) }}
        countsDown
        modifiers={modifiers.concat([
          monospacedDigit(),
          multilineTextAlignment('trailing'),
          frame({ width: size * 2 }),
        ])}
      />
    )
  }

  const renderHeading = (size: number): JSX.Element => (
    <VStack alignment="leading" spacing={-8} modifiers={[textCase('uppercase')]}>
      <Text modifiers={getTextModifiers(theme.fonts.strong, 12, palette.accentText).concat([kerning(1.5)])}>
        {content.title}
      </Text>
      <Text modifiers={getTextModifiers(theme.fonts.display, size, palette.text)}>{phase.headline}</Text>
    </VStack>
  )

  const getSetColor = (setNumber: number): string => {
    if (setNumber === content.setNumber) return palette.accentGraphic
    return setNumber < content.setNumber ? palette.success : palette.track
  }

  const renderProgress = (): JSX.Element => (
    <VStack alignment="leading" spacing={6}>
      <HStack spacing={4} modifiers={[accessibilityHidden()]}>
        {Array.from({ length: content.setCount }, (_, index) => (
          <Capsule key={index} modifiers={[foregroundStyle(getSetColor(index + 1)), frame({ height: 6 })]} />
        ))}
      </HStack>
      <Text modifiers={getTextModifiers(theme.fonts.strong, 14, palette.textMuted)}>{phase.detail}</Text>
    </VStack>
  )

  // Keeps a region clear of the island's rounded corners.
  const renderRegion = (child: JSX.Element): JSX.Element => (
    <HStack modifiers={[padding({ horizontal: 8 })]}>{child}</HStack>
  )

  return {
    banner: (
      <VStack
        spacing={2}
        modifiers={[
          padding({ horizontal: 16, top: 6, bottom: 12 }),
          activityBackgroundTint(palette.card),
          accessibilityElement('combine'),
        ]}
      >
        <HStack>
          {renderHeading(30)}
          <Spacer />
          {renderFigure(48)}
        </HStack>
        {renderProgress()}
      </VStack>
    ),
    compactLeading: (
      <Text
        modifiers={getTextModifiers(theme.fonts.display, 17, palette.text).concat([
          accessibilityLabel(`${phase.headline}. ${phase.detail}`),
        ])}
      >
        {content.compactSet}
      </Text>
    ),
    compactTrailing: renderFigure(17),
    minimal: renderFigure(14),
    expandedLeading: renderRegion(renderHeading(24)),
    expandedTrailing: renderRegion(renderFigure(36)),
    expandedBottom: renderRegion(renderProgress()),
  }
}
