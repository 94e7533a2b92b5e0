import { match } from 'ts-pattern'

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
      body: 'Maintenance sessions spread 200 reps over five sets. Three a week keep your streak going.',
    }))
    .with({ type: 'longAbsence' }, ({ dayCount }) => ({
      title: 'Welcome back',
      body: `Your last session was ${formatCount(dayCount, 'day')} ago. A quick test finds the right place to pick up.`,
    }))
    .with({ type: 'columnChange' }, ({ testReps }) => ({
      title: 'Other sets fit you better',
      body: `A test of ${testReps} belongs in a different column from yours.`,
    }))
    .with({ type: 'promotionOutOfRange' }, ({ testReps, requiredReps }) => ({
      title: 'Best to stay for now',
      body: `Your test of ${testReps} reaches a higher column, but by this week it needs about ${requiredReps} in a row.`,
      keepLabel: `Keep my plan in column ${plan.column}`,
    }))
    .with({ type: 'testAboveDay' }, ({ testReps }) => ({
      title: 'You’re ahead of the plan',
      body: `With a test of ${testReps}, your next sets would be too easy.`,
    }))
    .with({ type: 'testBelowDay', testReps: 0 }, () => ({
      title: 'Start where you are',
      body: 'Everyone starts somewhere. Until a full sit-up comes, count each time your shoulders leave the floor.',
    }))
    .with({ type: 'testBelowDay' }, ({ testReps, requiredReps }) => ({
      title: 'Build up to it',
      body: `You did ${testReps}, and your next sets suit someone who can do about ${requiredReps}.`,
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

/** The sets that `choice` would assign, with what they are. Null for a choice that assigns none. */
export const describeChoiceSets = (choice: OfferChoice): { caption: string; sets: readonly number[] } | null =>
  match(choice)
    .with({ type: 'move' }, ({ position, sets }) => ({
      caption: `${formatColumn(position.column)}, ${formatPlanDay(position)}`,
      sets,
    }))
    .with({ type: 'fit' }, ({ sets }) => ({
      caption: 'Fitted sets grow when you pass, and ease off after a miss or a break.',
      sets,
    }))
    .with({ type: 'test' }, { type: 'maintain' }, { type: 'keep' }, () => null)
    .exhaustive()

export const getChoiceLabel = (choice: OfferChoice, reason: OfferReason, plan: PlanState): string =>
  match(choice)
    .with({ type: 'move' }, ({ position }) => `Move to column ${position.column}`)
    .with({ type: 'fit' }, () => FIT_LABEL)
    .with({ type: 'test' }, ({ kind }) => (kind === 'retest' ? 'Retake test' : 'Take the test'))
    .with({ type: 'maintain' }, () => 'Start maintenance')
    .with({ type: 'keep' }, () => describeOffer(reason, plan).keepLabel ?? 'Keep my plan')
    .exhaustive()
