import type { ReactElement } from 'react'
import { Animated, type ViewProps } from 'react-native'

import { DURATIONS_MS, SPACING } from '@/mobile/theme/tokens'

import { useAnimatedTransition } from './animated-values'

/** iOS hides a fully transparent view from touches and from VoiceOver. */
const MIN_OPACITY = 0.02

/** Fades and rises into position when it mounts. Siblings with consecutive `index` values enter one after another. */
export const FadeIn = ({ index = 0, style, ...viewProps }: ViewProps & { index?: number }): ReactElement => {
  const progress = useAnimatedTransition(1, { initialValue: 0, delayMs: index * DURATIONS_MS.stagger })
  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [MIN_OPACITY, 1] })
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.md, 0] })
  return <Animated.View {...viewProps} style={[style, { opacity, transform: [{ translateY }] }]} />
}
