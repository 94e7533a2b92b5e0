import { t } from '@lingui/core/macro'
import type { LucideIcon } from 'lucide-react-native'
import Camera from 'lucide-react-native/icons/camera'
import Mic from 'lucide-react-native/icons/mic'
import Pointer from 'lucide-react-native/icons/pointer'
import Vibrate from 'lucide-react-native/icons/vibrate'
import type { ComponentType } from 'react'

import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import { getActiveCommandWords, getCountingLanguageName } from '@/mobile/text/voice-text'
import { CameraSetupIllustration } from '@/mobile/ui/art/camera-setup-illustration'
import { MotionSetupIllustration } from '@/mobile/ui/art/motion-setup-illustration'

type CountModeContent = {
  label: string
  glyph: LucideIcon
  instructions: string
  SetupIllustration?: ComponentType
  /** Shown under the counter until, and once, the source is tracking. */
  waitingHint: string
  trackingHint: string
}

export const getCountModeContents = (): Record<CountMode, CountModeContent> => ({
  tap: {
    label: t({ message: 'Tap', comment: 'Counting mode: by tapping the screen. At most 8 characters.' }),
    glyph: Pointer,
    instructions: t`Lay the phone beside you and tap the screen once for each rep.`,
    waitingHint: t`Tap anywhere for each rep`,
    trackingHint: t`Tap anywhere for each rep`,
  },
  voice: {
    label: t({ message: 'Voice', comment: 'Counting mode: by counting aloud. At most 8 characters.' }),
    glyph: Mic,
    instructions: t`Count your reps out loud in ${{ language: getCountingLanguageName() }}. Saying “${{ next: getActiveCommandWords().next }}” works too, but numbers are more reliable.`,
    waitingHint: t`Getting ready to listen…`,
    trackingHint: t`Listening. Count out loud`,
  },
  camera: {
    label: t({ message: 'Camera', comment: 'Counting mode: by the camera. At most 8 characters.' }),
    glyph: Camera,
    instructions: t`Stand the phone about two metres to your side, where it sees your shoulder, hip and knee.`,
    SetupIllustration: CameraSetupIllustration,
    waitingHint: t`Lie down side-on to the camera`,
    trackingHint: t`You’re in view`,
  },
  motion: {
    label: t({ message: 'Chest', comment: 'Counting mode: with the phone held on the chest. At most 8 characters.' }),
    glyph: Vibrate,
    instructions: t`Hold the phone flat on your chest and lie still for a moment to begin.`,
    SetupIllustration: MotionSetupIllustration,
    waitingHint: t`Phone on your chest, then lie still`,
    trackingHint: t`Counting on your chest`,
  },
})
