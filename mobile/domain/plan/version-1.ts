import type { Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import { createPinnedFit } from './fitted-sets'
import { getTableSets } from './plan'
import type { PlanChoice } from './plan-choice'
import type { PlanState } from './plan-state'

// Version 1 stored its plan, and made a day lighter by scaling the table's sets. These rules read what it left.

export type Baseline = Extract<PlanChoice, { type: 'baseline' }>

/** A pass of a scaled day kept that day, unless its reps met the table's sets. */
export const isPartialPass = (session: Session): boolean =>
  session.sizing === 'scaled' &&
  getTableSets(session, !getKindRules(session).isPlanDay).some(
    (targetReps, index) => (session.sets[index]?.actualReps ?? 0) < targetReps
  )

export const applyBaseline = (plan: PlanState, baseline: Baseline): PlanState => {
  const { hadGoalSet, scalePercent, positionId, answeredOfferKeys } = baseline
  const phase = hadGoalSet && plan.phase === 'training' ? 'training' : baseline.phase
  const isFitted = scalePercent < 100
  const scaledSets = getTableSets(plan, phase !== 'training').map(reps =>
    Math.max(1, Math.round((reps * scalePercent) / 100))
  )
  return {
    ...plan,
    phase,
    isFitted,
    fit: isFitted ? createPinnedFit(scaledSets) : plan.fit,
    // `positionId` stood where `anchorSequence` does now, and could also be the id of the session in a key.
    answeredOfferKeys: answeredOfferKeys.flatMap(key => [key, key.replace(positionId, String(plan.anchorSequence))]),
  }
}
