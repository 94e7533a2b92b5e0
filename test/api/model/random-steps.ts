import { millisecondsInDay } from 'date-fns/constants'
import { expect, vi } from 'vitest'

import { sumValues } from '@/mobile/domain/arrays'
import { getRejectionCode } from '@/test/support/test-app'

import { addWorkout, editWorkout, importFile, importOwnExport, undoImport } from './logged-steps'
import { drawElement, drawReps, pressButton, type RunState, type Step } from './run-state'
import {
  applyExpiry,
  closeSession,
  correctSet,
  createTraineeModel,
  findRunningSession,
  formatLocalDate,
  isPassed,
  removeSession,
  type ModelSession,
} from './trainee-model'

const TIME_ZONES = ['UTC', 'America/New_York', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Etc/GMT+12']

const expectSample = (state: RunState, { id, status, setReps }: ModelSession) => {
  state.expectedSampleReps.set(id, status === 'completed' ? sumValues(setReps) : undefined)
}

const startSession = async (state: RunState) => {
  const { app, model, drawInteger } = state
  const { plan, cooldown, access, sets } = await app.getOverview()
  const request =
    plan.initialTestReps === null ? 'initialTest' : ((['retest', 'extraSet'] as const)[drawInteger(0, 8)] ?? 'plan')
  const isPlan = request === 'plan'
  const needsPro = model.freeWorkoutsUsed === 3 && access.proStatus !== 'active'
  const rejectionCode = [
    plan.phase === 'complete' && 'planComplete',
    cooldown && 'cooldownActive',
    needsPro && 'proRequired',
  ].find(Boolean)
  if (isPlan && rejectionCode) {
    expect(await getRejectionCode(app.startSession())).toBe(rejectionCode)
    return undefined
  }
  const id = await pressButton(state, () => app.startSession(request))
  const now = app.clock.getTime()
  const times = { localDate: formatLocalDate(now), lastActivityAt: now }
  model.sessions.push({
    id,
    isPlan,
    isExtra: request === 'extraSet',
    status: 'inProgress',
    ...times,
    targets: isPlan ? sets : [0],
    setReps: [],
  })
  return findRunningSession(model)
}

const performSets: Step = async state => {
  const { app, model, drawInteger } = state
  const session = findRunningSession(model) ?? (await startSession(state))
  if (!session) return
  const effort = drawElement(state, ['pass', 'pass', 'pass', 'pass', 'random', 'random', 'zero'])
  for (const target of session.targets.slice(session.setReps.length)) {
    if (drawInteger(0, 19) === 0) return
    const setIndex = session.setReps.length
    const reps =
      effort === 'zero' ? 0 : effort === 'pass' && session.isPlan ? target + drawInteger(0, 2) : drawReps(state)
    app.clock.advanceTime({ seconds: drawInteger(0, 90) })
    await app.sendCommand(session.id, { type: 'skipRest', setIndex })
    applyExpiry(model, app.clock.getTime())
    if (session.status !== 'inProgress') return
    await app.recordCount(session.id, setIndex, reps)
    await pressButton(state, () => app.finishSet(session.id, setIndex))
    session.setReps.push(reps)
    session.lastActivityAt = app.clock.getTime()
  }
  closeSession(model, session, true, app.clock.getTime())
  expectSample(state, session)
  if (!isPassed(session)) return
  expect((await app.getOverview()).cooldown?.endsAt).toBe(app.clock.getTime() + millisecondsInDay)
}

const quitSession: Step = async state => {
  const { app, model } = state
  const session = findRunningSession(model)
  if (!session) return
  await pressButton(state, () => app.sendCommand(session.id, { type: 'quit' }))
  closeSession(model, session, false, app.clock.getTime())
}

const drawSession = (state: RunState) =>
  state.model.sessions.at(state.drawInteger(0, 1) === 0 ? -1 : state.drawInteger(0, state.model.sessions.length))

const correctCount: Step = async state => {
  const { app, model, drawInteger } = state
  const session = drawSession(state)
  const setIndex = drawInteger(0, Math.max(0, (session?.setReps.length ?? 0) - 1))
  if (!session?.setReps[setIndex] || session.status === 'inProgress') return
  const reps = Math.max(1, drawReps(state))
  if (reps === session.setReps[setIndex]) return
  await pressButton(state, () => app.correctSet(session.id, setIndex, reps))
  correctSet(model, session, setIndex, reps, app.clock.getTime())
  if (state.expectedSampleReps.has(session.id)) expectSample(state, session)
}

const deleteSession: Step = async state => {
  const session = drawSession(state)
  if (!session) return
  await pressButton(state, () => state.app.deleteSession(session.id))
  removeSession(state.model, session)
  if (state.expectedSampleReps.has(session.id)) state.expectedSampleReps.set(session.id, undefined)
}

const resetPlan: Step = async state => {
  const { app, model } = state
  await pressButton(state, () => app.client.plan.resetPlan.mutate())
  const session = findRunningSession(model)
  if (session) closeSession(model, session, false, app.clock.getTime())
  for (const earlierSession of model.sessions) earlierSession.isBeforeReset = true
  expect(await app.getOverview()).toMatchObject({ plan: { week: 1, day: 1, phase: 'training', failureCount: 0 } })
}

const setFittedSets: Step = async state => {
  const isFitted = state.drawInteger(0, 2) > 0
  await pressButton(state, () => state.app.client.plan.setFittedSets.mutate({ isFitted }))
  expect((await state.app.getOverview()).plan.isFitted).toBe(isFitted)
}

const answerOffer: Step = async state => {
  const { offer } = await state.app.getOverview()
  if (!offer) return
  const choiceType = drawElement(state, offer.choices).type
  if (choiceType === 'test') return
  await pressButton(state, () => state.app.client.plan.answerOffer.mutate({ offerKey: offer.key, choiceType }))
  expect((await state.app.getOverview()).offer?.key).not.toBe(offer.key)
}

const enterForeground: Step = async ({ app, model }) => {
  await Promise.all([app.enterForeground(), getRejectionCode(app.client.billing.refreshEntitlement.mutate())])
  applyExpiry(model, app.clock.getTime())
}

const createClockStep =
  (minHours: number, maxHours: number): Step =>
  state => {
    state.app.clock.advanceTime({ minutes: state.drawInteger(minHours * 60, maxHours * 60) })
    return enterForeground(state)
  }

const changeTimeZone: Step = state => {
  vi.stubEnv('TZ', drawElement(state, TIME_ZONES))
  return enterForeground(state)
}

const changeServiceFaults: Step = async state => {
  const { billing, healthStore, liveActivity, notifier, widgetPublisher } = state.app
  for (const service of [healthStore, liveActivity, notifier, widgetPublisher]) {
    service.setFaultMode(drawElement(state, ['none', 'none', 'denied', 'failing'] as const))
  }
  billing.setMode(drawElement(state, ['success', 'success', 'success', 'unreachable', 'refused'] as const))
  if (state.drawInteger(0, 9) === 0) billing.expireSubscription()
  await enterForeground(state)
}

const restoreBackup: Step = async state => {
  if (state.backups.length === 0) return
  const { text, model } = drawElement(state, state.backups.slice(-3))
  await pressButton(state, () => state.app.restoreBackup(text))
  state.model = {
    ...structuredClone(model),
    freeWorkoutsUsed: Math.max(model.freeWorkoutsUsed, state.model.freeWorkoutsUsed),
  }
  applyExpiry(state.model, state.app.clock.getTime())
  state.expectedSampleReps.clear()
}

const deleteAllData: Step = async state => {
  const { app } = state
  await pressButton(state, () => app.client.lifecycle.deleteAllData.mutate())
  state.model = createTraineeModel()
  state.expectedSampleReps.clear()
  app.healthStore.setFaultMode('none')
  await app.client.health.enableSync.mutate({})
}

const WEIGHTED_STEPS: Record<string, [weight: number, runStep: Step]> = {
  performSets: [150, performSets],
  waitHours: [10, createClockStep(0, 3)],
  waitOneDay: [110, createClockStep(20, 30)],
  rewindClock: [6, createClockStep(-30, 0)],
  jumpClock: [2, createClockStep(-500, 500)],
  changeTimeZone: [10, changeTimeZone],
  quitSession: [30, quitSession],
  correctCount: [30, correctCount],
  deleteSession: [12, deleteSession],
  addWorkout: [12, addWorkout],
  editWorkout: [12, editWorkout],
  importFile: [12, importFile],
  importOwnExport: [4, importOwnExport],
  undoImport: [8, undoImport],
  answerOffer: [40, answerOffer],
  setFittedSets: [8, setFittedSets],
  resetPlan: [6, resetPlan],
  changeServiceFaults: [12, changeServiceFaults],
  buySubscription: [
    25,
    ({ app }) => getRejectionCode(app.client.billing.purchaseProduct.mutate({ productId: 'monthly' })),
  ],
  relaunchApp: [12, ({ app }) => app.relaunchApp()],
  exportBackup: [
    10,
    async ({ app, model, backups }) => backups.push({ text: await app.exportBackup(), model: structuredClone(model) }),
  ],
  restoreBackup: [4, restoreBackup],
  deleteAllData: [2, deleteAllData],
}

/** Each step, repeated by its weight. */
export const STEP_POOL = Object.entries(WEIGHTED_STEPS).flatMap(([name, [weight, runStep]]) =>
  Array.from({ length: weight }, () => ({ name, runStep }))
)
