import { appRouter, type ApiOutputs } from '@/mobile/api/app-router'
import { getElementAt } from '@/mobile/domain/arrays'
import { PERIOD_TYPES } from '@/mobile/domain/progress/periods'
import { toLocalDate, toMonthKey } from '@/mobile/domain/time/local-date'

import { importCsv, previewCsv, savePastWorkout } from './import-actions'
import { getOfferKey } from './plan-actions'
import type { TestApp } from './test-app'
import { createPickedFile } from './test-services'

type ProcedurePath = {
  [Router in keyof ApiOutputs]: `${Router}.${keyof ApiOutputs[Router] & string}`
}[keyof ApiOutputs]

export type SendRequest = (app: TestApp) => Promise<unknown>

/** Brings `app` into the state that the request needs. The request also runs on a copy of that database. */
type PrepareCase = (app: TestApp) => Promise<SendRequest> | SendRequest

const withSession =
  (
    createSession: (app: TestApp) => Promise<string>,
    sendRequest: (app: TestApp, sessionId: string) => Promise<unknown>
  ): PrepareCase =>
  async preparedApp => {
    const sessionId = await createSession(preparedApp)
    return app => sendRequest(app, sessionId)
  }

const startSet = (setIndex: number) => async (app: TestApp) => {
  const sessionId = await app.startSession()
  await app.performSets(sessionId, Array<number>(setIndex).fill(30))
  app.clock.advanceTime({ minutes: 2 })
  await app.recordCount(sessionId, setIndex, 55)
  return sessionId
}

const passDay = (app: TestApp) => app.performWorkout([30, 30, 30, 30, 55])

const passSyncedDay = async (app: TestApp) => {
  await app.client.health.enableSync.mutate({})
  return passDay(app)
}

const IMPORT_CSV = 'Date,Sit-ups\n1975-03-04,3x20\n1975-03-05,1000'

const generateUuid = async ({ appHost }: TestApp) => appHost.generateUuid()
const addWorkout = (app: TestApp) => savePastWorkout(app, '1975-03-04', [20, 20])
const importFile = async (app: TestApp) => (await importCsv(app, IMPORT_CSV)).importId

const CASES: Record<ProcedurePath, PrepareCase | Record<string, PrepareCase>> = {
  'backup.exportBackup': () => app => app.exportBackup(),
  'backup.exportCsv': () => app => app.client.backup.exportCsv.mutate(),
  'backup.getEarlierCopyTime': () => app => app.client.backup.getEarlierCopyTime.query(),
  'backup.previewRestore': async ({ exportBackup }) => {
    const text = await exportBackup()
    return app => app.client.backup.previewRestore.query(createPickedFile(text))
  },
  'backup.restoreBackup': async preparedApp => {
    const text = await preparedApp.exportBackup()
    await passDay(preparedApp)
    return app => app.restoreBackup(text)
  },
  'billing.listProducts': () => app => app.client.billing.listProducts.query(),
  'billing.purchaseProduct': () => app => app.client.billing.purchaseProduct.mutate({ productId: 'yearly' }),
  'billing.refreshEntitlement': () => app => app.client.billing.refreshEntitlement.mutate(),
  'billing.restorePurchases': () => app => app.client.billing.restorePurchases.mutate(),
  'health.disableSync': async ({ client }) => {
    await client.health.enableSync.mutate({})
    return app => app.client.health.disableSync.mutate()
  },
  'health.enableSync': withSession(passDay, (app, sessionId) => app.client.health.enableSync.mutate({ sessionId })),
  'health.retryWrite': withSession(
    async app => {
      const sessionId = await passSyncedDay(app)
      await app.client.health.disableSync.mutate()
      await app.correctSet(sessionId, 0, 31)
      await app.waitForEffects()
      return sessionId
    },
    (app, sessionId) => app.client.health.retryWrite.mutate({ sessionId })
  ),
  'history.deleteSession': withSession(passSyncedDay, (app, sessionId) => app.deleteSession(sessionId)),
  'history.getReport': withSession(passDay, (app, sessionId) => app.getReport(sessionId)),
  'history.listCalendarDays': () => app =>
    app.client.history.listCalendarDays.query({ monthKey: toMonthKey(toLocalDate(app.clock.getTime())) }),
  'history.listSessions': {
    'one day': withSession(addWorkout, app => app.client.history.listSessions.query({ localDate: '1975-03-04' })),
    'first page': () => app => app.listHistory(),
    'deep page': ({ sqlDriver }) => {
      const query =
        'select local_date as localDate, started_at as startedAt, sequence from sessions order by 3 limit 60'
      const rows = sqlDriver.connection
        .prepare<[], { localDate: string; startedAt: number; sequence: number }>(query)
        .all()
      return app => app.client.history.listSessions.query({ cursor: getElementAt(rows, -1) })
    },
  },
  'history.savePastWorkout': {
    add: withSession(generateUuid, (app, id) => savePastWorkout(app, '1975-03-04', [1000], id)),
    move: withSession(addWorkout, (app, id) => savePastWorkout(app, '1975-03-05', [10, 20, 30], id)),
  },
  'import.importWorkouts': withSession(generateUuid, (app, importId) => importCsv(app, IMPORT_CSV, { importId })),
  'import.listImports': withSession(importFile, app => app.client.import.listImports.query()),
  'import.previewImport': () => app => previewCsv(app, IMPORT_CSV),
  'import.undoImport': withSession(importFile, (app, importId) => app.client.import.undoImport.mutate({ importId })),
  'lifecycle.applyDeadlines': async preparedApp => {
    await startSet(2)(preparedApp)
    preparedApp.clock.advanceTime({ hours: 3 })
    return app => app.client.lifecycle.applyDeadlines.mutate()
  },
  'lifecycle.deleteAllData': () => app => app.client.lifecycle.deleteAllData.mutate(),
  'plan.answerOffer': async preparedApp => {
    await preparedApp.enterTest(120)
    const offerKey = await getOfferKey(preparedApp)
    return app => app.client.plan.answerOffer.mutate({ offerKey, choiceType: 'move' })
  },
  'plan.getPlan': () => app => app.client.plan.getPlan.query(),
  'plan.rateEffort': withSession(
    async app => {
      await app.client.plan.setFittedSets.mutate({ isFitted: true })
      return app.performWorkout()
    },
    (app, sessionId) => app.client.plan.rateEffort.mutate({ sessionId, effort: 'tooEasy' })
  ),
  'plan.setFittedSets': () => app => app.client.plan.setFittedSets.mutate({ isFitted: true }),
  'plan.resetPlan': withSession(startSet(1), app => app.client.plan.resetPlan.mutate()),
  'progress.getAchievements': () => app => app.getAchievements(),
  'progress.getPeriod': Object.fromEntries(
    PERIOD_TYPES.map(type => [
      type,
      () => (app: TestApp) => app.client.progress.getPeriod.query({ type, periodsAgo: 0 }),
    ])
  ),
  'recovery.listSources': () => app => app.client.recovery.listSources.query(),
  'recovery.restoreSource': () => app => app.client.recovery.restoreSource.mutate({ databaseName: 'live' }),
  'recovery.startOver': () => app => app.client.recovery.startOver.mutate(),
  'settings.getNotificationPermission': () => app => app.client.settings.getNotificationPermission.query(),
  'settings.getSettings': () => app => app.client.settings.getSettings.query(),
  'settings.requestNotificationPermission': () => app => app.client.settings.requestNotificationPermission.mutate(),
  'settings.updateSettings': () => app => app.client.settings.updateSettings.mutate({ remindersEnabled: true }),
  'today.getOverview': () => app => app.getOverview(),
  'workout.enterTestResult': withSession(generateUuid, (app, sessionId) =>
    app.client.workout.enterTestResult.mutate({ sessionId, kind: 'retest', reps: 120 })
  ),
  'workout.getBriefing': withSession(startSet(0), (app, sessionId) =>
    app.client.workout.getBriefing.query({ sessionId })
  ),
  'workout.getSession': withSession(startSet(0), (app, sessionId) => app.getSession(sessionId)),
  'workout.recordCount': withSession(startSet(0), (app, sessionId) => app.recordCount(sessionId, 0, 56)),
  'workout.sendCommand': {
    'finish a set': withSession(startSet(0), (app, sessionId) => app.finishSet(sessionId, 0)),
    'finish a workout': withSession(startSet(4), (app, sessionId) => app.finishSet(sessionId, 4)),
    quit: withSession(startSet(1), (app, sessionId) => app.sendCommand(sessionId, { type: 'quit' })),
    'correct a set': withSession(passDay, (app, sessionId) => app.correctSet(sessionId, 4, 1)),
  },
  'workout.startSession': () => app => app.startSession(),
}

export const ROUTER_PROCEDURES = appRouter._def.procedures as unknown as Record<string, { _def: { type: string } }>

export const isMutation = (path: string) => ROUTER_PROCEDURES[path]?._def.type === 'mutation'

/** At least one successful request for every procedure, for a trainee with Pro whose cooldown has ended. */
export const PROCEDURE_CASES = Object.entries(CASES).flatMap(([path, variants]) =>
  typeof variants === 'function'
    ? [{ path, name: path, prepareCase: variants }]
    : Object.entries(variants).map(([variant, prepareCase]) => ({ path, name: `${path} (${variant})`, prepareCase }))
)
