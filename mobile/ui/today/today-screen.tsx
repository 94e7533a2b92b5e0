import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { formatFullDate } from '@/mobile/text/locale-format'
import { OfferCard } from '@/mobile/ui/components/plan/offer-card'
import { BestSetGain } from '@/mobile/ui/components/progress/best-set-gain'
import { ForecastFigures } from '@/mobile/ui/components/progress/forecast-figures'
import { NextMilestone } from '@/mobile/ui/components/progress/next-milestone'
import { useToday } from '@/mobile/ui/data/use-today'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, HeroCard } from '@/mobile/ui/ds/surfaces'

import { CooldownCard } from './cooldown-card'
import { SessionCard } from './session-card'
import { useExtraSet } from './use-extra-set'
import { WeekCard } from './week-card'

export const TodayScreen = (): ReactElement => {
  const today = useToday()
  const { plan, offer, bestSetReps } = today
  const { openExtraSet, extraSetDialog } = useExtraSet()
  const shownCooldown = today.activeSession || plan.phase === 'complete' ? null : today.cooldown
  const offerCard = offer && <OfferCard key={offer.key} offer={offer} />
  // An offer that changes the next workout comes before Start; any other follows the day's status.
  const isOfferFirst = plan.phase !== 'complete' && !today.cooldown
  return (
    <Page>
      <PageHeader title={t`Today`} subtitle={formatFullDate(today.computedAt)} />
      {isOfferFirst && offerCard}
      {shownCooldown ? (
        <CooldownCard cooldown={shownCooldown} now={today.computedAt} onExtraSetPress={openExtraSet} />
      ) : (
        <SessionCard today={today} />
      )}
      {!isOfferFirst && offerCard}
      <WeekCard today={today} />
      <HeroCard>
        <View>
          <BestSetGain bestSetReps={bestSetReps} initialTestReps={plan.initialTestReps} />
          <NextMilestone bestSetReps={bestSetReps} />
        </View>
        <ForecastFigures forecast={today.forecast} />
      </HeroCard>
      {!shownCooldown && (
        <Card>
          <ActionRow
            label={t`Extra set`}
            description={t`Any number of reps, outside your plan`}
            onPress={openExtraSet}
          />
        </Card>
      )}
      {extraSetDialog}
    </Page>
  )
}
