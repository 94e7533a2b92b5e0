import { plural, t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import { sumValues } from '@/mobile/domain/arrays'
import type { PlanState } from '@/mobile/domain/plan/plan-state'
import type { OfferChoice, OfferReason } from '@/mobile/domain/recommendation/offer'

import { formatColumn, getFitLabel } from './plan-text'
import { formatPlanDay } from './session-text'

type OfferText = { title: string; body: string; keepLabel?: string }

export const describeOffer = (reason: OfferReason, plan: PlanState): OfferText =>
  match(reason)
    .returnType<OfferText>()
    .with({ type: 'goalReached' }, () => ({
      title: t`Keep what you built`,
      body: t`Maintenance workouts spread 200 reps over five sets. Three a week keep your streak going.`,
    }))
    .with({ type: 'longAbsence' }, ({ dayCount }) => ({
      title: t`Welcome back`,
      body: plural(dayCount, {
        one: 'Your last session was # day ago. A quick test finds the right place to pick up.',
        other: 'Your last session was # days ago. A quick test finds the right place to pick up.',
      }),
    }))
    .with({ type: 'columnChange' }, () => ({
      title: t`Other sets fit you better`,
      body: t`Your test belongs in another of the plan’s three columns.`,
    }))
    .with({ type: 'promotionOutOfRange' }, ({ requiredReps }) => ({
      title: t`Best to stay for now`,
      body: t`Your test reaches a higher column, but by this week it needs about ${requiredReps} in a row.`,
      keepLabel: t`Keep my plan in column ${{ column: plan.column }}`,
    }))
    .with({ type: 'testAboveDay' }, () => ({
      title: t`You’re ahead of the plan`,
      body: t`The standard sets would be too easy.`,
    }))
    .with({ type: 'testBelowDay', testReps: 0 }, () => ({
      title: t`Start where you are`,
      body: t`Until a full sit-up comes, count each time your shoulders leave the floor.`,
    }))
    .with({ type: 'testBelowDay' }, ({ requiredReps }) => ({
      title: t`Build up to it`,
      body: t`The standard sets need about ${requiredReps} in a row.`,
    }))
    .with({ type: 'goalOutOfRange' }, ({ recentBestReps }) => ({
      title: t`More to build before 200`,
      body: t`Your recent best is ${recentBestReps} in a row. Finish with one all-out set, and a new round starts from your result.`,
      keepLabel: t`Go for 200 anyway`,
    }))
    .with({ type: 'repeatedFailure' }, () => ({
      title: t`Make this day fit you`,
      body: t`This day is a big step. Sets that you can finish get you moving again.`,
    }))
    .with({ type: 'secondFailure' }, () => ({
      title: t`Time for a retest?`,
      body: t`This day has been tough twice in a row. That’s normal. A fresh test shows whether other sets would suit you better.`,
    }))
    .with({ type: 'weekEnded' }, ({ week }) => ({
      title: t`Week ${week} done`,
      body: t`See how many you can do in a row now. The test works best when you’re rested.`,
      keepLabel: t`Skip the test`,
    }))
    .exhaustive()

/** How the sets that `choice` would assign compare with `currentSets`. */
export const describeChoiceSets = (
  choice: Extract<OfferChoice, { sets: unknown }>,
  currentSets: readonly number[]
): string => {
  const reps = sumValues(choice.sets)
  const currentReps = sumValues(currentSets)
  return choice.type === 'move'
    ? plural(reps, {
        one: `${{ column: formatColumn(choice.position.column) }}, ${{ planDay: formatPlanDay(choice.position) }}: # rep instead of ${currentReps}.`,
        other: `${{ column: formatColumn(choice.position.column) }}, ${{ planDay: formatPlanDay(choice.position) }}: # reps instead of ${currentReps}.`,
      })
    : plural(reps, {
        one: `Fitted sets start at # rep instead of ${currentReps}. They grow when you pass, and ease off if you don’t.`,
        other: `Fitted sets start at # reps instead of ${currentReps}. They grow when you pass, and ease off if you don’t.`,
      })
}

export const getChoiceLabel = (choice: OfferChoice, reason: OfferReason, plan: PlanState): string =>
  match(choice)
    .with({ type: 'move' }, ({ position }) => t`Move to column ${{ column: position.column }}`)
    .with({ type: 'fit' }, getFitLabel)
    .with({ type: 'test' }, ({ kind }) => (kind === 'retest' ? t`Retake test` : t`Take the test`))
    .with({ type: 'maintain' }, () => t`Start maintenance`)
    .with({ type: 'keep' }, () => describeOffer(reason, plan).keepLabel ?? t`Keep my plan`)
    .exhaustive()
