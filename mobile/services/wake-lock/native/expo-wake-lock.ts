import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import { runBestEffort } from '../../best-effort'
import type { WakeLock } from '../wake-lock'

let lockCount = 0

export const expoWakeLock: WakeLock = {
  acquireLock: () => {
    lockCount += 1
    const tag = `upfold-${lockCount}`
    const activation = activateKeepAwakeAsync(tag)
    runBestEffort(() => activation)
    // Deactivating before the activation has resolved would leave the lock held.
    return () => runBestEffort(() => activation.then(() => deactivateKeepAwake(tag)))
  },
}
