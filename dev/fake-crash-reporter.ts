import { sanitizeError, type CrashReport } from '@/mobile/services/crash-reporter/crash-report'
import type { CrashReporter } from '@/mobile/services/crash-reporter/crash-reporter'

export type FakeCrashReporter = CrashReporter & { getReports: () => CrashReport[] }

export const createFakeCrashReporter = (): FakeCrashReporter => {
  const reports: CrashReport[] = []

  return {
    reportError: (error, operation) => {
      reports.push(sanitizeError(error, operation))
    },
    getReports: () => [...reports],
  }
}
