import { and, eq, sql, type SQL } from 'drizzle-orm'

import { storedChoiceSchema, type PlanChoice, type StoredChoice } from '@/mobile/domain/plan/plan-choice'

import type { Transaction } from './database'
import { insertJsonRows } from './json-rows'
import { planChoices } from './schema'
import { getNextSequence } from './session.dao'

/** `damagedCount` is the number of rows that were left out. */
type ChoiceList = { choices: StoredChoice[]; damagedCount: number }

const VALID_DETAILS = sql<string>`iif(json_valid(cast(details as text)), cast(details as text), '{}')`

/** The choices that match `condition`, or all, in creation order. */
export const listChoices = async (transaction: Transaction, condition?: SQL): Promise<ChoiceList> => {
  const { sequence, type, createdAt } = planChoices
  const rows = await transaction
    .select({ sequence, type, createdAt, details: VALID_DETAILS })
    .from(planChoices)
    .where(condition)
    .orderBy(sequence)
  const choices = rows.flatMap(
    ({ details, ...columns }) => storedChoiceSchema.safeParse({ ...JSON.parse(details), ...columns }).data ?? []
  )
  return { choices, damagedCount: rows.length - choices.length }
}

export const insertChoices = (transaction: Transaction, choices: readonly StoredChoice[]): Promise<void> =>
  insertJsonRows(
    transaction,
    planChoices,
    choices.map(({ sequence, type, createdAt, ...details }) => ({
      sequence,
      type,
      createdAt,
      details: JSON.stringify(details),
    }))
  )

export const appendChoice = async (transaction: Transaction, choice: PlanChoice, createdAt: number): Promise<void> =>
  insertChoices(transaction, [{ ...choice, sequence: await getNextSequence(transaction), createdAt }])

/** Stores the last result of the test `testId` in the placement that it gave, if any. */
export const savePlacementResult = async (transaction: Transaction, testId: string, reps: number): Promise<void> => {
  await transaction
    .update(planChoices)
    .set({ details: JSON.stringify({ test: { id: testId, reps } }) })
    .where(and(eq(planChoices.type, 'placement'), sql`${VALID_DETAILS} ->> '$.test.id' = ${testId}`))
}
