import type { ReactElement } from 'react'
import { Animated, View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { DURATIONS_MS, RADII } from '@/mobile/theme/tokens'

import { useAnimatedTransition } from '../motion'

/** The bar grows from `initialFraction` when it mounts, and follows each change of `fraction`. */
type FractionProps = { fraction: number; initialFraction?: number }
type BarStyleProps = { color?: ColorToken; height: number }

/** Decorative. It fills by a transform, so a change costs no layout. `fraction` is between 0 and 1. */
export const BarTrack = ({
  fraction,
  color = 'accent',
  height,
}: BarStyleProps & { fraction: Animated.Value }): ReactElement => {
  const styles = useStyles()
  const fillStyle = { height, backgroundColor: usePalette()[color], transform: [{ scaleX: fraction }] }
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  )
}

/** Decorative: the text beside it gives the same figure. */
export const FillBar = ({
  fraction,
  initialFraction = fraction,
  ...styleProps
}: FractionProps & BarStyleProps): ReactElement => {
  const animatedFraction = useAnimatedTransition(Math.min(1, fraction), {
    initialValue: Math.min(1, initialFraction),
    durationMs: DURATIONS_MS.grow,
  })
  return <BarTrack fraction={animatedFraction} {...styleProps} />
}

export const ProgressBar = ({ fraction, initialFraction, label }: FractionProps & { label: string }): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.floor(fraction * 100)}
  >
    <FillBar fraction={fraction} initialFraction={initialFraction} height={10} />
  </View>
)

const useStyles = createStyleHook(palette => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.barTrack,
    backgroundColor: palette.barTrack,
  },
  fill: { transformOrigin: 'left' },
}))
