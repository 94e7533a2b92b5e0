import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import pLimit from 'p-limit'

import { runBestEffort } from '../../best-effort'
import type { WakeLock } from '../wake-lock'

const TAG = 'upfold'

/** Serializes the native calls, so that a deactivation cannot finish before an earlier activation. */
const enqueueTask = pLimit(1)
let holderCount = 0

/**
 * On Android, a deactivation rejects and keeps the tag while there is no activity, and an activation sets the window's
 * flag only if no tag is held. The tag is therefore deactivated before each activation.
 */
const applyHolderCount = async (): Promise<void> => {
  await deactivateKeepAwake(TAG).catch(() => {})
  if (holderCount > 0) await activateKeepAwakeAsync(TAG)
}

const changeHolderCount = (difference: number): void => {
  holderCount += difference
  runBestEffort(() => enqueueTask(applyHolderCount))
}

export const expoWakeLock: WakeLock = {
  acquireLock: () => {
    changeHolderCount(1)
    return () => changeHolderCount(-1)
  },
}
