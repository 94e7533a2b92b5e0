import { getTRPCErrorFromUnknown, initTRPC, TRPCError } from '@trpc/server'
import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/sqlite-proxy'
import { describe, expect, it } from 'vitest'
import { z } from 'zod/v3'

import { sanitizeError } from '@/mobile/services/crash-reporter/crash-report'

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

const inputSchema = z.record(z.string(), z.number().max(300))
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

const serializeReport = (error: unknown) => JSON.stringify(sanitizeError(error, 'workout.finishSet'))

describe('sanitizeError', () => {
  it.each(ERROR_CASES)('reports %s without a rep count, id or SQL parameter', async (errorClass, createError) => {
    const error = await createError()
    expect((error as Error).message).toMatch(USER_DATA_PATTERN)
    const report = serializeReport(error)
    expect(report).not.toMatch(USER_DATA_PATTERN)
    expect(report).toContain(errorClass)
    expect(report).toContain('workout.finishSet')
    expect(report).toMatch(/at .*:\d+:\d+/)
  })

  it.each([SESSION_ID, { reps: REP_COUNT }, null, undefined])('reports the thrown value %j as NonError', value => {
    const report = serializeReport(value)
    expect(report).toContain('NonError')
    expect(report).not.toMatch(USER_DATA_PATTERN)
  })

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
