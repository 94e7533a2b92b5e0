import pTimeout from 'p-timeout'

import { deleteHealthRemoval, listHealthRemovals, saveHealthSync } from '@/mobile/db/health.dao'
import { findHealthPendingSession, findSessionById } from '@/mobile/db/session.dao'
import type { HealthSync } from '@/mobile/domain/health/health-sync'
import { getEndTime, getSetReps, getTotalReps } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { ApiRuntime } from '../unit-of-work'
import { loadProfile } from '../use-cases/loaders'

const STORE_TIMEOUT = { milliseconds: 20_000 }

/** Stores the outcome of a write of `session`. A session corrected in the meantime stays pending. */
const recordOutcome = (runtime: ApiRuntime, session: StoredSession, outcome: Partial<HealthSync>): Promise<void> =>
  runtime.runUnitOfWork(async ({ transaction }) => {
    const health = (await findSessionById(transaction, session.id))?.health
    if (health?.version === session.health.version && health.state !== 'synced') {
      await saveHealthSync(transaction, session.id, { ...health, ...outcome })
    }
  })

const writeSample = async (runtime: ApiRuntime, session: StoredSession): Promise<void> => {
  const sampleId = await runtime.services.healthStore.writeWorkout({
    sessionId: session.id,
    version: session.health.version,
    startedAt: session.startedAt,
    endedAt: getEndTime(session),
    totalReps: getTotalReps(session),
    setReps: getSetReps(session),
  })
  await recordOutcome(runtime, session, { state: 'synced', sampleId })
}

/** The returned function drains both queues. A failed write waits for Retry; a failed removal for the next run. */
export const createHealthSync = (runtime: ApiRuntime, requestRun: () => void): (() => Promise<void>) => {
  const { services, runUnitOfWork } = runtime
  /** Sessions whose write has timed out and can still reach the store. */
  const unsettledSessions = new Set<StoredSession>()

  const syncSession = async (session: StoredSession): Promise<void> => {
    const recordFailure = (): Promise<void> => recordOutcome(runtime, session, { state: 'failed' })
    if (!(await runUnitOfWork(loadProfile)).healthSyncEnabled) return recordFailure()
    unsettledSessions.add(session)
    const write = writeSample(runtime, session).finally(() => unsettledSessions.delete(session))
    await pTimeout(write, STORE_TIMEOUT).catch(() => {
      if (unsettledSessions.has(session)) write.then(requestRun, requestRun)
      return recordFailure()
    })
  }

  const removeSample = async (sessionId: string): Promise<void> => {
    // A late write would recreate the sample, so the removal stays queued until that write settles.
    const isFinal = ![...unsettledSessions].some(({ id }) => id === sessionId)
    await pTimeout(services.healthStore.removeWorkout(sessionId), STORE_TIMEOUT)
    if (isFinal) await runUnitOfWork(({ transaction }) => deleteHealthRemoval(transaction, sessionId))
  }

  return async () => {
    let session
    while ((session = await runUnitOfWork(({ transaction }) => findHealthPendingSession(transaction)))) {
      await syncSession(session)
    }
    const sessionIds = await runUnitOfWork(({ transaction }) => listHealthRemovals(transaction))
    await Promise.allSettled(sessionIds.map(removeSample))
  }
}
