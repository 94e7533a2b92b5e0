import { Children, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Animated, PanResponder, StyleSheet, View, type PanResponderGestureState } from 'react-native'

import { SPACING } from '@/mobile/theme/tokens'

import { createTiming, useAnimatedTransition, useReducedMotion } from '../motion'
import { isHorizontalSwipe, SWIPE_TRIGGER_DISTANCE } from './swipe-gesture'

/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_MS = 120
/** The fraction of a drag that the first and last pages follow outwards. */
const OVERSCROLL_FACTOR = 0.3

type PagerProps = PropsWithChildren<{
  pageIndex: number
  /** A swipe past the last page reports the page count. The function must keep its identity during the gesture. */
  onPageChange: (pageIndex: number) => void
}>

/** Shows one child at a time, across a `Page`'s padding. A horizontal swipe moves to its neighbor. */
export const Pager = ({ pageIndex, onPageChange, children }: PagerProps): ReactElement => {
  const isMotionReduced = useReducedMotion()
  const [width, setWidth] = useState(0)
  const position = useAnimatedTransition(pageIndex)
  const lastIndex = Children.count(children) - 1

  const { panHandlers } = useMemo(() => {
    const endSwipe = (_: unknown, { dx, vx }: PanResponderGestureState): void => {
      const direction = Math.sign(dx)
      const isTriggered = direction * (dx + vx * FLICK_PROJECTION_MS) > SWIPE_TRIGGER_DISTANCE
      if (isTriggered && pageIndex - direction >= 0) onPageChange(pageIndex - direction)
      else createTiming(position, pageIndex, isMotionReduced ? { duration: 0 } : {}).start()
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, gesture) => isHorizontalSwipe(gesture),
      onPanResponderMove: (_, { dx }) => {
        const isOverscroll = pageIndex === (dx > 0 ? 0 : lastIndex)
        position.setValue(pageIndex - (dx / width) * (isOverscroll ? OVERSCROLL_FACTOR : 1))
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: endSwipe,
      // On iOS, the enclosing scroll view takes over a swipe that drifts vertically.
      onPanResponderTerminate: endSwipe,
    })
  }, [isMotionReduced, lastIndex, onPageChange, pageIndex, position, width])

  const trackStyle = { opacity: width > 0 ? 1 : 0, transform: [{ translateX: Animated.multiply(position, -width) }] }
  return (
    <View {...panHandlers} onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.viewport}>
      <Animated.View style={[styles.track, trackStyle]}>
        {Children.map(children, (child, index) => (
          <View aria-hidden={index !== pageIndex} style={styles.page}>
            {child}
          </View>
        ))}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, marginHorizontal: -SPACING.xl, overflow: 'hidden' },
  track: { flexGrow: 1, flexDirection: 'row' },
  page: { width: '100%', paddingHorizontal: SPACING.xl },
})
