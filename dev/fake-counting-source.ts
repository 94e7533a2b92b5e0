import type { CountingFailure } from '@/mobile/services/counting-failure'

export type FakeSourceControls = {
  /** Fails a running listener at once, and every later start until `failure` is null again. */
  setFailure: (failure: CountingFailure | null) => void
  /** Whether a listener holds the simulated hardware. */
  isActive: () => boolean
}

type FakeCountingSource<Listener> = FakeSourceControls & {
  /** Like an adapter, reports `onStarted` or the failure only after it has returned the release function. */
  attachListener: (listener: Listener, onStarted: () => void) => () => void
  getListener: () => Listener | null
}

export const createFakeCountingSource = <
  Listener extends { onFailure: (failure: CountingFailure) => void },
>(): FakeCountingSource<Listener> => {
  let subscription: { listener: Listener } | null = null
  let currentFailure: CountingFailure | null = null

  const getListener = (): Listener | null => (subscription && !currentFailure ? subscription.listener : null)

  const reportFailure = (): void => {
    if (!subscription || !currentFailure) return
    const { listener } = subscription
    subscription = null
    listener.onFailure(currentFailure)
  }

  return {
    attachListener: (listener, onStarted) => {
      const ownSubscription = { listener }
      subscription = ownSubscription
      void Promise.resolve().then(() => {
        if (subscription !== ownSubscription) return
        if (currentFailure) reportFailure()
        else onStarted()
      })
      return () => {
        if (subscription === ownSubscription) subscription = null
      }
    },
    getListener,
    setFailure: failure => {
      currentFailure = failure
      reportFailure()
    },
    isActive: () => getListener() !== null,
  }
}
