import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { formatFullDate } from '@/mobile/text/locale-format'
import { OfferCard } from '@/mobile/ui/components/plan/offer-card'
import { BestSetGain } from '@/mobile/ui/components/progress/best-set-gain'
import { ForecastFigures } from '@/mobile/ui/components/progress/forecast-figures'
import { NextMilestone } from '@/mobile/ui/components/progress/next-milestone'
import { useToday } from '@/mobile/ui/data/use-today'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { HeroCard } from '@/mobile/ui/ds/surfaces'

import { ExtraSetCard } from './extra-set-card'
import { SessionCard } from './session-card'
import { WeekCard } from './week-card'

export const TodayScreen = (): ReactElement => {
  const today = useToday()
  const { plan, offer, bestSetReps } = today
  const offerCard = offer && <OfferCard key={offer.key} offer={offer} />
  // An offer that changes the next workout comes before Start; any other follows the day's status.
  const isOfferFirst = plan.phase !== 'complete' && !today.cooldown
  return (
    <Page>
      <PageHeader title={t`Today`} subtitle={formatFullDate(today.computedAt)} />
      {isOfferFirst && offerCard}
      <SessionCard today={today} />
      {!isOfferFirst && offerCard}
      <WeekCard today={today} />
      <HeroCard>
        <View>
          <BestSetGain bestSetReps={bestSetReps} initialTestReps={plan.initialTestReps} />
          <NextMilestone bestSetReps={bestSetReps} />
        </View>
        <ForecastFigures forecast={today.forecast} />
      </HeroCard>
      <ExtraSetCard />
    </Page>
  )
}
