import type * as Crashlytics from '@react-native-firebase/crashlytics'
import Constants from 'expo-constants'

import { runBestEffort } from '../../best-effort'
import { sanitizeError } from '../crash-report'
import type { CrashReporter } from '../crash-reporter'

type ReportError = CrashReporter['reportError']

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean
    onUnhandled: (rejectionId: number, reason: unknown) => void
  }) => void
}

const createSanitizedError = (error: unknown, operation: string): Error => {
  const { errorClass, stackFrames } = sanitizeError(error, operation)
  const sanitizedError = new Error(`${errorClass} in ${operation}`)
  sanitizedError.stack = [String(sanitizedError), ...stackFrames].join('\n')
  return sanitizedError
}

const installGlobalHandlers = (reportError: ReportError): void => {
  // The library's handler sends the message that it is given, then ends the process.
  const reportFatalError = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportFatalError(createSanitizedError(error, 'uncaughtError'), true) : reportError(error, 'uncaughtError')
  )
  // The library tracks rejections of the `promise` polyfill only, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reportError(reason, 'unhandledRejection'),
  })
}

const startCrashlytics = (): ReportError => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would resolve after the launch.
  const { getCrashlytics, recordError }: typeof Crashlytics = require('@react-native-firebase/crashlytics')
  const crashlytics = getCrashlytics()
  const reportError: ReportError = (error, operation) =>
    recordError(crashlytics, createSanitizedError(error, operation), operation)
  // With collection off, as in a debug build, nothing is sent and the error overlay needs the original error.
  if (crashlytics.isCrashlyticsCollectionEnabled) installGlobalHandlers(reportError)
  return reportError
}

const createFirebaseCrashReporter = (): CrashReporter => {
  let reportError: ReportError | undefined
  // Without the Firebase files the native modules are not linked, so the library must not be loaded.
  if (Constants.expoConfig?.extra?.isFirebaseConfigured) runBestEffort(() => (reportError = startCrashlytics()))
  return { reportError: (error, operation) => runBestEffort(() => reportError?.(error, operation)) }
}

/** Loading this module installs the global handlers. Before that, a fatal error is reported with its message. */
export const firebaseCrashReporter = createFirebaseCrashReporter()
