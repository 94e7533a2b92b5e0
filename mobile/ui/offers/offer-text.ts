import { match } from 'ts-pattern'

import { sumValues } from '@/mobile/domain/arrays'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import type { OfferChoice, OfferReason } from '@/mobile/domain/recommendation/offer'
import { formatCount } from '@/mobile/text/locale-format'
import { formatPlanDay } from '@/mobile/text/session-text'
import { FIT_LABEL, formatColumn } from '@/mobile/ui/components/plan-text'

type OfferText = { title: string; body: string; keepLabel?: string }

export const describeOffer = (reason: OfferReason, plan: PlanState): OfferText =>
  match(reason)
    .returnType<OfferText>()
    .with({ type: 'goalReached' }, () => ({
      title: 'Keep what you built',
      body: 'Maintenance workouts spread 200 reps over five sets. Three a week keep your streak going.',
    }))
    .with({ type: 'longAbsence' }, ({ dayCount }) => ({
      title: 'Welcome back',
      body: `Your last session was ${formatCount(dayCount, 'day')} ago. A quick test finds the right place to pick up.`,
    }))
    .with({ type: 'columnChange' }, () => ({
      title: 'Other sets fit you better',
      body: 'Your test belongs in another of the plan’s three columns.',
    }))
    .with({ type: 'promotionOutOfRange' }, ({ requiredReps }) => ({
      title: 'Best to stay for now',
      body: `Your test reaches a higher column, but by this week it needs about ${requiredReps} in a row.`,
      keepLabel: `Keep my plan in column ${plan.column}`,
    }))
    .with({ type: 'testAboveDay' }, () => ({
      title: 'You’re ahead of the plan',
      body: 'The standard sets would be too easy.',
    }))
    .with({ type: 'testBelowDay', testReps: 0 }, () => ({
      title: 'Start where you are',
      body: 'Until a full sit-up comes, count each time your shoulders leave the floor.',
    }))
    .with({ type: 'testBelowDay' }, ({ requiredReps }) => ({
      title: 'Build up to it',
      body: `The standard sets need about ${requiredReps} in a row.`,
    }))
    .with({ type: 'goalOutOfRange' }, ({ recentBestReps }) => ({
      title: 'More to build before 200',
      body: `Your recent best is ${recentBestReps} in a row. Finish with one all-out set, and a new round starts from your result.`,
      keepLabel: 'Go for 200 anyway',
    }))
    .with({ type: 'repeatedFailure' }, () => ({
      title: 'Make this day fit you',
      body: 'This day is a big step. Sets that you can finish get you moving again.',
    }))
    .with({ type: 'secondFailure' }, () => ({
      title: 'Time for a retest?',
      body: 'This day has been tough twice in a row. That’s normal. A fresh test shows whether other sets would suit you better.',
    }))
    .with({ type: 'weekEnded' }, ({ week }) => ({
      title: `Week ${week} done`,
      body: 'See how many you can do in a row now. The test works best when you’re rested.',
      keepLabel: 'Skip the test',
    }))
    .exhaustive()

/** How the sets that `choice` would assign compare with `currentSets`. */
export const describeChoiceSets = (
  choice: Extract<OfferChoice, { sets: unknown }>,
  currentSets: readonly number[]
): string => {
  const repsText = formatCount(sumValues(choice.sets), 'rep')
  const currentReps = sumValues(currentSets)
  return choice.type === 'move'
    ? `${formatColumn(choice.position.column)}, ${formatPlanDay(choice.position)}, has ${repsText} instead of ${currentReps}.`
    : `Fitted sets start at ${repsText} instead of ${currentReps}. They grow when you pass, and ease off when you don’t.`
}

export const getChoiceLabel = (choice: OfferChoice, reason: OfferReason, plan: PlanState): string =>
  match(choice)
    .with({ type: 'move' }, ({ position }) => `Move to column ${position.column}`)
    .with({ type: 'fit' }, () => FIT_LABEL)
    .with({ type: 'test' }, ({ kind }) => (kind === 'retest' ? 'Retake test' : 'Take the test'))
    .with({ type: 'maintain' }, () => 'Start maintenance')
    .with({ type: 'keep' }, () => describeOffer(reason, plan).keepLabel ?? 'Keep my plan')
    .exhaustive()
