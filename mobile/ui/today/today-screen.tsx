import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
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
import { resetStackToScreen } from '@/mobile/ui/navigation/routes'

import { CooldownCard } from './cooldown-card'
import { ExtraSetDialog } from './extra-set-dialog'
import { SessionCard } from './session-card'
import { WeekCard } from './week-card'

export const TodayScreen = (): ReactElement => {
  const today = useToday()
  const { plan, offer, activeSession, bestSetReps } = today
  const [isExtraSetDialogOpen, setIsExtraSetDialogOpen] = useState(false)
  // The dialog can open the counting check, which it would cover while mounted.
  const isFocused = useIsFocused()
  const isExtraSetActive = activeSession?.kind === 'extraSet'
  const openExtraSet = (): void =>
    isExtraSetActive ? resetStackToScreen('Workout', { sessionId: activeSession.id }) : setIsExtraSetDialogOpen(true)

  const shownCooldown = activeSession || plan.phase === 'complete' ? null : today.cooldown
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
      {isExtraSetDialogOpen && isFocused && (
        <ExtraSetDialog
          sessionToQuit={isExtraSetActive ? null : activeSession}
          onClose={() => setIsExtraSetDialogOpen(false)}
        />
      )}
    </Page>
  )
}
