import { describe, expect, it } from 'vitest'

import { getCountMode, getRemainingRestMs, getSetReps, type Session } from '@/mobile/domain/session/session'
import type { SessionCommand } from '@/mobile/domain/session/session.commands'
import {
  createCountCommand,
  createFinishCommand,
  createTestSession,
  finishSets,
  runCommands,
} from '@/test/support/session-builders'
import { START_TIME } from '@/test/support/test-clock'

const CHECK_DEADLINES: SessionCommand = { type: 'checkDeadlines' }

const getRestSeconds = ({ rest }: Session, seconds: number) =>
  rest && getRemainingRestMs(rest, START_TIME + seconds * 1000) / 1000

describe('result', () => {
  it.each([
    { setReps: [12, 14, 10, 10, 14], status: 'completed', passed: true },
    { setReps: [12, 14, 10, 10, 13], status: 'completed', passed: false },
    { setReps: [12, 12, 10, 10, 99], status: 'completed', passed: false },
    { setReps: [0, 0, 0, 0, 0], status: 'abandoned', passed: false },
  ])('of $setReps is $status, passed $passed', ({ setReps, ...expected }) => {
    expect(finishSets(setReps)).toMatchObject({ ...expected, rest: null })
  })

  it('of a test may be 0', () => {
    expect(finishSets([0], createTestSession('retest')).status).toBe('completed')
  })

  it('is abandoned on quit, even with every target met', () => {
    const session = runCommands(finishSets([12, 14, 10, 10]), [240, createCountCommand(4, 20)], [241, { type: 'quit' }])
    expect(session).toMatchObject({ status: 'abandoned', passed: false })
    expect(getSetReps(session)).toEqual([12, 14, 10, 10, 20])
  })
})

describe('interruption', () => {
  const killedSession = runCommands(finishSets([12, 14]), [120, createCountCommand(2, 7)])

  it('resumes at set 3, rep 7 after 1 h 59 min', () => {
    const session = runCommands(killedSession, [120 + 119 * 60, { type: 'resume' }])
    expect(session).toMatchObject({ status: 'inProgress', currentSetIndex: 2 })
    expect(getSetReps(session)).toEqual([12, 14, 7, 0, 0])
  })

  it('is abandoned with its 33 reps after 2 h 01 min', () => {
    const session = runCommands(killedSession, [120 + 121 * 60, createCountCommand(2, 8)])
    expect(session).toMatchObject({ status: 'abandoned', endedAt: START_TIME + 120_000 })
    expect(getSetReps(session)).toEqual([12, 14, 7])
  })

  it.each<SessionCommand>([{ type: 'resume' }, createCountCommand(0, 51)])(
    'excludes 90 min away before $type',
    command => {
      const session = runCommands(
        createTestSession('retest'),
        [4 * 60, createCountCommand(0, 50)],
        [94 * 60, command],
        [98 * 60, createFinishCommand(0)]
      )
      expect(session.activeMs).toBe(8 * 60_000)
    }
  )
})

describe('rest', () => {
  const restingSession = finishSets([12])

  it('shows 15 s at 45 s, and set 2 at 90 s', () => {
    expect(getRestSeconds(runCommands(restingSession, [45, CHECK_DEADLINES]), 45)).toBe(15)
    const session = runCommands(restingSession, [90, CHECK_DEADLINES])
    expect(session).toMatchObject({ rest: null, currentSetIndex: 1 })
    expect(session.sets[0]?.restTakenSeconds).toBe(60)
  })

  it('extends by 15 s for that rest only', () => {
    const session = runCommands(restingSession, [10, { type: 'extendRest', setIndex: 1, restSeconds: 75 }])
    expect(getRestSeconds(session, 0)).toBe(75)
    expect(getRestSeconds(runCommands(session, [100, createFinishCommand(1)]), 100)).toBe(60)
  })

  it('records the time taken when skipped', () => {
    const session = runCommands(restingSession, [20, { type: 'skipRest', setIndex: 1 }])
    expect([session.rest, session.sets[0]?.restTakenSeconds]).toEqual([null, 20])
  })

  it('goes back to the set with its count', () => {
    const session = runCommands(restingSession, [2, { type: 'reopenSet', setIndex: 0 }])
    expect(session).toMatchObject({ rest: null, currentSetIndex: 0 })
    expect(getSetReps(session)).toEqual([12, 0, 0, 0, 0])
  })

  it('ignores a second Finish set and any count', () => {
    const commands = [
      createFinishCommand(0),
      createFinishCommand(1),
      createCountCommand(0, 13),
      createCountCommand(1, 1),
    ]
    for (const command of commands) expect(runCommands(restingSession, [1, command])).toEqual(restingSession)
  })

  it('keeps its deadline when an earlier command is repeated with its original time', () => {
    const session = finishSets([12, 14])
    expect(runCommands(session, [0, createFinishCommand(0)])).toEqual(session)
  })
})

describe('clock set back', () => {
  it('ends a rest after at most its length', () => {
    expect(getRestSeconds(finishSets([12]), -3600)).toBe(60)
    expect(runCommands(finishSets([12]), [-3600, CHECK_DEADLINES], [-3540, CHECK_DEADLINES]).rest).toBeNull()
  })

  it('gives no negative duration', () => {
    const session = runCommands(finishSets([12]), [-3600, { type: 'skipRest', setIndex: 1 }], [-3590, { type: 'quit' }])
    expect(session).toMatchObject({ activeMs: 10_000, endedAt: START_TIME, sets: [{ restTakenSeconds: 0 }] })
  })
})

it('applies a mode chosen in a rest to the remaining sets, and keeps it when a set is reopened', () => {
  const session = runCommands(finishSets([12, 14]), [70, { type: 'setCountMode', setIndex: 2, countMode: 'voice' }])
  expect(session.sets.map(({ countMode }) => countMode)).toEqual(['tap', 'tap', 'voice', 'voice', 'voice'])
  expect(getCountMode(runCommands(session, [75, { type: 'reopenSet', setIndex: 1 }]))).toBe('voice')
})
