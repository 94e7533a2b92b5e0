import pLimit from 'p-limit'

export type EffectRunner = { requestRun: () => void; waitUntilIdle: () => Promise<void> }

/** Runs `effect` one call at a time. Requests that arrive during a run are coalesced into one further run. */
export const createEffectRunner = (effect: () => Promise<void>, onError: (error: unknown) => void): EffectRunner => {
  const enqueueTask = pLimit(1)
  let lastRun = Promise.resolve()
  return {
    requestRun: () => {
      if (enqueueTask.pendingCount === 0) lastRun = enqueueTask(effect).catch(onError)
    },
    waitUntilIdle: async () => {
      let awaitedRun
      while (awaitedRun !== lastRun) await (awaitedRun = lastRun)
    },
  }
}
