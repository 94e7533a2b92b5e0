import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

/** True until the system has answered, so that nothing moves against the trainee's setting. */
export const useReducedMotion: () => boolean = create<boolean>(setState => {
  void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => setState(isEnabled))
  AccessibilityInfo.addEventListener('reduceMotionChanged', isEnabled => setState(isEnabled))
  return true
})
