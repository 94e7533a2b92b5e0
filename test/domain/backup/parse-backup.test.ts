import { randomUUID } from 'node:crypto'
import { expect, it, onTestFinished, vi } from 'vitest'

import { findAppError } from '@/mobile/domain/app-error'
import { getElementAt, sumValues } from '@/mobile/domain/arrays'
import { backupSchema } from '@/mobile/domain/backup/backup-format'
import { parseBackup } from '@/mobile/domain/backup/parse-backup'
import { formatSetsCsv } from '@/mobile/domain/backup/sets-csv'
import { createLoggedSession } from '@/mobile/domain/session/logged-session'
import { MAX_SETS_PER_SESSION } from '@/mobile/domain/session/session'
import { describeBackupFault } from '@/mobile/text/backup-fault-text'
import { readFixtureText } from '@/test/support/fixtures'

const backup = parseBackup(readFixtureText('backup-v1.json'))
const text = JSON.stringify(backup)
const passedSession = getElementAt(
  backup.sessions.filter(({ passed }) => passed),
  0
)

const getParseError = (fileText: string) => {
  try {
    parseBackup(fileText)
    return null
  } catch (error) {
    return findAppError(error)
  }
}

const reverseKeys = (_: string, value: unknown) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value

const editSession = (changes: object) => ({
  sessions: backup.sessions.map(session => (session === passedSession ? { ...session, ...changes } : session)),
})
const editReps = (actualReps: unknown) => ({ sets: passedSession.sets.map(set => ({ ...set, actualReps })) })

it.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['CRLF and tabs', `${JSON.stringify(backup, null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(backup, reverseKeys, 4)],
])('reads the same with %s', (_, fileText) => {
  expect(parseBackup(fileText)).toEqual(backup)
})

it('returns backupTruncated for a file truncated at any offset', () => {
  for (const fullText of [text, JSON.stringify(backup, reverseKeys, 2)]) {
    for (let length = 1; length < fullText.length; length += 1) {
      if (length > 100 && length % 97 !== 0 && fullText[length - 1] !== '}') continue
      expect(getParseError(fullText.slice(0, length))?.code, `length ${length}`).toBe('backupTruncated')
    }
  }
})

it.each([
  ['the CSV export', formatSetsCsv(backup.sessions)],
  ['other JSON', '{"version":1,"sessions":[]}'],
  ['other malformed JSON', '{"name":"other",}'],
  ['a JSON array', '[1]'],
  ['JSON null', 'null'],
  ['a database', readFixtureText('database-v1.sqlite')],
  ['binary that starts with a brace', '{\u0000\uFFFD\u0007'],
])('returns backupForeign for %s', (_, fileText) => {
  expect(getParseError(fileText)?.code).toBe('backupForeign')
})

it('returns backupNewer for a higher version, whatever its other fields', () => {
  expect(getParseError('{"format":"upfold-backup","version":3}')?.code).toBe('backupNewer')
})

it.each<[string, object]>([
  ['sessions', { sessions: undefined }],
  ['version', { version: '1' }],
  ['choices 1, test, reps', { choices: [{ ...backup.choices[0], test: { id: null, reps: 301 } }] }],
  ['choices are out of order', { choices: [...backup.choices, ...backup.choices] }],
  ['sessions are out of order', editSession({ sequence: 1 })],
  ['appears twice', { sessions: [...backup.sessions, passedSession] }],
  ['badge appears twice', { badges: [...backup.badges, ...backup.badges] }],
  ['session that is missing', { sessions: [] }],
  ['Two sessions', editSession({ ...backup.sessions.at(-1), id: passedSession.id, sequence: passedSession.sequence })],
  ['sets 1, actualReps', editSession(editReps(301))],
  ['does not match its sets', editSession(editReps(1))],
  ['has no reps', editSession({ ...editReps(0), passed: false })],
  ['wrong number of sets', editSession({ sets: passedSession.sets.slice(1) })],
  ['ends before it starts', editSession({ endedAt: 0 })],
  ['finished and unfinished', editSession({ endedAt: null })],
  ['a test and a workout', editSession({ type: 'test' })],
  ['does not match its start time', editSession({ localDate: '2020-01-01' })],
  ['impossible rest', editSession({ rest: { startedAt: 1, endsAt: 2 } })],
])('returns backupInconsistent and names "%s"', (expectedDetail, changes) => {
  const error = getParseError(JSON.stringify({ ...backup, ...changes }))
  expect([error?.code, describeBackupFault(error?.backupFault)]).toEqual([
    'backupInconsistent',
    expect.stringContaining(expectedDetail),
  ])
})

it('reads strings that hold brackets, quotes and backslashes', () => {
  const sampleId = '}]"\\{["index":0,\\'
  const edited = { ...backup, ...editSession({ health: { ...passedSession.health, sampleId } }) }
  expect(parseBackup(JSON.stringify({ '{"': [[{ index: 1 }], '\\'], ...edited }))).toEqual(edited)
})

it('reads a session with the most sets, indented by eight spaces', () => {
  const { id, localDate, startedAt } = passedSession
  const setReps = Array<number>(MAX_SETS_PER_SESSION).fill(300)
  const session = createLoggedSession({ id, localDate, startedAt, importId: id, kind: 'imported', setReps }, randomUUID)
  const edited = {
    ...backup,
    sessions: [...backup.sessions, { ...passedSession, ...session, id: randomUUID(), sequence: 1000 }],
  }
  expect(parseBackup(JSON.stringify(edited, null, 8).replaceAll('\n', '\r\n'))).toEqual(edited)
})

const HEADER = JSON.stringify({ ...backup, sessions: undefined }).slice(0, -1)
const createUniqueKeys = (keyCount: number) => Array.from({ length: keyCount }, (_, index) => `"k${index}":0`).join()

it.each<[string, string, () => string]>([
  ['20 MB of brackets', 'backupForeign', () => '['.repeat(20e6)],
  ['nested arrays', 'backupTruncated', () => `${HEADER},"sessions":${'['.repeat(20e6)}`],
  ['nested objects', 'backupForeign', () => '{"a":'.repeat(4e6)],
  ['300 kB of empty sessions', 'backupInconsistent', () => `${HEADER},"sessions":[${'{},'.repeat(1e5)}{}]}`],
  ['20 MB of empty sessions', 'backupTruncated', () => `${HEADER},"sessions":[${'{},'.repeat(7e6)}{}]}`],
  ['20 MB of numbers', 'backupTruncated', () => `${HEADER},"sessions":[${'0,'.repeat(1e7)}0]}`],
  ['20 MB of empty sets', 'backupTruncated', () => `${HEADER},"sessions":[{"sets":[${'{},'.repeat(7e6)}{}]}]}`],
  ['20 MB of escapes', 'backupTruncated', () => `${HEADER},"sessions":"${'\\"'.repeat(1e7)}`],
  ['unique keys', 'backupTruncated', () => `${HEADER},${createUniqueKeys(3e5)}}`],
  [
    'many sessions of empty sets',
    'backupInconsistent',
    () => `${HEADER},"sessions":[${`{"sets":[${'{},'.repeat(1e4)}{}]},`.repeat(600)}{}]}`,
  ],
])('rejects %s after parsing at most 2 MB and validating at most one session', (_, expectedCode, createText) => {
  const fileText = createText()
  const [parseJson, validateSession] = [
    vi.spyOn(JSON, 'parse'),
    vi.spyOn(backupSchema.shape.sessions.element, '_parse'),
  ]
  onTestFinished(() => void vi.restoreAllMocks())
  expect(getParseError(fileText)?.code).toBe(expectedCode)
  expect(sumValues(parseJson.mock.calls.map(([json]) => json.length))).toBeLessThan(2e6)
  expect(validateSession.mock.calls.length).toBeLessThanOrEqual(1)
})
