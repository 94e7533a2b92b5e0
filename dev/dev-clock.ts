import type { Clock } from '@/mobile/services/clock/clock'
import { systemClock } from '@/mobile/services/clock/native/system-clock'

import { createBrowserCell } from './storage-cell'

export type DevClock = Clock & {
  /** Adds `durationMs` to both clocks. A negative value changes only the wall clock. */
  advanceTime: (durationMs: number) => void
  setTime: (time: number) => void
}

/** The system clock plus an offset that survives a reload. */
export const createDevClock = (): DevClock => {
  const offsetCell = createBrowserCell('clockOffsetMs', 0)
  let monotonicOffsetMs = 0
  return {
    getTime: () => systemClock.getTime() + offsetCell.getValue(),
    getMonotonicTime: () => systemClock.getMonotonicTime() + monotonicOffsetMs,
    advanceTime: durationMs => {
      offsetCell.setValue(offsetCell.getValue() + durationMs)
      monotonicOffsetMs += Math.max(0, durationMs)
    },
    setTime: time => offsetCell.setValue(time - systemClock.getTime()),
  }
}
