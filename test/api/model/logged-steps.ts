import { millisecondsInDay } from 'date-fns/constants'
import { expect } from 'vitest'

import { exportCsv, importCsv, savePastWorkout } from '@/test/support/import-actions'

import { drawElement, drawReps, pressButton, type RunState, type Step } from './run-state'
import { formatLocalDate, reviseHistory, type ModelSession } from './trainee-model'

type Workout = Pick<ModelSession, 'localDate' | 'setReps'>

const drawWorkout = (state: RunState): Workout => {
  const daysAgo = state.drawInteger(0, drawElement(state, [7, 500]))
  return {
    localDate: formatLocalDate(state.app.clock.getTime() - daysAgo * millisecondsInDay),
    setReps: Array.from({ length: state.drawInteger(1, 7) }, () => Math.max(1, drawReps(state))),
  }
}

const createLoggedSession = (id: string, workout: Workout, importId?: string): ModelSession => ({
  ...workout,
  id,
  importId,
  isPlan: false,
  isLogged: true,
  status: 'completed',
  lastActivityAt: 0,
  targets: [],
})

/** Also checks that the step leaves the plan, its cooldown and its offer as they were. */
const createLoggedStep =
  (runStep: Step): Step =>
  async state => {
    const { plan, cooldown, offer, sets } = await state.app.getOverview()
    await runStep(state)
    expect(await state.app.getOverview()).toMatchObject({ plan, cooldown, offer, sets })
  }

export const addWorkout = createLoggedStep(async state => {
  const { app, model } = state
  const session = createLoggedSession(app.appHost.generateUuid(), drawWorkout(state))
  await pressButton(state, () => savePastWorkout(app, session.localDate, session.setReps, session.id))
  reviseHistory(model, app.clock.getTime(), () => model.sessions.push(session))
})

export const editWorkout = createLoggedStep(async state => {
  const { app, model } = state
  const loggedSessions = model.sessions.filter(({ isLogged }) => isLogged)
  if (loggedSessions.length === 0) return
  const [session, workout] = [drawElement(state, loggedSessions), drawWorkout(state)]
  await pressButton(state, () => savePastWorkout(app, workout.localDate, workout.setReps, session.id))
  reviseHistory(model, app.clock.getTime(), () => Object.assign(session, workout))
})

/** Imports a sheet of days that have no session yet, twice. */
export const importFile = createLoggedStep(async state => {
  const { app, model } = state
  const usedDates = new Set(model.sessions.map(({ localDate }) => localDate))
  const workouts = Array.from({ length: 3 }, () => drawWorkout(state))
    .filter(({ localDate }) => !usedDates.has(localDate) && usedDates.add(localDate))
    .sort((first, second) => first.localDate.localeCompare(second.localDate))
  if (workouts.length === 0) return
  const text = ['Date,Sit-ups', ...workouts.map(({ localDate, setReps }) => `${localDate},${setReps.join('+')}`)].join(
    '\n'
  )
  const { importId } = await importCsv(app, text)
  expect(await importCsv(app, text, { overlapChoice: 'separate' })).toMatchObject({ sessionCount: 0 })
  const query = 'select id from sessions where import_id = ? order by sequence'
  const ids = app.sqlDriver.connection.prepare<[string], string>(query).pluck().all(importId)
  const sessions = workouts.map((workout, index) => createLoggedSession(String(ids[index]), workout, importId))
  reviseHistory(model, app.clock.getTime(), () => model.sessions.push(...sessions))
})

export const importOwnExport = createLoggedStep(async ({ app, model }) => {
  if (model.sessions.length === 0) return
  expect(await importCsv(app, await exportCsv(app), { overlapChoice: 'separate' })).toMatchObject({ sessionCount: 0 })
})

export const undoImport = createLoggedStep(async state => {
  const { app, model } = state
  const importIds = model.sessions.flatMap(({ importId }) => importId ?? [])
  if (importIds.length === 0) return
  const importId = drawElement(state, importIds)
  await pressButton(state, () => app.client.import.undoImport.mutate({ importId }))
  const remainingSessions = model.sessions.filter(session => session.importId !== importId)
  reviseHistory(model, app.clock.getTime(), () => (model.sessions = remainingSessions))
})
