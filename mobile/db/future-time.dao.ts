import { eq, inArray } from 'drizzle-orm'

import type { Transaction } from './database'
import { futureTimes } from './schema'

export const findObservationTime = async (transaction: Transaction, time: number): Promise<number | null> =>
  (await transaction.select().from(futureTimes).where(eq(futureTimes.time, time)).get())?.observedAt ?? null

export const saveObservationTime = async (
  transaction: Transaction,
  time: number,
  observedAt: number
): Promise<void> => {
  await transaction
    .insert(futureTimes)
    .values({ time, observedAt })
    .onConflictDoUpdate({ target: futureTimes.time, set: { observedAt } })
}

/** Leaves one row for each of `times`. An observation made before `now` is kept. */
export const replaceFutureTimes = async (transaction: Transaction, times: number[], now: number): Promise<void> => {
  const rows = await transaction.select().from(futureTimes)
  const staleTimes = rows.filter(row => !times.includes(row.time) || row.observedAt > now).map(row => row.time)
  if (staleTimes.length > 0) await transaction.delete(futureTimes).where(inArray(futureTimes.time, staleTimes))
  for (const time of times) {
    await transaction.insert(futureTimes).values({ time, observedAt: now }).onConflictDoNothing()
  }
}
