import type { ReactElement } from 'react'

import { SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import { formatCount, formatFullDate, formatTime, formatWeekday } from '@/mobile/text/locale-format'
import { DefaultCountModePicker } from '@/mobile/ui/components/count-mode-picker'
import { useToday } from '@/mobile/ui/data/use-today'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, InfoBanner, Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { ExtraSetCard } from '@/mobile/ui/extra-set/extra-set-card'
import { OfferCard } from '@/mobile/ui/offers/offer-card'

import { SessionCard } from './session-card'
import { WeekProgress } from './week-progress'

export const TodayScreen = (): ReactElement => {
  const today = useToday()
  const { plan, offer, streakDeadline, activeSession } = today
  const isComplete = plan.phase === 'complete'
  const offerCard = offer && <OfferCard key={offer.key} offer={offer} plan={plan} />
  // An offer that changes the next session comes before Start; any other follows the day's status.
  const isOfferFirst = !isComplete && !today.lock
  return (
    <Page>
      <PageHeader title="Today" subtitle={formatFullDate(today.computedAt)} />
      {streakDeadline !== null && !activeSession && (
        <InfoBanner
          title="Just enough time this week"
          message={`Start your next session by ${formatWeekday(streakDeadline)}, ${formatTime(streakDeadline)}, to fit all ${SESSIONS_PER_STREAK_WEEK} in for your streak.`}
        />
      )}
      {isOfferFirst && offerCard}
      <SessionCard today={today} />
      {!isOfferFirst && offerCard}
      <Card>
        <StatisticGrid>
          <Statistic label="Streak" value={formatCount(today.streakWeeks, 'week')} color="accentText" />
          <Statistic label="Level" value={String(today.level)} />
          <Statistic label="Best set" value={String(today.bestSetReps)} />
        </StatisticGrid>
        <WeekProgress sessionCount={today.weekSessionCount} reps={today.weekReps} />
      </Card>
      <ExtraSetCard />
      {isOfferFirst && !activeSession && (
        <Card>
          <DefaultCountModePicker />
        </Card>
      )}
    </Page>
  )
}
