import pTimeout from 'p-timeout'

import { deleteHealthRemoval, insertHealthRemoval, listHealthRemovals, saveHealthSync } from '@/mobile/db/health.dao'
import { findHealthPendingSession, findSessionById } from '@/mobile/db/session.dao'
import type { HealthSync } from '@/mobile/domain/health/health-sync'
import { getEndTime, getSetReps, getTotalReps } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { ApiRuntime } from '../unit-of-work'
import { loadProfile } from '../use-cases/loaders'

const STORE_TIMEOUT = { milliseconds: 20_000 }

/**
 * Stores the outcome of a write of `session`. A session corrected in the meantime stays pending. For one deleted in
 * the meantime, a removal is queued and the result is true.
 */
const recordOutcome = (runtime: ApiRuntime, session: StoredSession, outcome: Partial<HealthSync>): Promise<boolean> =>
  runtime.runUnitOfWork(async ({ transaction }) => {
    const current = await findSessionById(transaction, session.id)
    if (!current) await insertHealthRemoval(transaction, session.id)
    else if (current.health.version === session.health.version && current.health.state !== 'synced') {
      await saveHealthSync(transaction, session.id, { ...current.health, ...outcome })
    }
    return current === null
  })

const writeSession = async (runtime: ApiRuntime, session: StoredSession, requestRun: () => void): Promise<void> => {
  const sampleId = await runtime.services.healthStore.writeWorkout({
    sessionId: session.id,
    version: session.health.version,
    startedAt: session.startedAt,
    endedAt: getEndTime(session),
    totalReps: getTotalReps(session),
    setReps: getSetReps(session),
  })
  // This also runs when the store answers after the timeout.
  if (await recordOutcome(runtime, session, { state: 'synced', sampleId })) requestRun()
}

const removeSample = async ({ services, runUnitOfWork }: ApiRuntime, sessionId: string): Promise<void> => {
  await pTimeout(services.healthStore.removeWorkout(sessionId), STORE_TIMEOUT)
  await runUnitOfWork(({ transaction }) => deleteHealthRemoval(transaction, sessionId))
}

/** Drains both queues. A failed write waits for Retry; a failed removal is tried again on every run. */
export const syncHealthStore = async (runtime: ApiRuntime, requestRun: () => void): Promise<void> => {
  const { runUnitOfWork } = runtime
  let session
  while ((session = await runUnitOfWork(({ transaction }) => findHealthPendingSession(transaction)))) {
    const { healthSyncEnabled } = await runUnitOfWork(loadProfile)
    const isWritten =
      healthSyncEnabled &&
      (await pTimeout(writeSession(runtime, session, requestRun), STORE_TIMEOUT).then(
        () => true,
        () => false
      ))
    if (!isWritten) await recordOutcome(runtime, session, { state: 'failed' })
  }
  const sessionIds = await runUnitOfWork(({ transaction }) => listHealthRemovals(transaction))
  await Promise.allSettled(sessionIds.map(sessionId => removeSample(runtime, sessionId)))
}
