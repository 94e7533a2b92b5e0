import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/**
 * Has a phone's screen reader say `text` when it appears or changes. iOS has no live regions, and Android does not
 * announce one that has just mounted. A browser needs a live role on the element instead.
 */
export const useAnnouncement = (text: string): void =>
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
  }, [text])
