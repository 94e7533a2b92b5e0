import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { Vibration } from 'react-native'

import { runBestEffort } from '../../best-effort'
import type { FeedbackCue } from '../../feedback-cue'
import type { Haptics } from '../haptics'

const VIBRATION_MS = 500

const EFFECTS: Record<FeedbackCue, () => unknown> = {
  rep: () => impactAsync(ImpactFeedbackStyle.Medium),
  targetReached: () => notificationAsync(NotificationFeedbackType.Success),
  // A haptic pulse is too weak to notice while the phone lies on the floor.
  restEnded: () => Vibration.vibrate(VIBRATION_MS),
  record: () => notificationAsync(NotificationFeedbackType.Success),
  goal: () => Vibration.vibrate(VIBRATION_MS),
  unlock: () => impactAsync(ImpactFeedbackStyle.Heavy),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
}

export const expoHaptics: Haptics = { playHaptic: cue => runBestEffort(EFFECTS[cue]) }
