import { expect } from 'vitest'

import type { ErrorCode } from '@/mobile/domain/app-error'

import { getRejectionCode, type TestApp } from './test-app'

/** Asserts that `sendRequest` rejects with `expectedCode` and writes nothing. */
export const expectRejectionWithoutWrites = async (
  app: TestApp,
  expectedCode: ErrorCode,
  sendRequest: () => Promise<unknown>
) => {
  const tablesBefore = await app.dumpTables()
  expect(await getRejectionCode(sendRequest())).toBe(expectedCode)
  expect(await app.dumpTables()).toEqual(tablesBefore)
}
