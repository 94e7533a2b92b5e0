import type { ApiRuntime } from '../unit-of-work'
import { createChannelSync } from './channels.effect'
import { createEffectRunner, type EffectRunner } from './effect-runner'
import { createHealthSync } from './health.effect'
import { syncLiveActivity } from './live-activity.effect'
import { createReminderSync } from './reminders.effect'
import { syncRestAlert } from './rest-alert.effect'
import { syncWidgets } from './widgets.effect'

const EFFECT_TIMEOUT_MS = 10_000
const ACTIVITY_UPDATE_DELAY_MS = 2000

export type DeviceEffects = {
  /** Brings every device integration in line with the database. Returns at once. */
  reconcileAll: () => void
  /** Coalesces a burst of reps into one update of the live activity. */
  scheduleActivityUpdate: () => void
  /** Permits one write of `sessionId` even while health sync is off. */
  permitHealthWrite: (sessionId: string) => void
  waitUntilIdle: () => Promise<void>
}

/** Each effect has its own queue, so one that fails or hangs delays neither the others nor a commit. */
export const createDeviceEffects = (runtime: ApiRuntime): DeviceEffects => {
  const createRunner = (operation: string, effect: () => Promise<void>, timeoutMs = EFFECT_TIMEOUT_MS): EffectRunner =>
    createEffectRunner(effect, timeoutMs, error => runtime.services.crashReporter.reportError(error, operation))

  const liveActivity = createRunner('effect.liveActivity', () => syncLiveActivity(runtime))
  const healthEffect = createHealthSync(runtime, () => health.requestRun())
  // The health queue can be long, so the timeout applies to each `healthStore` call instead of the run.
  const health: EffectRunner = createRunner('effect.health', healthEffect.drainQueues, Infinity)
  const runners = [
    createRunner('effect.restAlert', () => syncRestAlert(runtime)),
    liveActivity,
    health,
    createRunner('effect.widgets', () => syncWidgets(runtime)),
    createRunner('effect.reminders', createReminderSync(runtime)),
    createRunner('effect.channels', createChannelSync(runtime)),
  ]
  let activityTimer: ReturnType<typeof setTimeout> | undefined

  const cancelActivityTimer = (): void => {
    clearTimeout(activityTimer)
    activityTimer = undefined
  }

  return {
    reconcileAll: () => {
      cancelActivityTimer()
      for (const runner of runners) runner.requestRun()
    },
    scheduleActivityUpdate: () => {
      activityTimer ??= setTimeout(() => {
        cancelActivityTimer()
        liveActivity.requestRun()
      }, ACTIVITY_UPDATE_DELAY_MS)
    },
    permitHealthWrite: healthEffect.permitWrite,
    waitUntilIdle: async () => {
      await Promise.all(runners.map(runner => runner.waitUntilIdle()))
    },
  }
}
