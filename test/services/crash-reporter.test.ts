import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'
import { getTRPCErrorFromUnknown, initTRPC, TRPCError } from '@trpc/server'
import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/sqlite-proxy'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { z } from 'zod/v3'

import { createFakeCrashReporter } from '@/dev/fakeCrashReporter'
import { sanitizeError } from '@/mobile/services/crash-reporter/crash-report'
import { createFirebaseCrashReporter } from '@/mobile/services/crash-reporter/native/firebase-crash-reporter'

const extra = vi.hoisted(() => ({ isFirebaseConfigured: true }))

vi.mock('expo-constants', () => ({ default: { expoConfig: { extra } } }))
vi.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: vi.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: vi.fn(),
}))

const SESSION_ID = '7f3c9a52-1b6e-4d08-9c47-e5a1b2c3d4e5'
/** Too large to collide with a line or column number in a stack frame. */
const REP_COUNT = 987_654
const USER_DATA_PATTERN = new RegExp(`${SESSION_ID}|${REP_COUNT}|update sets|params`)

const captureError = async (operation: () => unknown) => {
  try {
    await operation()
  } catch (error) {
    return error
  }
  throw new Error('operation did not throw')
}

const createDatabaseError = () => {
  const database = drizzle(async () => {
    throw new RangeError(`CHECK constraint failed: ${REP_COUNT}`)
  })
  const frameLikeParameter = `\n    at ${SESSION_ID} (${REP_COUNT}:1:1)`
  return captureError(() =>
    database.run(sql`update sets set reps = ${REP_COUNT} where id in (${SESSION_ID}, ${frameLikeParameter})`)
  )
}

const inputSchema = z.record(z.string(), z.number().max(300, { error: issue => `${issue.input} is too large` }))
const INVALID_INPUT = { [SESSION_ID]: REP_COUNT }

const createProcedureError = () => {
  const trpc = initTRPC.create()
  const router = trpc.router({ saveReps: trpc.procedure.input(inputSchema).mutation(() => null) })
  return captureError(() => router.createCaller({}).saveReps(INVALID_INPUT))
}

const ERROR_CASES: [string, () => Promise<unknown>][] = [
  ['DrizzleQueryError > RangeError', createDatabaseError],
  ['ZodError', () => captureError(() => inputSchema.parse(INVALID_INPUT))],
  ['TRPCError', async () => new TRPCError({ code: 'NOT_FOUND', message: `No session ${SESSION_ID}` })],
  ['TRPCError > ZodError', createProcedureError],
  ['TRPCError > DrizzleQueryError > RangeError', async () => getTRPCErrorFromUnknown(await createDatabaseError())],
]

const serializeError = (error: unknown) => JSON.stringify(error, Object.getOwnPropertyNames(error))

const libraryHandler = vi.fn()
const setGlobalHandler = vi.fn()
const enablePromiseRejectionTracker = vi.fn()

const startReporter = async () => {
  const reporter = createFirebaseCrashReporter()
  await vi.dynamicImportSettled()
  return reporter
}

const reportToFirebase = async (error: unknown) => {
  createFirebaseCrashReporter().reportError(error, 'workout.finishSet')
  await vi.dynamicImportSettled()
  return serializeError(vi.mocked(recordError).mock.lastCall?.[1])
}

const reportToFake = async (error: unknown) => {
  const reporter = createFakeCrashReporter()
  reporter.reportError(error, 'workout.finishSet')
  return JSON.stringify(reporter.getReports())
}

beforeEach(() => {
  vi.resetAllMocks()
  extra.isFirebaseConfigured = true
  vi.stubGlobal('ErrorUtils', { getGlobalHandler: () => libraryHandler, setGlobalHandler })
  vi.stubGlobal('HermesInternal', { enablePromiseRejectionTracker })
})

describe.each([
  ['Crashlytics', reportToFirebase],
  ['stand-in', reportToFake],
])('CrashReporter contract: %s', (_name, sendReport) => {
  it.each(ERROR_CASES)('reports %s without a rep count, id or SQL parameter', async (errorClass, createError) => {
    const error = await createError()
    expect((error as Error).message).toMatch(USER_DATA_PATTERN)
    const report = await sendReport(error)
    expect(report).not.toMatch(USER_DATA_PATTERN)
    expect(report).toContain(errorClass)
    expect(report).toContain('workout.finishSet')
    expect(report).toMatch(/at .*:\d+:\d+/)
  })

  it.each([SESSION_ID, { reps: REP_COUNT }, null, undefined])(
    'reports the thrown value %j as NonError',
    async value => {
      const report = await sendReport(value)
      expect(report).toContain('NonError')
      expect(report).not.toMatch(USER_DATA_PATTERN)
    }
  )
})

describe('sanitizeError', () => {
  it('keeps Hermes frames', () => {
    const stackFrames = ['    at finishSet (address at index.android.bundle:1:482113)', '    at forEach (native)']
    const error = new TypeError(`first line\n${SESSION_ID}`)
    error.stack = [String(error), ...stackFrames].join('\n')
    expect(sanitizeError(error, 'launch')).toEqual({ errorClass: 'TypeError', operation: 'launch', stackFrames })
  })

  it('ignores a name that is not a class name, and a cyclic cause', () => {
    const error = Object.assign(new Error('failure'), { name: SESSION_ID })
    error.cause = error
    expect(sanitizeError(error, 'launch').errorClass).toMatch(/^Error( > Error)*$/)
  })
})

describe('createFirebaseCrashReporter', () => {
  it('sanitises a fatal error before the library handler receives it', async () => {
    await startReporter()
    setGlobalHandler.mock.lastCall?.[0](await createDatabaseError(), true)
    const [error, isFatal] = libraryHandler.mock.lastCall ?? []
    expect([error.message, isFatal]).toEqual(['DrizzleQueryError > RangeError in uncaughtError', true])
    expect(serializeError(error)).not.toMatch(USER_DATA_PATTERN)
  })

  it('records a non-fatal error and an unhandled rejection without ending the process', async () => {
    await startReporter()
    setGlobalHandler.mock.lastCall?.[0](SESSION_ID, false)
    enablePromiseRejectionTracker.mock.lastCall?.[0].onUnhandled(1, await createProcedureError())
    const errors = vi.mocked(recordError).mock.calls.map(call => call[1])
    expect(errors.map(error => error.message)).toEqual([
      'NonError in uncaughtError',
      'TRPCError > ZodError in unhandledRejection',
    ])
    expect(errors.map(serializeError).join()).not.toMatch(USER_DATA_PATTERN)
    expect(libraryHandler).not.toHaveBeenCalled()
  })

  it('installs no handler while collection is off', async () => {
    vi.mocked(getCrashlytics).mockReturnValue({ isCrashlyticsCollectionEnabled: false } as never)
    await startReporter()
    expect(setGlobalHandler).not.toHaveBeenCalled()
    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled()
  })

  it('does not call the library without the Firebase files', async () => {
    extra.isFirebaseConfigured = false
    const reporter = await startReporter()
    reporter.reportError(new Error('failure'), 'launch')
    await vi.dynamicImportSettled()
    expect(getCrashlytics).not.toHaveBeenCalled()
  })

  it.each(['Native module not found', "No Firebase App '[DEFAULT]' has been created"])(
    'discards reports after: %s',
    async message => {
      vi.mocked(getCrashlytics).mockImplementation(() => {
        throw new Error(message)
      })
      const reporter = await startReporter()
      reporter.reportError(new Error('failure'), 'launch')
      await vi.dynamicImportSettled()
      expect(recordError).not.toHaveBeenCalled()
    }
  )
})
