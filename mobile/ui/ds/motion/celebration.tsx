import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Animated, View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { DURATIONS_MS } from '@/mobile/theme/tokens'

import { createTiming, useAnimatedValue } from './animated-values'
import { useReducedMotion } from './use-reduced-motion'

/** Below this radius, the particles shrink in proportion. */
const FULL_SCALE_RADIUS = 96
const PARTICLE_COUNT = 18
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  angle: `${(360 * index) / PARTICLE_COUNT}deg`,
  isMinor: index % 2 === 1,
}))

/** Scales its children in once, inside a burst of particles that travel `radius` points from their center. */
export const Celebration = ({ children, radius }: PropsWithChildren<{ radius: number }>): ReactElement => {
  const styles = useStyles()
  const [isRunning, setIsRunning] = useState(!useReducedMotion())
  const progress = useAnimatedValue(isRunning ? 0 : 1)
  useEffect(() => {
    if (!isRunning) return
    const animation = createTiming(progress, 1, { duration: DURATIONS_MS.celebrate })
    animation.start(({ finished }) => setIsRunning(!finished))
    return animation.stop
  }, [isRunning, progress])

  const opacity = progress.interpolate({ inputRange: [0, 0.3, 0.85, 1], outputRange: [0, 1, 1, 0] })
  const scale = progress.interpolate({ inputRange: [0, 0.55, 0.85, 1], outputRange: [0.6, 1.1, 1, 1] })
  return (
    <View>
      {isRunning && (
        <View aria-hidden style={styles.origin}>
          {PARTICLES.map(({ angle, isMinor }) => {
            const outputRange = [0.2 * radius, isMinor ? 0.75 * radius : radius]
            const transform = [
              { rotate: angle },
              { translateX: progress.interpolate({ inputRange: [0, 1], outputRange }) },
              { scale: Math.min(1, radius / FULL_SCALE_RADIUS) },
            ]
            return (
              <Animated.View
                key={angle}
                style={[styles.particle, isMinor && styles.minorParticle, { opacity, transform }]}
              />
            )
          })}
        </View>
      )}
      <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    top: -2,
    left: -7,
    width: 14,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.accent,
  },
  minorParticle: { left: -2, width: 4, backgroundColor: palette.text },
}))
