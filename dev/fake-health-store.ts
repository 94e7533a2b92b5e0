import type { HealthStore, HealthWorkout } from '@/mobile/services/health-store/health-store'

import { createFaultInjector, type FaultControls } from './fault-injector'

export type FakeHealthStore = HealthStore & FaultControls & { getSamples: () => HealthWorkout[] }

export const createFakeHealthStore = (): FakeHealthStore => {
  const { controls, runCall, runProtectedCall } = createFaultInjector('HealthStore')
  const samplesBySessionId = new Map<string, HealthWorkout>()

  return {
    ...controls,
    displayName: 'Health',
    requestAccess: () => runCall(() => (controls.getFaultMode() === 'denied' ? 'denied' : 'granted')),
    openSettings: () => runCall(() => {}),
    writeWorkout: workout =>
      runProtectedCall(() => {
        const storedVersion = samplesBySessionId.get(workout.sessionId)?.version ?? 0
        if (workout.version > storedVersion) samplesBySessionId.set(workout.sessionId, workout)
        return `sample-${workout.sessionId}`
      }),
    removeWorkout: sessionId =>
      runProtectedCall(() => {
        samplesBySessionId.delete(sessionId)
      }),
    getSamples: () => [...samplesBySessionId.values()],
  }
}
