import { useEffect, type ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { useServices } from '@/mobile/ui/data/services-context'

import { useWorkoutController, useWorkoutState } from './controller-context'
import { selectIsTouchLocked } from './state/workout-store'

const UNLOCK_DELAY_MS = 800
/** A hand that rests on the screen is a long press too, so the lock returns by itself. */
const RELOCK_DELAY_MS = 6000

/** Covers the screen while the phone is held on the chest. */
export const TouchLock = (): ReactElement | null => {
  const { store } = useWorkoutController()
  const unlockTouch = (): void => store.setState({ isTouchUnlocked: true })
  const { screenReader } = useServices()
  // Every press that changes the session restarts the delay.
  const unlockedSession = useWorkoutState(state => (state.isTouchUnlocked ? state.session : null))
  useEffect(() => {
    if (!unlockedSession || screenReader.isEnabled()) return
    const timer = setTimeout(() => store.setState({ isTouchUnlocked: false }), RELOCK_DELAY_MS)
    return () => clearTimeout(timer)
  }, [screenReader, store, unlockedSession])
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
