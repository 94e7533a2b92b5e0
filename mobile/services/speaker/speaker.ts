export type Speaker = {
  /** Starts the speech engine so that the first utterance is not delayed. */
  prepareEngine: () => void
  /**
   * Interrupts the current utterance. Resolves when `text` ends, is interrupted or fails; never rejects. With
   * `ducksOtherAudio`, the trainee's music is quieter until then.
   */
  speakText: (text: string, options: { ducksOtherAudio: boolean }) => Promise<void>
  stopSpeaking: () => void
}
