import type { Services } from '@/mobile/services/services'

import { startAutoFinishTimer } from '../hands-free/auto-finish-timer'
import type { SourceServices } from '../hands-free/counting-source'
import { startSourceSupervisor } from '../hands-free/source-supervisor'
import type { WorkoutController } from './workout-controller'

const DEADLINE_POLL_INTERVAL_MS = 100

type RunServices = SourceServices & Pick<Services, 'soundPlayer' | 'speaker' | 'wakeLock'>

/** Starts the timers, the audio and the hands-free source of a workout. Returns a function that releases them. */
export const startWorkoutRuntime = (controller: WorkoutController, services: RunServices): (() => void) => {
  const releaseAudio = services.soundPlayer.prepareAudio()
  services.speaker.prepareEngine()
  controller.setForeground(true)
  const deadlineTimer = setInterval(controller.checkDeadlines, DEADLINE_POLL_INTERVAL_MS)
  const cleanups = [
    () => clearInterval(deadlineTimer),
    releaseAudio,
    services.wakeLock.acquireLock(),
    startAutoFinishTimer(controller),
    startSourceSupervisor(controller, services),
  ]
  return () => cleanups.forEach(cleanUp => cleanUp())
}
