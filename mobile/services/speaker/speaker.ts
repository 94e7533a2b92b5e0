export type Speaker = {
  /** Starts the speech engine so that the first utterance is not delayed. */
  prepareEngine: () => void
  /** Interrupts the current utterance. Resolves when `text` ends, is interrupted or fails; never rejects. */
  speakText: (text: string) => Promise<void>
  stopSpeaking: () => void
}
