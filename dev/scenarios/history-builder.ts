import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '@/mobile/domain/backup/backup-format'
import { FREE_WORKOUT_LIMIT } from '@/mobile/domain/entitlement/entitlement'
import { UNSYNCED_HEALTH } from '@/mobile/domain/health/health-sync'
import { listChoiceEvents, listSessionEvents } from '@/mobile/domain/plan/derive-plan'
import type { Effort } from '@/mobile/domain/plan/fitted-sets'
import { decidePlacement, type PlanChoice } from '@/mobile/domain/plan/plan-choice'
import { INITIAL_PLAN, type PlanState } from '@/mobile/domain/plan/plan-state'
import { applyPlanEvents } from '@/mobile/domain/plan/plan.events'
import { listQualifiedBadges, type BadgeAward, type BadgeCode } from '@/mobile/domain/progress/badges'
import { countStreakWeeks, SESSIONS_PER_STREAK_WEEK } from '@/mobile/domain/progress/streak'
import {
  createSession,
  getBestSetReps,
  getEndTime,
  getSetTargets,
  getTotalReps,
  isCompletedPlanSession,
  type Session,
} from '@/mobile/domain/session/session'
import type { SessionKind } from '@/mobile/domain/session/session-kinds'
import { executeSessionCommand, type SessionCommand } from '@/mobile/domain/session/session.commands'
import { DEFAULT_SETTINGS, type Settings } from '@/mobile/domain/settings/settings'
import { getWeekIndex } from '@/mobile/domain/time/local-date'

const REP_DURATION_MS = 2400

export type SessionScript = {
  kind: SessionKind
  startedAt: number
  /** Maps the targets to the reps done. By default every target is met exactly. */
  getSetReps?: (targets: number[]) => number[]
  /** Leaves the last set of `getSetReps` running. */
  isInProgress?: boolean
  effort?: Effort
}

export type HistoryBuilder = {
  getPlan: (now: number) => PlanState
  addChoice: (choice: PlanChoice, createdAt: number) => void
  updateSettings: (changes: Partial<Settings>) => void
  addSession: (script: SessionScript) => Session
  createBackup: (exportedAt: number) => Backup
}

/** The reps that meet `targets`, with `extraReps` added to the max set. A negative value fails the day. */
export const addToMaxSet = (targets: number[], extraReps: number): number[] =>
  targets.map((reps, index) => (index === targets.length - 1 ? reps + extraReps : reps))

const runScript = (newSession: Session, script: SessionScript, settings: Settings): Session => {
  const { getSetReps = targets => targets, isInProgress } = script
  const { restSeconds, defaultCountMode: countMode } = settings
  let session = newSession
  const runCommand = (command: SessionCommand, delayMs: number): void => {
    const occurredAt = (session.rest?.endsAt ?? session.lastActivityAt) + delayMs
    session = executeSessionCommand(session, command, occurredAt).session
  }
  const setReps = getSetReps(getSetTargets(session))
  for (const [setIndex, reps] of setReps.entries()) {
    runCommand({ type: 'recordCount', setIndex, reps, countMode }, Math.min(reps, 120) * REP_DURATION_MS)
    if (!isInProgress || setIndex < setReps.length - 1) runCommand({ type: 'finishSet', setIndex, restSeconds }, 0)
  }
  return session
}

/** Builds sample data by running scripted sessions through the real domain. It does not enforce the cooldown. */
export const createHistoryBuilder = (generateUuid: () => string): HistoryBuilder => {
  // Records are only appended, so applying each one gives the result of `derivePlan` in linear time.
  let plan = INITIAL_PLAN
  let settings = DEFAULT_SETTINGS
  const sessions: Backup['sessions'] = []
  const choices: Backup['choices'] = []
  const awards = new Map<BadgeCode, BadgeAward>()
  const metrics = { planSessionCount: 0, totalReps: 0, bestSetReps: 0, streakWeeks: 0 }
  const weekSessionCounts = new Map<number, number>()
  const fullWeekIndexes: number[] = []

  const awardBadges = (session: Session): void => {
    metrics.totalReps += getTotalReps(session)
    metrics.bestSetReps = Math.max(metrics.bestSetReps, getBestSetReps(session))
    if (isCompletedPlanSession(session)) {
      const weekIndex = getWeekIndex(session.localDate)
      metrics.planSessionCount += 1
      weekSessionCounts.set(weekIndex, (weekSessionCounts.get(weekIndex) ?? 0) + 1)
      if (weekSessionCounts.get(weekIndex) === SESSIONS_PER_STREAK_WEEK) {
        fullWeekIndexes.push(weekIndex)
        metrics.streakWeeks = countStreakWeeks(fullWeekIndexes, weekIndex)
      }
    }
    for (const badgeCode of listQualifiedBadges(metrics).filter(code => !awards.has(code))) {
      awards.set(badgeCode, { badgeCode, earnedAt: getEndTime(session), sessionId: session.id })
    }
  }

  const getNextSequence = (): number => sessions.length + choices.length + 1
  const getPlan = (now: number): PlanState => applyPlanEvents(plan, [{ type: 'TimePassed', time: now }])

  const addChoice = (choice: PlanChoice, createdAt: number): void => {
    const storedChoice = { ...choice, sequence: getNextSequence(), createdAt }
    choices.push(storedChoice)
    plan = applyPlanEvents(plan, listChoiceEvents(storedChoice, 'test' in choice ? choice.test?.reps : undefined))
  }

  return {
    getPlan,
    addChoice,
    updateSettings: changes => {
      settings = { ...settings, ...changes }
    },
    addSession: script => {
      const options = { kind: script.kind, countMode: settings.defaultCountMode, now: script.startedAt, generateUuid }
      const session = {
        ...runScript(createSession(getPlan(script.startedAt), options), script, settings),
        effort: script.effort ?? null,
        sequence: getNextSequence(),
        health: UNSYNCED_HEALTH,
      }
      sessions.push(session)
      if (session.status !== 'inProgress') {
        plan = applyPlanEvents(plan, listSessionEvents(session, session.startedAt))
        const placement = decidePlacement(session)
        if (placement) addChoice(placement, getEndTime(session))
        awardBadges(session)
      }
      return session
    },
    createBackup: exportedAt => ({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt,
      settings,
      freeWorkoutsUsed: Math.min(FREE_WORKOUT_LIMIT, metrics.planSessionCount),
      badges: [...awards.values()],
      choices,
      sessions,
    }),
  }
}
