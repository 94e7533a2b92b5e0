// A plain restatement of the rules. It imports nothing from the app, so that it cannot share a fault with it.

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants'

export type ModelSession = {
  id: string
  isPlan: boolean
  isExtra?: boolean
  /** Added or imported. */
  isLogged?: boolean
  importId?: string
  status: 'inProgress' | 'completed' | 'abandoned'
  localDate: string
  lastActivityAt: number
  targets: number[]
  setReps: number[]
  isBeforeReset?: boolean
}

export type TraineeModel = {
  sessions: ModelSession[]
  freeWorkoutsUsed: number
  badgeCodes: Set<string>
}

export const createTraineeModel = (): TraineeModel => ({
  sessions: [],
  freeWorkoutsUsed: 0,
  badgeCodes: new Set(),
})

export const sumReps = (sessions: ModelSession[]) =>
  sessions.flatMap(({ setReps }) => setReps).reduce((sum, reps) => sum + reps, 0)

export const formatLocalDate = (time: number) =>
  new Date(time - new Date(time).getTimezoneOffset() * millisecondsInMinute).toISOString().slice(0, 10)

const getMonday = (localDate: string) =>
  Date.parse(localDate) - ((new Date(localDate).getUTCDay() + 6) % 7) * millisecondsInDay

const isCompletedWorkout = ({ isPlan, status }: ModelSession) => isPlan && status === 'completed'

export const isPassed = (session: ModelSession) =>
  isCompletedWorkout(session) && session.targets.every((target, index) => (session.setReps[index] ?? 0) >= target)

const hasGoalSet = ({ status, setReps, isLogged }: ModelSession) =>
  !isLogged && status !== 'inProgress' && Math.max(...setReps) >= 200

export const findRunningSession = (model: TraineeModel) => model.sessions.find(({ status }) => status === 'inProgress')

export const computeStatistics = ({ sessions }: TraineeModel, now: number) => {
  const currentMonday = getMonday(formatLocalDate(now))
  const listWeekSessions = (weeksAgo: number) =>
    sessions.filter(({ localDate }) => getMonday(localDate) === currentMonday - weeksAgo * millisecondsInWeek)
  const countWorkouts = (weeksAgo: number) => listWeekSessions(weeksAgo).filter(isCompletedWorkout).length
  let streakWeeks = countWorkouts(0) >= 3 ? 1 : 0
  for (let weeksAgo = 1; countWorkouts(weeksAgo) >= 3; weeksAgo += 1) streakWeeks += 1
  return {
    streakWeeks,
    totalReps: sumReps(sessions),
    level: Math.min(20, Math.floor(Math.sqrt(sumReps(sessions) / 50)) + 1),
    bestSetReps: Math.max(0, ...sessions.flatMap(({ setReps, isLogged }) => (isLogged ? [] : setReps))),
    planSessionCount: sessions.filter(isCompletedWorkout).length,
    weekReps: sumReps(listWeekSessions(0)),
    weekSessionCount: countWorkouts(0),
  }
}

const listQualifiedBadges = (model: TraineeModel, now: number) => {
  const { planSessionCount, totalReps, bestSetReps, streakWeeks } = computeStatistics(model, now)
  return Object.entries({
    firstSession: planSessionCount > 0,
    total100: totalReps >= 100,
    total1000: totalReps >= 1000,
    bestSet50: bestSetReps >= 50,
    bestSet100: bestSetReps >= 100,
    bestSet150: bestSetReps >= 150,
    goal200: bestSetReps >= 200,
    streak4: streakWeeks >= 4,
  }).flatMap(([code, isQualified]) => (isQualified ? code : []))
}

export const closeSession = (model: TraineeModel, session: ModelSession, isFinished: boolean, now: number) => {
  const isTest = !session.isPlan && !session.isExtra
  session.status = isFinished && (isTest || sumReps([session]) > 0) ? 'completed' : 'abandoned'
  if (isCompletedWorkout(session)) model.freeWorkoutsUsed = Math.min(3, model.freeWorkoutsUsed + 1)
  for (const code of listQualifiedBadges(model, now)) model.badgeCodes.add(code)
}

/** The badges whose threshold `changeSessions` crosses follow it. */
export const reviseHistory = (model: TraineeModel, now: number, changeSessions: () => void) => {
  const codesBefore = listQualifiedBadges(model, now)
  changeSessions()
  const codesAfter = listQualifiedBadges(model, now)
  for (const code of codesAfter) if (!codesBefore.includes(code)) model.badgeCodes.add(code)
  for (const code of codesBefore) if (!codesAfter.includes(code)) model.badgeCodes.delete(code)
}

export const correctSet = (model: TraineeModel, session: ModelSession, setIndex: number, reps: number, now: number) =>
  reviseHistory(model, now, () => (session.setReps[setIndex] = reps))

export const removeSession = (model: TraineeModel, session: ModelSession) => {
  model.sessions = model.sessions.filter(({ id }) => id !== session.id)
  if (!model.sessions.some(hasGoalSet)) model.badgeCodes.delete('goal200')
}

/** Whether a set of 200 exists since the last reset. */
export const isGoalReached = ({ sessions }: TraineeModel) =>
  sessions.some(session => hasGoalSet(session) && !session.isBeforeReset)

export const applyExpiry = (model: TraineeModel, now: number) => {
  const session = findRunningSession(model)
  if (!session) return
  session.lastActivityAt = Math.min(session.lastActivityAt, now)
  if (now - session.lastActivityAt > 2 * millisecondsInHour) closeSession(model, session, false, now)
}
