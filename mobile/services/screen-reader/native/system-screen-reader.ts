import { AccessibilityInfo } from 'react-native'

import { runBestEffort } from '../../best-effort'
import type { ScreenReader } from '../screen-reader'

export const createSystemScreenReader = (): ScreenReader => {
  let isEnabled = false
  const setEnabled = (value: boolean): void => {
    isEnabled = value
  }
  runBestEffort(() => AccessibilityInfo.isScreenReaderEnabled().then(setEnabled))
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled)

  return {
    isEnabled: () => isEnabled,
    announceText: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: false }),
    enqueueAnnouncement: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  }
}
