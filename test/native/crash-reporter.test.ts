import { beforeEach, expect, jest, test } from '@jest/globals'

import { appConfigExtra, crashlytics, linkFirebase } from './modules/firebase'

const USER_DATA = 'reps = 987654'
const defaultHandler = jest.fn()

/** Loads `modulePath` and the Firebase packages again, as a new process does. */
const loadModule = (modulePath: string) => {
  let loadedModule
  jest.isolateModules(() => void (loadedModule = jest.requireActual(modulePath)))
  return loadedModule
}

const loadReporter = () =>
  loadModule('@/mobile/services/crash-reporter/native/firebase-crash-reporter').firebaseCrashReporter

const getMessages = async (kind: keyof typeof crashlytics) => {
  await jest.advanceTimersByTimeAsync(0)
  expect(JSON.stringify(crashlytics)).not.toContain(USER_DATA)
  return crashlytics[kind].splice(0).map(({ message }) => message)
}

beforeEach(() => {
  ErrorUtils.setGlobalHandler(defaultHandler.mockClear())
  linkFirebase()
})

test('an error that a module throws while the entry loads is reported as fatal, without its message', async () => {
  jest.doMock('expo-splash-screen', () => {
    throw new TypeError(USER_DATA)
  })
  try {
    loadModule('@/mobile/index')
  } catch (error) {
    // As Metro's `guardedLoadModule` does.
    ErrorUtils.reportFatalError(error)
  }
  expect(await getMessages('fatalErrors')).toEqual(['TypeError in uncaughtError'])
})

test('a handled error, a non-fatal one and an unhandled rejection are recorded without their messages', async () => {
  loadReporter().reportError(new RangeError(USER_DATA), 'workout.finishSet')
  ErrorUtils.reportError(USER_DATA)
  HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error(USER_DATA))
  expect(await getMessages('nonFatalErrors')).toEqual(
    expect.arrayContaining([
      'RangeError in workout.finishSet',
      'NonError in uncaughtError',
      'Error in unhandledRejection',
    ])
  )
  expect(await getMessages('fatalErrors')).toEqual([])
})

test('with collection off, the error overlay receives the original error', () => {
  linkFirebase({ isCollectionEnabled: false })
  loadReporter()
  const error = new Error(USER_DATA)
  ErrorUtils.reportFatalError(error)
  expect(defaultHandler).toHaveBeenCalledWith(error, true)
})

test.each([
  ['without the Firebase files', () => (appConfigExtra.isFirebaseConfigured = false)],
  ['when Firebase has no default app', () => linkFirebase({ hasDefaultApp: false })],
])('%s, reports are discarded and the default handler stays', async (_, configureBuild) => {
  configureBuild()
  loadReporter().reportError(new Error(USER_DATA), 'launch')
  expect(await getMessages('nonFatalErrors')).toEqual([])
  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler)
})
