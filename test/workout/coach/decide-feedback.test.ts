import { describe, expect, it } from 'vitest'

import type { TraineeRecords } from '@/mobile/domain/progress/trainee-records'
import type { Session } from '@/mobile/domain/session/session'
import { DEFAULT_SETTINGS, type Settings } from '@/mobile/domain/settings/settings'
import { decideFeedback } from '@/mobile/workout/coach/decide-feedback'
import { createWorkoutState } from '@/mobile/workout/workout-state'
import { createRange } from '@/test/support/ranges'
import { createCountCommand, createTestSession, finishSets, runCommands } from '@/test/support/session-builders'

const RECORDS: TraineeRecords = {
  totalReps: 210,
  bestSetReps: 25,
  badgeCodes: ['firstSession', 'total100'],
  streakWeeksOnCompletion: 0,
}

const MAX_SET = finishSets([12, 14, 10, 10])

type Options = { records?: Partial<TraineeRecords>; settings?: Partial<Settings>; isScreenReaderEnabled?: boolean }

const createState = (session: Session, { records, settings }: Options) =>
  createWorkoutState({ session, records: { ...RECORDS, ...records }, settings: { ...DEFAULT_SETTINGS, ...settings } })

const createStateAtRep = (session: Session, repCount: number, options: Options = {}) =>
  createState(runCommands(session, [600, createCountCommand(session.currentSetIndex, repCount)]), options)

const listRepUtterances = (session: Session, repCount: number, options: Options = {}) =>
  Array.from({ length: repCount }, (_, previousCount) => {
    const state = createStateAtRep(session, previousCount + 1, options)
    const isScreenReaderEnabled = options.isScreenReaderEnabled ?? false
    return decideFeedback(state, { type: 'CountChanged', previousCount }, isScreenReaderEnabled).utterance
  }).filter(utterance => !!utterance)

const listRemarks = (...args: Parameters<typeof listRepUtterances>) =>
  listRepUtterances(...args).flatMap(({ kind, text }) => (kind === 'count' ? [] : text))

describe('a rep', () => {
  it('has one remark in a set with a target', () => {
    expect(listRemarks(createTestSession(), 12)).toEqual(['9. Last three.'])
  })

  it.each([
    ['tap', 5, ['2. Last three.']],
    ['voice', 5, []],
    ['voice', 6, ['Last three.']],
  ])('has, in %s mode with a target of %i, the remarks %j', (countMode, targetReps, expectedRemarks) => {
    const session = createTestSession()
    const remarks = createRange(1, targetReps).flatMap(actualReps => {
      const sets = session.sets.map(set => ({ ...set, countMode, targetReps, actualReps }))
      const event = { type: 'CountChanged', previousCount: actualReps - 1 } as const
      const { utterance } = decideFeedback(createState({ ...session, sets }, {}), event, false)
      return utterance?.kind === 'instruction' ? utterance.text : []
    })
    expect(remarks).toEqual(expectedRemarks)
  })

  it('has remarks for the minimum, the record and a milestone in the max set', () => {
    expect(listRemarks(MAX_SET, 31)).toEqual([
      '11. Just three to the minimum.',
      '14. Now keep going!',
      '23. Just three to a record.',
      '26. New record!',
      '30. That’s a milestone!',
    ])
  })

  it('is no record in a first test, where only the goal has remarks', () => {
    expect(listRemarks(createTestSession('initialTest'), 201, { records: { bestSetReps: 0 } })).toEqual([
      '197. Just three to the goal.',
      '200 in a row! You did it!',
    ])
  })

  it('is a record only above the earlier sets of the same session', () => {
    expect(listRemarks(finishSets([27, 14, 10, 10]), 29).at(-1)).toBe('28. New record!')
  })

  it('announces a record that the count jumps over', () => {
    const feedback = decideFeedback(createStateAtRep(MAX_SET, 27), { type: 'CountChanged', previousCount: 25 }, false)
    expect(feedback).toMatchObject({ cue: 'record', utterance: { text: '27. New record!' } })
  })

  it('plays the rep sound instead of interrupting a priority utterance', () => {
    const state = { ...createStateAtRep(MAX_SET, 5), speechKind: 'priority' as const }
    expect(decideFeedback(state, { type: 'CountChanged', previousCount: 4 }, false)).toEqual({
      isDeferred: true,
      cue: 'rep',
      haptic: 'rep',
    })
  })

  it.each([
    { options: { settings: { spokenReps: 'everyFifth' } }, expectedTexts: ['5', 'Last three.', '10'] },
    { options: { settings: { spokenReps: 'never' } }, expectedTexts: ['Last three.'] },
    { options: { isScreenReaderEnabled: true }, expectedTexts: ['Last three.'] },
  ] as const)('is spoken as $expectedTexts with $options', ({ options, expectedTexts }) => {
    expect(listRepUtterances(createTestSession(), 12, options).map(({ text }) => text)).toEqual(expectedTexts)
  })
})

it.each([
  { setReps: [12, 14, 10, 10, 14], expectedText: 'Workout finished. 60 reps. Day passed.' },
  {
    setReps: [7, 14, 10, 10, 14],
    expectedText: 'Workout finished. 55 reps. Not passed this time. Repeating a day is normal.',
  },
  {
    setReps: [12, 14, 10, 10, 50],
    records: { totalReps: 400 },
    expectedText:
      'Workout finished. 96 reps. Day passed. Your new record is 50. You’ve earned a badge: Best set of 50. You’re now level 4.',
  },
  { kind: 'retest' as const, setReps: [1], expectedText: 'Test finished. 1 rep.' },
  { kind: 'extraSet' as const, setReps: [26], expectedText: 'Set finished. 26 reps. That’s a new record.' },
  {
    setReps: [12, 14, 10, 10, 203],
    expectedText: '203 sit-ups in a row. You’ve reached the goal, and your plan is complete. Congratulations!',
  },
])('says "$expectedText" at the end', ({ kind, setReps, records, expectedText }) => {
  const state = createState(finishSets(setReps, createTestSession(kind)), { records })
  expect(decideFeedback(state, { type: 'SessionCompleted' }, false).utterance?.text).toBe(expectedText)
})
