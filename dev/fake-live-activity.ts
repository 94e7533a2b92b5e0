import type { LiveActivityState } from '@/mobile/domain/widget/live-activity-state'
import type { LiveActivity } from '@/mobile/services/live-activity/live-activity'

import { createFaultInjector, type FaultControls } from './fault-injector'

export type FakeLiveActivity = LiveActivity &
  FaultControls & {
    getActivity: () => LiveActivityState | null
    /** The number of successful `showActivity` calls. */
    getUpdateCount: () => number
  }

export const createFakeLiveActivity = (): FakeLiveActivity => {
  const { controls, runCall } = createFaultInjector('LiveActivity')
  let activity: LiveActivityState | null = null
  let updateCount = 0

  return {
    ...controls,
    showActivity: state =>
      runCall(() => {
        if (controls.getFaultMode() === 'denied') return
        activity = state
        updateCount += 1
      }),
    endActivity: () =>
      runCall(() => {
        activity = null
      }),
    getActivity: () => activity,
    getUpdateCount: () => updateCount,
  }
}
