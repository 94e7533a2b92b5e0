import { openApi } from '@/mobile/api/open-api'
import { findAppError } from '@/mobile/domain/app-error'
import { getElementAt } from '@/mobile/domain/arrays'
import type { SessionRequest } from '@/mobile/domain/plan/eligibility'
import { getSetTargets } from '@/mobile/domain/session/session'
import type { TestKind } from '@/mobile/domain/session/session-kinds'
import type { SessionCommand } from '@/mobile/domain/session/session.commands'

import { createPickedFile, createTestServices, type ServiceOptions } from './test-services'

/** The code with which `request` rejects, or null when it resolves. An untyped error is rethrown. */
export const getRejectionCode = (request: Promise<unknown>) =>
  request.then(
    () => null,
    (error: unknown) => findAppError(error)?.code ?? Promise.reject(error)
  )

/** The API on real SQLite and stand-in services, with the actions of a trainee. */
export const openTestApp = async (options?: ServiceOptions) => {
  const services = createTestServices(options)
  const { clock } = services
  const launchApi = async () => {
    const newApi = openApi(services)
    await getRejectionCode(newApi.client.settings.getSettings.query())
    return newApi
  }
  let api = await launchApi()

  const waitForEffects = () => api.effects.waitUntilIdle()
  const getSession = (sessionId: string) => api.client.workout.getSession.query({ sessionId })
  const startSession = async (request: SessionRequest = 'plan') =>
    (await api.client.workout.startSession.mutate({ request })).sessionId
  const sendCommand = (sessionId: string, command: SessionCommand) =>
    api.client.workout.sendCommand.mutate({ sessionId, command, occurredAt: clock.getTime() })
  const recordCount = (sessionId: string, setIndex: number, reps: number) =>
    api.client.workout.recordCount.mutate({ sessionId, setIndex, reps, countMode: 'tap', occurredAt: clock.getTime() })
  const finishSet = (sessionId: string, setIndex: number) =>
    sendCommand(sessionId, { type: 'finishSet', setIndex, restSeconds: 60 })

  /** Finishes one set for each entry of `setReps`, with a full rest between them. */
  const performSets = async (sessionId: string, setReps: readonly number[]) => {
    for (const [setIndex, reps] of setReps.entries()) {
      if (setIndex > 0) clock.advanceTime({ seconds: 60 })
      await recordCount(sessionId, setIndex, reps)
      await finishSet(sessionId, setIndex)
    }
  }

  const enterForeground = async () => {
    await api.client.lifecycle.applyDeadlines.mutate()
    await waitForEffects()
  }

  /** Acts as a kill and a new process on the same database and device. */
  const reopenApi = async () => {
    services.sqlDriver.killProcess()
    services.appHost.dropIdleTasks()
    api = await launchApi()
  }

  return {
    ...services,
    get client() {
      return api.client
    },
    waitForEffects,
    getSession,
    startSession,
    sendCommand,
    recordCount,
    finishSet,
    performSets,
    enterForeground,
    reopenApi,
    /** Lets the app idle, which verifies the database and refreshes the latest copy. */
    waitUntilIdle: () => waitForEffects().then(services.appHost.runIdleTasks),
    isDamageReported: () => api.damageStore.getState().error !== null,
    relaunchApp: async () => {
      await reopenApi()
      await enterForeground()
    },
    getOverview: () => api.client.today.getOverview.query(),
    getReport: (sessionId: string) => api.client.history.getReport.query({ sessionId }),
    getAchievements: () => api.client.progress.getAchievements.query(),
    listEarnedBadges: async () =>
      (await api.client.progress.getAchievements.query()).badges.flatMap(({ code, earnedAt }) =>
        earnedAt === null ? [] : code
      ),
    listHistory: async () => (await api.client.history.listSessions.query({})).entries,
    deleteSession: (sessionId: string) => api.client.history.deleteSession.mutate({ sessionId }),
    correctSet: (sessionId: string, setIndex: number, reps: number) =>
      sendCommand(sessionId, { type: 'correctSet', setIndex, reps }),
    buyPro: () => api.client.billing.purchaseProduct.mutate({ productId: 'lifetime' }),
    enterTest: async (reps: number, kind: TestKind = 'retest') => {
      const input = { sessionId: services.appHost.generateUuid(), kind, reps }
      return (await api.client.workout.enterTestResult.mutate(input)).sessionId
    },
    /** Without `setReps`, every target is met exactly. */
    performWorkout: async (setReps?: readonly number[]) => {
      const sessionId = await startSession()
      await performSets(sessionId, setReps ?? getSetTargets(await getSession(sessionId)))
      return sessionId
    },
    performExtraSet: async (reps: number) => performSets(await startSession('extraSet'), [reps]),
    exportBackup: async () => {
      await api.client.backup.exportBackup.mutate()
      return getElementAt(services.fileExchange.sharedFiles.splice(0), -1).content
    },
    restoreBackup: (text: string) => api.client.backup.restoreBackup.mutate(createPickedFile(text)),
    dumpTables: async () => {
      await waitForEffects()
      return services.sqlDriver.dumpTables()
    },
  }
}

export type TestApp = Awaited<ReturnType<typeof openTestApp>>

/** The default result gives column 2, whose first day is 12-14-10-10-14. */
export const openPlacedApp = async (testReps = 25, options?: ServiceOptions) => {
  const app = await openTestApp(options)
  await app.enterTest(testReps, 'initialTest')
  await app.waitForEffects()
  return app
}

/** Passes `dayCount` days, and waits out the cooldown after each. */
export const passDays = async (app: TestApp, dayCount: number) => {
  const sessionIds: string[] = []
  while (sessionIds.length < dayCount) {
    sessionIds.push(await app.performWorkout())
    app.clock.advanceTime({ hours: 24 })
  }
  return sessionIds
}

/** Fails the first day of column 2 in its final set. */
export const FAILING_REPS = [12, 14, 10, 10, 13]
