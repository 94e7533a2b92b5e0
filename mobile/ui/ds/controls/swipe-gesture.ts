import type { PanResponderGestureState } from 'react-native'

const CAPTURE_DISTANCE = 12
export const SWIPE_TRIGGER_DISTANCE = 72

export const isHorizontalSwipe = ({ dx, dy }: PanResponderGestureState): boolean =>
  Math.abs(dx) > Math.max(CAPTURE_DISTANCE, 2 * Math.abs(dy))
