import { z } from 'zod/v3'

import { idSchema, repCountSchema, timeSchema } from '../schemas'
import { DAYS_PER_WEEK, getDayIndex, getPlanSets, positionSchema, WEEK_COUNT } from './plan'
import { FULL_SCALE, scalePercentSchema, scaleSets } from './scaling'

/** 200 reps over five sets. */
export const MAINTENANCE_SETS = [40, 40, 40, 40, 40] as const

/** A plan day at a scale. */
export const assignmentSchema = positionSchema.extend({ scalePercent: scalePercentSchema })

export const planStateSchema = assignmentSchema.extend({
  phase: z.enum(['training', 'complete', 'maintenance']),
  /** Null until the first test is finished. */
  initialTestReps: repCountSchema.nullable(),
  /**
   * Changes with every pass and every change of position: the id of the session that caused it, or a new id. Sessions
   * store the value at their start, which ties failures to one visit of a day and makes a result reversible.
   */
  positionId: idSchema,
  lockEndsAt: timeSchema.nullable(),
  answeredOfferKeys: z.array(z.string()),
})

export type Assignment = z.infer<typeof assignmentSchema>
export type PlanState = z.infer<typeof planStateSchema>

export const createPlanState = (positionId: string): PlanState => ({
  column: 1,
  week: 1,
  day: 1,
  scalePercent: FULL_SCALE,
  phase: 'training',
  initialTestReps: null,
  positionId,
  lockEndsAt: null,
  answeredOfferKeys: [],
})

export const pickAssignment = ({ column, week, day, scalePercent }: Assignment): Assignment => ({
  column,
  week,
  day,
  scalePercent,
})

/** The next session's sets at full scale. */
export const getFullSets = (plan: PlanState): readonly number[] =>
  plan.phase === 'training' ? getPlanSets(plan) : MAINTENANCE_SETS

export const getAssignedSets = (plan: PlanState): number[] => scaleSets(getFullSets(plan), plan.scalePercent)

/** The days of the column that lie behind the trainee. */
export const countFinishedDays = (plan: PlanState): number =>
  plan.phase === 'training' ? getDayIndex(plan) : WEEK_COUNT * DAYS_PER_WEEK
