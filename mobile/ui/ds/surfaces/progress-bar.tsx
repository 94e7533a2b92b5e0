import type { ReactElement } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { DURATIONS_MS, RADII } from '@/mobile/theme/tokens'

import { useAnimatedTransition } from '../motion'

const EDGE_WIDTH = 1

type BarTrackProps = { fraction: Animated.Value; color: ColorToken; height: number }

/** Decorative. It fills by a transform, so a change costs no layout. `fraction` is between 0 and 1. */
export const BarTrack = ({ fraction, color, height }: BarTrackProps): ReactElement => {
  const styles = useStyles()
  const palette = usePalette()
  const transform = [{ scaleX: fraction }]
  const edgeColor = palette[color === 'accent' ? 'accentGraphic' : color]
  return (
    <View style={[styles.track, { height }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.edge, { backgroundColor: edgeColor, transform }]} />
      <View style={styles.interior}>
        <Animated.View style={[styles.fill, { backgroundColor: palette[color], transform }]} />
      </View>
    </View>
  )
}

type FillBarProps = { fraction: number; initialFraction?: number; durationMs?: number; height: number }

/** Decorative. It grows from `initialFraction` when it mounts, and follows each change of `fraction`. */
export const FillBar = ({
  fraction,
  initialFraction = fraction,
  durationMs = DURATIONS_MS.grow,
  height,
}: FillBarProps): ReactElement => {
  const animatedFraction = useAnimatedTransition(Math.min(1, fraction), {
    initialValue: Math.min(1, initialFraction),
    durationMs,
  })
  return <BarTrack fraction={animatedFraction} color="accent" height={height} />
}

export const ProgressBar = ({ fraction, label }: { fraction: number; label: string }): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.floor(fraction * 100)}
  >
    <FillBar fraction={fraction} height={10} />
  </View>
)

const useStyles = createStyleHook(palette => ({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: RADII.control, backgroundColor: palette.track },
  edge: { transformOrigin: 'left' },
  interior: { flex: 1, margin: EDGE_WIDTH, overflow: 'hidden', borderRadius: RADII.control - EDGE_WIDTH },
  // A border would shrink with the scale. This is as wide as the track, and ends `EDGE_WIDTH` before the edge layer.
  fill: { flex: 1, marginLeft: -2 * EDGE_WIDTH, transformOrigin: 'left' },
}))
