import Trash from 'lucide-react-native/icons/trash'
import { useContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Animated, PanResponder, StyleSheet, View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'

import { useAnimatedValue, useReducedMotion } from '../motion'
import { Icon } from '../typography'
import { isHorizontalSwipe, SWIPE_TRIGGER_DISTANCE } from './swipe-gesture'
import { SwipeChangeContext } from './swipe-list'

const RESET_DURATION_MS = 160

/** Calls `onDelete` after a swipe to the left. `onDelete` must keep its identity during the gesture. */
export const SwipeToDelete = ({ onDelete, children }: PropsWithChildren<{ onDelete: () => void }>): ReactElement => {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  const translateX = useAnimatedValue(0)
  const [isSwiping, setIsSwiping] = useState(false)
  const onSwipeChange = useContext(SwipeChangeContext)
  useEffect(() => {
    if (!isSwiping || !onSwipeChange) return
    onSwipeChange(true)
    return () => onSwipeChange(false)
  }, [isSwiping, onSwipeChange])

  const { panHandlers } = useMemo(() => {
    const duration = isMotionReduced ? 0 : RESET_DURATION_MS
    const resetPosition = (): void =>
      Animated.timing(translateX, { toValue: 0, duration, useNativeDriver: false }).start(() => setIsSwiping(false))
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, gesture) => gesture.dx < 0 && isHorizontalSwipe(gesture),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetPosition,
      onPanResponderRelease: (_, { dx }) => {
        resetPosition()
        if (dx < -SWIPE_TRIGGER_DISTANCE) onDelete()
      },
    })
  }, [isMotionReduced, onDelete, translateX])

  return (
    <View {...panHandlers}>
      {isSwiping && (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Icon glyph={Trash} color="danger" size={24} />
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
      {/* Covers the row, so that releasing a pointer over it is not also a press. */}
      {isSwiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xxl,
    borderRadius: RADII.card,
    backgroundColor: palette.dangerSurface,
  },
}))
