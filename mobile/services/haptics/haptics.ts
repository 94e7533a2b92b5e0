import type { FeedbackCue } from '../feedback-cue'

export type Haptics = {
  /** Returns at once and never throws. */
  playHaptic: (cue: FeedbackCue) => void
}
