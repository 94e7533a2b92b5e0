import pLimit from 'p-limit'
import pTimeout, { TimeoutError } from 'p-timeout'

export type EffectRunner = { requestRun: () => void; waitUntilIdle: () => Promise<void> }

/**
 * Runs `effect` one call at a time. Requests that arrive during a run are coalesced into one further run. After
 * `timeoutMs`, a run no longer holds up the next one.
 */
export const createEffectRunner = (
  effect: () => Promise<void>,
  timeoutMs: number,
  onError: (error: unknown) => void
): EffectRunner => {
  const enqueueTask = pLimit(1)
  let lastRun = Promise.resolve()
  let isRunQueued = false
  let requestCount = 0

  const runEffect = async (): Promise<void> => {
    isRunQueued = false
    const requestCountAtStart = requestCount
    // A run that settles after its timeout can overwrite the result of a newer one.
    const repeatIfStale = (): void => {
      if (requestCount > requestCountAtStart) enqueueRun()
    }
    const run = effect()
    await pTimeout(run, { milliseconds: timeoutMs }).catch((error: unknown) => {
      if (error instanceof TimeoutError) run.then(repeatIfStale, repeatIfStale)
      onError(error)
    })
  }

  const enqueueRun = (): void => {
    if (isRunQueued) return
    isRunQueued = true
    lastRun = enqueueTask(runEffect)
  }

  return {
    requestRun: () => {
      requestCount += 1
      enqueueRun()
    },
    waitUntilIdle: async () => {
      let awaitedRun
      while (awaitedRun !== lastRun) await (awaitedRun = lastRun)
    },
  }
}
