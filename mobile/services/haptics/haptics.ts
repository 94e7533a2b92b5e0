export type HapticCue = 'rep' | 'targetReached' | 'restEnded' | 'warning' | 'record' | 'goal' | 'unlock'

export type Haptics = {
  /** Returns at once and never throws. */
  playHaptic: (cue: HapticCue) => void
}
