import { describe, expect, it, vi } from 'vitest'

import { createFaultInjector, FAULT_MODES, SLOW_DELAY_MS, type FaultMode } from '@/dev/fault-injector'

/** The state of an unprotected and a protected call, just before and at `SLOW_DELAY_MS`. */
const EXPECTED_STATES: Record<FaultMode, string[]> = {
  none: ['resolved resolved', 'resolved resolved'],
  denied: ['resolved rejected', 'resolved rejected'],
  failing: ['rejected rejected', 'rejected rejected'],
  slow: ['pending pending', 'resolved resolved'],
  hanging: ['pending pending', 'pending pending'],
}

describe('createFaultInjector', () => {
  it.each(FAULT_MODES)('settles calls as the mode %s specifies', async mode => {
    vi.useFakeTimers()
    const { controls, runCall, runProtectedCall } = createFaultInjector('Service')
    controls.setFaultMode(mode)
    const states = ['pending', 'pending']
    for (const [index, call] of [runCall, runProtectedCall].entries()) {
      call(() => (states[index] = 'resolved')).catch(() => (states[index] = 'rejected'))
    }
    await vi.advanceTimersByTimeAsync(SLOW_DELAY_MS - 1)
    const statesBeforeDelay = states.join(' ')
    await vi.advanceTimersByTimeAsync(1)
    expect([statesBeforeDelay, states.join(' ')]).toEqual(EXPECTED_STATES[mode])
  })
})
