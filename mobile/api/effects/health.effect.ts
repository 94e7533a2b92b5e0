import pTimeout from 'p-timeout'

import { deleteHealthRemoval, listHealthRemovals, saveHealthSync } from '@/mobile/db/health.dao'
import { findHealthPendingSession, findSessionById } from '@/mobile/db/session.dao'
import { canHaveHealthSample, getHealthSpan } from '@/mobile/domain/health/health-span'
import type { HealthSync } from '@/mobile/domain/health/health-sync'
import { getSetReps, getTotalReps } from '@/mobile/domain/session/session'
import type { StoredSession } from '@/mobile/domain/session/stored-session'

import type { ApiRuntime } from '../unit-of-work'
import { loadProfile } from '../use-cases/loaders'

const HEALTH_STORE_TIMEOUT = { milliseconds: 20_000 }

/** Stores the outcome of a write of `session`. A session corrected in the meantime stays pending. */
const recordOutcome = (runtime: ApiRuntime, session: StoredSession, outcome: Partial<HealthSync>): Promise<void> =>
  runtime.runUnitOfWork(async ({ transaction }) => {
    const health = (await findSessionById(transaction, session.id))?.health
    if (health?.version === session.health.version && health.state !== 'synced') {
      await saveHealthSync(transaction, session.id, { ...health, ...outcome })
    }
  })

const writeSample = async (runtime: ApiRuntime, session: StoredSession): Promise<void> => {
  if (!canHaveHealthSample(session)) {
    // Version 1 data can hold a zero-length sample for a typed result.
    await runtime.services.healthStore.removeWorkout(session.id)
    return recordOutcome(runtime, session, { state: 'off', sampleId: null })
  }
  const sampleId = await runtime.services.healthStore.writeWorkout({
    sessionId: session.id,
    version: session.health.version,
    ...getHealthSpan(session),
    totalReps: getTotalReps(session),
    setReps: getSetReps(session),
  })
  await recordOutcome(runtime, session, { state: 'synced', sampleId })
}

type HealthEffect = {
  /** A failed write waits for Retry, and a failed removal for the next run. */
  drainQueues: () => Promise<void>
  /** Permits the next write of `sessionId` even while sync is off. */
  permitWrite: (sessionId: string) => void
}

export const createHealthSync = (runtime: ApiRuntime, requestRun: () => void): HealthEffect => {
  const { services, runUnitOfWork } = runtime
  /** Sessions whose write has timed out and can still reach the health store. */
  const unsettledSessions = new Set<StoredSession>()
  const permittedSessionIds = new Set<string>()
  /** A removal is repeated after every mutation, and only its first failure is reported. */
  const failedRemovalIds = new Set<string>()

  const syncSession = async (session: StoredSession): Promise<void> => {
    const recordFailure = (): Promise<void> => recordOutcome(runtime, session, { state: 'failed' })
    const isPermitted = permittedSessionIds.delete(session.id) || (await runUnitOfWork(loadProfile)).healthSyncEnabled
    if (!isPermitted) return recordFailure()
    unsettledSessions.add(session)
    const write = writeSample(runtime, session).finally(() => unsettledSessions.delete(session))
    await pTimeout(write, HEALTH_STORE_TIMEOUT).catch((error: unknown) => {
      services.crashReporter.reportError(error, 'health.writeWorkout')
      if (unsettledSessions.has(session)) write.then(requestRun, requestRun)
      return recordFailure()
    })
  }

  const removeSample = async (sessionId: string): Promise<void> => {
    // A late write would recreate the sample, so the removal stays queued until that write settles.
    const isFinal = ![...unsettledSessions].some(({ id }) => id === sessionId)
    await pTimeout(services.healthStore.removeWorkout(sessionId), HEALTH_STORE_TIMEOUT)
    if (isFinal) await runUnitOfWork(({ transaction }) => deleteHealthRemoval(transaction, sessionId))
  }

  const reportRemovalFailure = (sessionId: string, error: unknown): void => {
    if (!failedRemovalIds.has(sessionId)) services.crashReporter.reportError(error, 'health.removeWorkout')
    failedRemovalIds.add(sessionId)
  }

  const drainQueues = async (): Promise<void> => {
    let session
    while ((session = await runUnitOfWork(({ transaction }) => findHealthPendingSession(transaction)))) {
      await syncSession(session)
    }
    const sessionIds = await runUnitOfWork(({ transaction }) => listHealthRemovals(transaction))
    await Promise.all(sessionIds.map(id => removeSample(id).catch((error: unknown) => reportRemovalFailure(id, error))))
  }

  return { drainQueues, permitWrite: sessionId => void permittedSessionIds.add(sessionId) }
}
