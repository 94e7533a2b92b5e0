import type { LucideIcon } from 'lucide-react-native'
import Camera from 'lucide-react-native/icons/camera'
import Mic from 'lucide-react-native/icons/mic'
import Pointer from 'lucide-react-native/icons/pointer'
import Vibrate from 'lucide-react-native/icons/vibrate'
import type { ComponentType } from 'react'

import type { CountMode } from '@/mobile/domain/counting/rep-counter'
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

const TAP_HINT = 'Tap anywhere for each rep'

export const COUNT_MODE_CONTENT: Record<CountMode, CountModeContent> = {
  tap: {
    label: 'Tap',
    glyph: Pointer,
    instructions: 'Lay the phone beside you and tap the screen once for each rep.',
    waitingHint: TAP_HINT,
    trackingHint: TAP_HINT,
  },
  voice: {
    label: 'Voice',
    glyph: Mic,
    instructions: 'Count your reps out loud in English. Saying “next” works too, but numbers are more reliable.',
    waitingHint: 'Getting ready to listen…',
    trackingHint: 'Listening. Count out loud',
  },
  camera: {
    label: 'Camera',
    glyph: Camera,
    instructions: 'Stand the phone about two metres to your side, where it sees your shoulder, hip and knee.',
    SetupIllustration: CameraSetupIllustration,
    waitingHint: 'Lie down side-on to the camera',
    trackingHint: 'You’re in view',
  },
  motion: {
    label: 'Chest',
    glyph: Vibrate,
    instructions: 'Hold the phone flat on your chest and lie still for a moment to begin.',
    SetupIllustration: MotionSetupIllustration,
    waitingHint: 'Phone on your chest, then lie still',
    trackingHint: 'Counting on your chest',
  },
}
