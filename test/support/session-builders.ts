import { randomUUID } from 'node:crypto'

import { INITIAL_PLAN, type PlanState } from '@/mobile/domain/plan/plan-state'
import { createSession, type Session } from '@/mobile/domain/session/session'
import type { SessionKind } from '@/mobile/domain/session/session-kinds'
import { executeSessionCommand, type SessionCommand } from '@/mobile/domain/session/session.commands'

import { START_TIME } from './test-clock'

type TimedCommand = [secondsFromStart: number, command: SessionCommand]

/** Column 2, Week 1 Day 1: 12-14-10-10-14. */
export const PLACED_PLAN: PlanState = { ...INITIAL_PLAN, column: 2, initialTestReps: 25 }

export const createTestSession = (kind: SessionKind = 'day', plan = PLACED_PLAN): Session =>
  createSession(plan, { kind, countMode: 'tap', now: START_TIME, generateUuid: randomUUID })

export const runCommands = (initialSession: Session, ...commands: TimedCommand[]): Session =>
  commands.reduce(
    (session, [seconds, command]) => executeSessionCommand(session, command, START_TIME + seconds * 1000).session,
    initialSession
  )

export const createCountCommand = (setIndex: number, reps: number): SessionCommand => ({
  type: 'recordCount',
  setIndex,
  reps,
  countMode: 'tap',
})

export const createFinishCommand = (setIndex: number): SessionCommand => ({
  type: 'finishSet',
  setIndex,
  restSeconds: 60,
})

/** Finishes set `n` at `60 * n` seconds. */
export const finishSets = (setReps: number[], session = createTestSession()): Session =>
  runCommands(
    session,
    ...setReps.flatMap((reps, index): TimedCommand[] => [
      [index * 60, createCountCommand(index, reps)],
      [index * 60, createFinishCommand(index)],
    ])
  )
