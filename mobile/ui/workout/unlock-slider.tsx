import { t } from '@lingui/core/macro'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import Lock from 'lucide-react-native/icons/lock'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { Animated, PanResponder, View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { useAnimatedValue } from '@/mobile/ui/ds/motion'
import { Footnote, Icon } from '@/mobile/ui/ds/typography'

import { TouchSurface } from './touch-surface'
import { useWorkout } from './workout-context'

const HANDLE_WIDTH = 64
const MIN_TRAVEL_FRACTION = 0.8
const MAX_VERTICAL_DISTANCE = 80

/** Opens the touch lock when one finger drags the handle along the track and lets go at its end. */
export const UnlockSlider = (): ReactElement => {
  const styles = useStyles()
  const { sendEvent } = useWorkout()
  const unlockTouch = useCallback(() => sendEvent({ type: 'TouchUnlocked' }), [sendEvent])
  const translateX = useAnimatedValue(0)
  const [travelDistance, setTravelDistance] = useState(Infinity)

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: (_, { numberActiveTouches }) => numberActiveTouches === 1,
        onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(travelDistance, Math.max(0, dx))),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => translateX.setValue(0),
        onPanResponderRelease: (_, { dx, dy }) => {
          translateX.setValue(0)
          if (dx >= MIN_TRAVEL_FRACTION * travelDistance && Math.abs(dy) <= MAX_VERTICAL_DISTANCE) unlockTouch()
        },
      }),
    [translateX, travelDistance, unlockTouch]
  )

  return (
    <TouchSurface aria-label={t`Screen locked. Slide to unlock`} onActivate={unlockTouch}>
      <View style={styles.track} onLayout={event => setTravelDistance(event.nativeEvent.layout.width - HANDLE_WIDTH)}>
        <Icon glyph={Lock} color="accentText" />
        <Footnote color="text">{t`Slide to unlock`}</Footnote>
        <Animated.View testID="unlock-handle" {...panHandlers} style={[styles.handle, { transform: [{ translateX }] }]}>
          <Icon glyph={ChevronsRight} color="onAccent" size={28} />
        </Animated.View>
      </View>
    </TouchSurface>
  )
}

const useStyles = createStyleHook(palette => ({
  track: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingLeft: HANDLE_WIDTH + SPACING.sm,
    paddingRight: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.card,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: palette.accent,
  },
}))
