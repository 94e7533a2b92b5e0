import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { selectIsTouchLocked } from './state/workout-store'
import { useWorkoutController, useWorkoutState } from './workout-context'

const UNLOCK_DELAY_MS = 800

/** Covers the screen while the phone is held on the chest. */
export const TouchLock = (): ReactElement | null => {
  const { store } = useWorkoutController()
  const unlockTouch = (): void => store.setState({ isTouchUnlocked: true })
  if (!useWorkoutState(selectIsTouchLocked)) return null
  return (
    <Pressable
      role="button"
      aria-label="Screen locked. Press and hold to unlock"
      accessibilityActions={[{ name: 'longpress', label: 'Unlock' }]}
      onAccessibilityAction={unlockTouch}
      delayLongPress={UNLOCK_DELAY_MS}
      onLongPress={unlockTouch}
      style={StyleSheet.absoluteFill}
    />
  )
}
