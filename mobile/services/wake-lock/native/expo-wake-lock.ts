import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import pLimit from 'p-limit'

import { runBestEffort } from '../../best-effort'
import type { WakeLock } from '../wake-lock'

const TAG = 'upfold'

/** Keeps a deactivation from overtaking an activation. */
const enqueueTask = pLimit(1)
let holderCount = 0

/**
 * Android flags the window only while the library holds no tag, and cannot drop a tag once the activity is destroyed.
 * The tag is therefore dropped before each activation. In a browser that rejects when the tag is not held.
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
