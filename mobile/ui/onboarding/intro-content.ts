import { t } from '@lingui/core/macro'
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
import { getCountModeContents } from '@/mobile/ui/components/count-mode/count-modes'

export type IntroContent = {
  Illustration: ComponentType
  title: string
  subtitle: string
  /** In the markup of `RichParagraph`. */
  body: string
  features: { glyph: LucideIcon; label: string }[]
}

export const getIntroCards = (): IntroContent[] => [
  {
    Illustration: GoalIllustration,
    title: t({ message: '200 sit-ups\nin a row', comment: 'Title in two lines of at most 14 characters each.' }),
    subtitle: t`The goal`,
    body: t`Start with **whatever you can do today**. Each short workout adds a few reps, and you move on when you’re ready.`,
    features: [
      { glyph: CalendarDays, label: t`3 days a week` },
      { glyph: House, label: t`No gym` },
      { glyph: TrendingUp, label: t`Your pace` },
    ],
  },
  {
    Illustration: CountingIllustration,
    title: t({ message: 'Upfold does\nthe counting', comment: 'Title in two lines of at most 14 characters each.' }),
    subtitle: t`Eyes off the screen`,
    body: t`Tap, count out loud, use the camera or hold the phone on your chest. Upfold **calls out your sets** and times your rests.`,
    features: COUNT_MODES.map(mode => getCountModeContents()[mode]),
  },
  {
    Illustration: TrialIllustration,
    title: t({ message: 'Three workouts\nfree', comment: 'Title in two lines of at most 14 characters each.' }),
    subtitle: t`Try everything`,
    body: t`After three workouts, you can buy Upfold Pro to keep the plan going. Your history and tests **stay free**.`,
    features: [
      { glyph: UserX, label: t`No account` },
      { glyph: CreditCard, label: t({ message: 'No card to start', comment: 'No payment card is needed.' }) },
    ],
  },
]
