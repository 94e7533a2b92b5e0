import { isCorruptionError } from '@/mobile/db/storage-error'

import type { ApiServices } from '../unit-of-work'
import type { DeviceCopies } from './device-copies'

export type CopyScheduler = {
  /** Refreshes the latest copy once the database is idle, and aborts a refresh that is running. Returns at once. */
  requestRefresh: () => void
  /** Restarts the wait of a requested refresh. */
  postponeRefresh: () => void
}

/** Calls `onDamage` once when the refreshes start to find damage, so that a trainee who dismisses it can go on. */
export const createCopyScheduler = (
  { appHost, crashReporter }: ApiServices,
  copies: DeviceCopies,
  onDamage: (error: unknown) => void
): CopyScheduler => {
  let cancelRefresh: (() => void) | null = null
  let abortController: AbortController | null = null
  let isDamageKnown = false

  const runRefresh = async (): Promise<void> => {
    cancelRefresh = null
    const { signal } = (abortController = new AbortController())
    try {
      await copies.refreshLatestCopy(signal)
      isDamageKnown = false
    } catch (error) {
      if (isDamageKnown || signal.aborted) return
      crashReporter.reportError(error, 'copies.refreshLatestCopy')
      isDamageKnown = isCorruptionError(error)
      if (isDamageKnown) onDamage(error)
    }
  }

  const requestRefresh = (): void => {
    abortController?.abort()
    cancelRefresh?.()
    cancelRefresh = appHost.scheduleIdleTask(runRefresh)
  }

  return {
    requestRefresh,
    postponeRefresh: () => {
      if (cancelRefresh) requestRefresh()
    },
  }
}
