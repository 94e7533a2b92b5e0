import { z } from 'zod/v3'

import { idSchema, integerSchema, repsSchema, sequenceSchema, timeSchema } from '../schemas'
import { getBestSetReps, type Session } from '../session/session'
import { getKindRules } from '../session/session-kinds'
import { GOAL_REPS, positionSchema } from './plan'
import { PLAN_PHASES } from './plan-state'

/** A test and its result when the choice was made. `id` is null when version 1 had already deleted the test. */
const testSchema = z.object({ id: idSchema.nullable(), reps: repsSchema })

/** Both are absent from a choice made in Settings. The choice lapses while `test` is deleted or has another result. */
const answerShape = { offerKey: z.string().optional(), test: testSchema.optional() }

const choiceSchema = z.discriminatedUnion('type', [
  /** Follows the result of the first test while that exists, and `test.reps` after its deletion. */
  z.object({ type: z.literal('placement'), test: testSchema }),
  z.object({ type: z.literal('move'), position: positionSchema, ...answerShape }),
  z.object({ type: z.literal('fit'), isFitted: z.boolean(), ...answerShape }),
  z.object({ type: z.literal('maintain'), offerKey: z.string() }),
  z.object({ type: z.literal('keep'), offerKey: z.string() }),
  z.object({ type: z.literal('reset') }),
  /** The part of a version 1 plan that its sessions do not determine. */
  z.object({
    type: z.literal('baseline'),
    phase: z.enum(PLAN_PHASES),
    /** Whether a set of `GOAL_REPS` existed. Version 1 kept a plan complete after the deletion of that set. */
    hadGoalSet: z.boolean(),
    scalePercent: integerSchema.min(1).max(100),
    positionId: idSchema,
    answeredOfferKeys: z.array(z.string()),
  }),
])

export const storedChoiceSchema = z.object({ sequence: sequenceSchema, createdAt: timeSchema }).and(choiceSchema)

/** A fact about the plan that no session records. */
export type PlanChoice = z.infer<typeof choiceSchema>
export type StoredChoice = z.infer<typeof storedChoiceSchema>

/** The placement that `session` gives when it closes. A first test that was quit places only at the goal. */
export const decidePlacement = (session: Session): PlanChoice | null => {
  const reps = getBestSetReps(session)
  const hasResult = session.status === 'completed' || reps >= GOAL_REPS
  return getKindRules(session).testEffect === 'place' && hasResult
    ? { type: 'placement', test: { id: session.id, reps } }
    : null
}

export const getTestId = (choice: PlanChoice): string | null => ('test' in choice ? (choice.test?.id ?? null) : null)
