import type { LucideIcon } from 'lucide-react-native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CreditCard from 'lucide-react-native/icons/credit-card'
import House from 'lucide-react-native/icons/house'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import UserX from 'lucide-react-native/icons/user-x'
import type { ComponentType } from 'react'

import { COUNT_MODES } from '@/mobile/domain/counting/rep-counter'
import { CountingIllustration } from '@/mobile/ui/art/counting-illustration'
import { GoalIllustration } from '@/mobile/ui/art/goal-illustration'
import { TrialIllustration } from '@/mobile/ui/art/trial-illustration'
import { COUNT_MODE_CONTENT } from '@/mobile/ui/components/count-modes'

export type IntroContent = {
  Illustration: ComponentType
  title: string
  subtitle: string
  /** In the markup of `RichParagraph`. */
  body: string
  features: { glyph: LucideIcon; label: string }[]
}

export const INTRO_CARDS: IntroContent[] = [
  {
    Illustration: GoalIllustration,
    title: '200 sit-ups\nin a row',
    subtitle: 'The goal',
    body: 'Start with **whatever you can do today**. Each short workout adds a few reps, and you move on when you’re ready.',
    features: [
      { glyph: CalendarDays, label: '3 days a week' },
      { glyph: House, label: 'No gym' },
      { glyph: TrendingUp, label: 'Your pace' },
    ],
  },
  {
    Illustration: CountingIllustration,
    title: 'Upfold does\nthe counting',
    subtitle: 'Eyes off the screen',
    body: 'Tap, count out loud, use the camera or hold the phone on your chest. Upfold **calls out your sets** and times your rests.',
    features: COUNT_MODES.map(mode => COUNT_MODE_CONTENT[mode]),
  },
  {
    Illustration: TrialIllustration,
    title: 'Three workouts\nfree',
    subtitle: 'Try everything',
    body: 'After three workouts, you can buy Upfold Pro to keep the plan going. Your history and tests **stay free**.',
    features: [
      { glyph: UserX, label: 'No account' },
      { glyph: CreditCard, label: 'No card to start' },
    ],
  },
]
