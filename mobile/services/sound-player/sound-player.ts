import type { FeedbackCue } from '../feedback-cue'

/** Both functions return at once and never throw. Sounds mix with the trainee's music. */
export type SoundPlayer = {
  /**
   * Configures the audio session and keeps the sounds loaded until the returned function is called. Must not be called
   * while the microphone listens.
   */
  prepareAudio: () => () => void
  playSound: (cue: FeedbackCue) => void
}
