import { createStore, type StoreApi } from 'zustand'

import type { ApiClient } from '@/mobile/api/open-api'
import type { Services } from '@/mobile/services/services'

import type { FrameProcessor } from './counting-sources'
import { createEffectExecutor, type ExecutorServices } from './effect-executor'
import type { DeviceEvent, Reducer } from './messages'

export type Runtime<State, Event> = {
  /** Read-only: the state changes through `sendEvent` alone. */
  store: Omit<StoreApi<State>, 'setState'>
  sendEvent: (event: Event | DeviceEvent) => void
  processFrame: FrameProcessor
}

type RuntimeDependencies = { services: ExecutorServices & Pick<Services, 'clock'>; client: ApiClient }

/** Connects a reducer to a store and the effect executor. It holds no resource until the screen reports its visibility. */
export const createRuntime = <State, Event>(
  reduceEvent: Reducer<State, Event | DeviceEvent>,
  initialState: State,
  { services, client }: RuntimeDependencies
): Runtime<State, Event> => {
  const { clock, screenReader } = services
  const store = createStore(() => initialState)
  const pendingEvents: (Event | DeviceEvent)[] = []
  let isReducing = false

  const processEvent = (event: Event | DeviceEvent): void => {
    const context = {
      time: clock.getTime(),
      monotonicTime: clock.getMonotonicTime(),
      isScreenReaderEnabled: screenReader.isEnabled(),
    }
    const { state, effects } = reduceEvent(store.getState(), { ...event, context })
    store.setState(state, true)
    effects.forEach(executeEffect)
  }

  /** An event that an effect or a subscriber sends waits for the remaining effects of the current one. */
  const sendEvent = (event: Event | DeviceEvent): void => {
    pendingEvents.push(event)
    if (isReducing) return
    isReducing = true
    try {
      for (let next = pendingEvents.shift(); next; next = pendingEvents.shift()) processEvent(next)
    } finally {
      isReducing = false
    }
  }

  const { executeEffect, processFrame } = createEffectExecutor(services, client, sendEvent)
  return { store, sendEvent, processFrame }
}
