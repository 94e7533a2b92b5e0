/** An event that has both a sound and a haptic. */
export type FeedbackCue = 'rep' | 'targetReached' | 'restEnded' | 'warning' | 'record' | 'goal' | 'unlock'
