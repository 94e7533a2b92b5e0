export type ScreenReader = {
  isEnabled: () => boolean
  /** Replaces the current announcement. */
  announceText: (text: string) => void
}
