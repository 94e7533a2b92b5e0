import type { View } from 'react-native'

export type ScreenReader = {
  isEnabled: () => boolean
  /** Replaces the current announcement. */
  announceText: (text: string) => void
  /** Announces `text` after the current announcement. */
  enqueueAnnouncement: (text: string) => void
  focusView: (view: View) => void
}
