import { t } from '@lingui/core/macro'

import type { CameraHint } from '@/mobile/domain/counting/camera/camera-hint'
import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'

import type { SourceStatus } from '../runtime/messages'

const TRACKING_TIMEOUT_MS = 10_000
/** Longer than the motion counter reports a single rejected movement, such as lying down. */
const REJECTED_MOVEMENT_TIMEOUT_MS = 8000

/** Why a running source does not count. The trainee can correct each cause. */
export type CountingProblem = CameraHint | 'notListening' | 'phoneNotStill' | 'movementRejected'

const TRACKING_PROBLEMS: Record<HandsFreeMode, CountingProblem> = {
  voice: 'notListening',
  camera: 'noBody',
  motion: 'phoneNotStill',
}

/** Shown and spoken. `advice` is the one thing to change. */
export const getProblemText = (problem: CountingProblem): { title: string; advice: string } =>
  ({
    noBody: { title: t`The camera can’t see you`, advice: t`Lie down in front of it, side-on.` },
    tooDark: { title: t`It’s too dark`, advice: t`Turn on a light.` },
    tooClose: { title: t`You don’t fit in the picture`, advice: t`Move the phone further away.` },
    tooFar: { title: t`You’re too far away`, advice: t`Move the phone closer.` },
    otherPerson: { title: t`The camera is following someone else`, advice: t`Keep other people out of the picture.` },
    lowFrameRate: { title: t`The camera can’t keep up`, advice: t`Go a little slower.` },
    endOnView: { title: t`Those aren’t counting`, advice: t`Move the phone to your side.` },
    movementNotCounted: { title: t`Those aren’t counting`, advice: t`Lie all the way back, then sit up higher.` },
    notListening: { title: t`The microphone isn’t listening`, advice: t`Wait a moment before your next rep.` },
    phoneNotStill: { title: t`Counting hasn’t started`, advice: t`Lie still, with the phone flat on your chest.` },
    movementRejected: {
      title: t`Those aren’t counting`,
      advice: t`Press the phone to your chest and sit all the way up.`,
    },
  })[problem]

export const describeProblem = (problem: CountingProblem): string => {
  const { title, advice } = getProblemText(problem)
  return `${title}. ${advice}`
}

export type ProblemState = {
  /** The monotonic time at which the source stopped tracking, or started to reject movement. */
  sourceFaultStartTime: number | null
  problem: CountingProblem | null
}

export const INITIAL_PROBLEM_STATE: ProblemState = { sourceFaultStartTime: null, problem: null }

/** The camera debounces its own hints. Any other fault of the source becomes a problem after its timeout. */
export const detectProblem = (
  mode: HandsFreeMode,
  { source, ...previous }: ProblemState & { source: SourceStatus },
  now: number
): ProblemState => {
  if (source.isTracking && !source.isRejectingMovement) {
    return { sourceFaultStartTime: null, problem: source.cameraHint }
  }
  const sourceFaultStartTime = previous.sourceFaultStartTime ?? now
  const timeoutMs = source.isTracking ? REJECTED_MOVEMENT_TIMEOUT_MS : TRACKING_TIMEOUT_MS
  const fault = source.isTracking ? 'movementRejected' : TRACKING_PROBLEMS[mode]
  return {
    sourceFaultStartTime,
    problem: source.cameraHint ?? (now - sourceFaultStartTime >= timeoutMs ? fault : null),
  }
}
