import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { useApiClient } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import type { DeviceEvent, Reducer } from '@/mobile/workout/runtime/messages'
import { createRuntime, type Runtime } from '@/mobile/workout/runtime/runtime'

/** One runtime for the life of the calling component. */
export const useRuntime = <State, Event>(
  reduceEvent: Reducer<State, Event | DeviceEvent>,
  createState: () => State
): Runtime<State, Event> => {
  const services = useServices()
  const client = useApiClient()
  const [runtime] = useState(() => createRuntime<State, Event>(reduceEvent, createState(), { services, client }))
  return runtime
}

/** Reports the visibility of the calling component, from its mounting to its unmounting. */
export const useVisibilityEvents = (sendEvent: (event: DeviceEvent) => void): void =>
  useEffect(() => {
    sendEvent({ type: 'VisibilityChanged', visibility: 'foreground' })
    const subscription = AppState.addEventListener('change', appState =>
      // iOS is "inactive" under the control center or a permission dialog, where it still shows no notification.
      sendEvent({ type: 'VisibilityChanged', visibility: appState === 'background' ? 'background' : 'foreground' })
    )
    return () => {
      subscription.remove()
      sendEvent({ type: 'VisibilityChanged', visibility: 'closed' })
    }
  }, [sendEvent])
