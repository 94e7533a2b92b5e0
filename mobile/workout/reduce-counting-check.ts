import { t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import type { CountMode, HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import type { Settings } from '@/mobile/domain/settings/settings'
import type { CountingFailure } from '@/mobile/services/counting-failure'

import { describeProblem, detectProblem, INITIAL_PROBLEM_STATE, type ProblemState } from './coach/counting-problems'
import { applyFeedback, MAX_PROMPT_COUNT, MAX_SILENCE_MS, saySentences, type Feedback } from './coach/feedback'
import {
  INITIAL_DEVICE_STATE,
  mergeChanges,
  reconcileDevices,
  TICK_INTERVAL_MS,
  type DeviceState,
} from './runtime/devices'
import type { DeviceEvent, Reducer, SourceStatus } from './runtime/messages'

export const CHECK_REPS = 3

/** Ordered from the least to the most dependent on the surroundings. */
const FALLBACK_MODES: HandsFreeMode[] = ['motion', 'voice', 'camera']

type ModeSentences = { placement: string; ready: string | null; idlePrompt: string }

const getModeSentences = (): Record<HandsFreeMode, ModeSentences> => ({
  voice: {
    placement: t`Put the phone near your head. Do three sit-ups, and count each of them out loud.`,
    ready: null,
    idlePrompt: t`Say each number clearly, close to the phone.`,
  },
  camera: {
    placement: t`Stand the phone on the floor, two metres to your side. Then lie down.`,
    ready: t`You’re in view. Do three sit-ups.`,
    idlePrompt: t`Lie all the way back, then sit all the way up.`,
  },
  motion: {
    placement: t`Lie down, hold the phone flat on your chest, and keep still.`,
    ready: t`Ready. Do three sit-ups.`,
    idlePrompt: t`Keep the phone on your chest, sit all the way up, and lie back.`,
  },
})

const getSuggestionSentences = (): Record<CountMode, string> => ({
  tap: t`Tap the screen for each rep instead.`,
  voice: t`Try counting out loud instead.`,
  camera: t`Try the camera instead.`,
  motion: t`Try the phone on your chest instead.`,
})

type CheckInput = { mode: HandsFreeMode; failedModes: readonly HandsFreeMode[]; settings: Settings }

export type CheckState = CheckInput &
  DeviceState &
  ProblemState & {
    repCount: number
    isReadinessPending: boolean
    /** Monotonic; null while the app speaks or is in the background. */
    silenceStartTime: number | null
    promptCount: number
    countingFailure: CountingFailure | null
    outcome: 'passed' | 'failed' | null
  }

export const createCheckState = (input: CheckInput): CheckState => ({
  ...input,
  ...INITIAL_DEVICE_STATE,
  ...INITIAL_PROBLEM_STATE,
  repCount: 0,
  isReadinessPending: true,
  silenceStartTime: null,
  promptCount: 0,
  countingFailure: null,
  outcome: null,
})

export const selectSuggestedMode = ({ mode, failedModes }: CheckInput): CountMode =>
  FALLBACK_MODES.find(candidate => candidate !== mode && !failedModes.includes(candidate)) ?? 'tap'

type Update = Feedback & { changes?: Partial<CheckState> }

const failCheck = (state: CheckState, countingFailure: CountingFailure | null): Update => {
  const changes = { outcome: 'failed', countingFailure } as const
  // The screen asks for consent, after which the check starts again.
  if (countingFailure === 'speechConsentRequired') return { changes }
  const suggestion = getSuggestionSentences()[selectSuggestedMode(state)]
  return { changes, cue: 'warning', ...saySentences('instruction', t`That didn’t work.`, suggestion) }
}

const applySourceReport = (state: CheckState, status: Partial<SourceStatus>): Update => {
  const source = mergeChanges(state.source, status)
  const repCount = Math.min(CHECK_REPS, source.repCount)
  const reported = { source, repCount, hasSourceReported: true }
  if (repCount <= state.repCount) return { changes: reported }
  const changes = { ...reported, isReadinessPending: false, silenceStartTime: null }
  if (repCount === CHECK_REPS) {
    return {
      changes: { ...changes, outcome: 'passed' },
      cue: 'targetReached',
      ...saySentences('instruction', t`That works.`),
    }
  }
  return state.mode === 'voice' || !state.settings.speechEnabled
    ? { changes, cue: 'rep' }
    : { changes, haptic: 'rep', ...saySentences('count', String(repCount)) }
}

const checkProgress = (state: CheckState, now: number): Update => {
  if (state.speechKind !== null) return { changes: { silenceStartTime: null } }
  const { ready, idlePrompt } = getModeSentences()[state.mode]
  const changes = { ...detectProblem(state.mode, state, now), silenceStartTime: state.silenceStartTime ?? now }
  const { problem } = changes
  if (ready && state.isReadinessPending && state.source.isTracking && !problem) {
    return {
      changes: { ...changes, isReadinessPending: false },
      fallbackCue: 'restEnded',
      ...saySentences('instruction', ready),
    }
  }
  const hasSilenceTimedOut = now - changes.silenceStartTime >= MAX_SILENCE_MS
  if (state.promptCount === MAX_PROMPT_COUNT) return hasSilenceTimedOut ? failCheck(state, null) : { changes }
  const isNewProblem = problem !== null && problem !== state.problem
  if (!hasSilenceTimedOut && !isNewProblem) return { changes }
  const isReadinessPending = state.repCount === 0 && problem !== null
  return {
    changes: { ...changes, promptCount: state.promptCount + 1, silenceStartTime: null, isReadinessPending },
    fallbackCue: 'warning',
    ...saySentences('instruction', problem ? describeProblem(problem) : idlePrompt),
  }
}

const decideUpdate = (state: CheckState, event: DeviceEvent, now: number): Update =>
  match(event)
    .returnType<Update>()
    .with({ type: 'VisibilityChanged' }, ({ visibility }) => {
      if (visibility === state.visibility) return {}
      const changes = { visibility, silenceStartTime: null, sourceFaultStartTime: null }
      if (visibility === 'closed') return { changes, utterance: null }
      const isStarting = visibility === 'foreground' && !state.outcome
      return isStarting
        ? { changes, ...saySentences('announcement', getModeSentences()[state.mode].placement) }
        : { changes }
    })
    .with({ type: 'Ticked' }, () => checkProgress(state, now))
    .with({ type: 'SpeechEnded' }, () => ({ changes: { speechKind: null } }))
    .with({ type: 'SourceReported' }, ({ status }) => (state.outcome ? {} : applySourceReport(state, status)))
    .with({ type: 'SourceFailed' }, ({ failure }) => (state.outcome ? {} : failCheck(state, failure)))
    .with({ type: 'CommandRecognized' }, { type: 'WriteFailed' }, { type: 'WritesDrained' }, () => ({}))
    .exhaustive()

/** Three practice reps in one hands-free mode. It has no session, so nothing can be stored. */
export const reduceCountingCheck: Reducer<CheckState, DeviceEvent> = (state, event) => {
  const { changes = {}, ...feedback } = decideUpdate(state, event, event.context.monotonicTime)
  const spoken = applyFeedback(mergeChanges(state, changes), feedback, event.context)
  const { mode, repCount, outcome } = spoken.state
  const reconciled = reconcileDevices(spoken.state, {
    source: outcome ? null : { mode, key: mode, repCount },
    tickIntervalMs: outcome ? null : TICK_INTERVAL_MS,
    isScreenAwake: !outcome,
  })
  return { state: reconciled.state, effects: [...reconciled.effects, ...spoken.effects] }
}
