import { match } from 'ts-pattern'

import type { PlanState } from '@/mobile/domain/plan/plan-state'
import { FULL_SCALE } from '@/mobile/domain/plan/scaling'
import type { MoveChoice, OfferChoice, OfferReason } from '@/mobile/domain/recommendation/offer'
import { formatCount } from '@/mobile/text/locale-format'
import { formatPlanDay } from '@/mobile/text/session-text'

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
      title: 'Another column fits better',
      body: `A test of ${testReps} belongs in a different column from yours.`,
    }))
    .with({ type: 'testAboveDay' }, ({ testReps }) => ({
      title: 'You’re ahead of the plan',
      body: `With a test of ${testReps}, your next sets would be too easy. You can move on now.`,
    }))
    .with({ type: 'promotionOutOfRange' }, ({ testReps, requiredReps }) => ({
      title: 'Best to stay for now',
      body: `Your test of ${testReps} reaches a higher column, but by this week it needs about ${requiredReps} in a row.`,
      keepLabel: `Keep my plan in column ${plan.column}`,
    }))
    .with({ type: 'testBelowDay' }, ({ testReps, requiredReps }) => ({
      title: 'Build up to it',
      body:
        `You did ${testReps}, and the next day suits someone who can do about ${requiredReps}. ` +
        'Lighter sets grow each time you pass, until you do the day in full.' +
        (testReps === 0 ? ' Until a full sit-up comes, count each time your shoulders leave the floor.' : ''),
    }))
    .with({ type: 'goalOutOfRange' }, ({ recentBestReps }) => ({
      title: 'More to build before 200',
      body: `Your recent best is ${recentBestReps} in a row. Most people need more weeks before 200, and these sets lead there.`,
      keepLabel: 'Go for 200 anyway',
    }))
    .with({ type: 'repeatedFailure' }, () => ({
      title: 'Make this day fit you',
      body: 'This day is a big step. Lighter sets grow each time you pass, until you do it in full.',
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

export const describeMove = ({ assignment }: MoveChoice, plan: PlanState): string =>
  [
    plan.phase === 'training' ? `Column ${assignment.column} · ${formatPlanDay(assignment)}` : 'Maintenance',
    ...(assignment.scalePercent < FULL_SCALE ? ['lighter'] : []),
  ].join(' · ')

const getMoveLabel = ({ assignment }: MoveChoice, plan: PlanState): string => {
  if (assignment.column !== plan.column) return `Move to column ${assignment.column}`
  if (assignment.week !== plan.week) return `Go to week ${assignment.week}`
  if (assignment.day !== plan.day) return `Go to day ${assignment.day}`
  return assignment.scalePercent < plan.scalePercent ? 'Use lighter sets' : 'Use these sets'
}

export const getChoiceLabel = (choice: OfferChoice, reason: OfferReason, plan: PlanState): string =>
  match(choice)
    .with({ type: 'move' }, move => getMoveLabel(move, plan))
    .with({ type: 'test' }, ({ kind }) => (kind === 'retest' ? 'Retake test' : 'Take the test'))
    .with({ type: 'maintain' }, () => 'Start maintenance')
    .with({ type: 'keep' }, () => describeOffer(reason, plan).keepLabel ?? 'Keep my plan')
    .exhaustive()
