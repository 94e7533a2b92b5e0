import type { Settings } from '@/mobile/domain/settings/settings'
import type { FeedbackCue } from '@/mobile/services/feedback-cue'

import type { DeviceState } from '../runtime/devices'
import type { Effect, EventContext, SpeechKind, Transition, Utterance } from '../runtime/messages'

/** While it waits for a hands-free rep, the coach speaks at least this often. */
export const MAX_SILENCE_MS = 15_000
export const MAX_PROMPT_COUNT = 3

/** What the trainee hears and feels, before the settings mute any of it. */
export type Feedback = {
  /** A sound with its haptic. */
  cue?: FeedbackCue
  /** The `cue` that replaces `utterance` while `speechEnabled` is false. */
  fallbackCue?: FeedbackCue
  /** A haptic with no sound. */
  haptic?: FeedbackCue
  /** Null stops the current utterance. */
  utterance?: Utterance | null
  /** Starting a sound or an utterance is the slowest part of a tap, so they can follow its frame. */
  isDeferred?: boolean
}

/** An absent sentence is skipped. */
export type Sentence = string | false | null

export const saySentences = (kind: SpeechKind, ...sentences: Sentence[]): Feedback => ({
  utterance: { kind, text: sentences.filter(Boolean).join(' ') },
})

export const applyFeedback = <State extends DeviceState & { settings: Settings }>(
  state: State,
  feedback: Feedback,
  { isScreenReaderEnabled }: EventContext
): Transition<State> => {
  const { soundEnabled, speechEnabled } = state.settings
  const cue = feedback.cue ?? (speechEnabled ? undefined : feedback.fallbackCue)
  const { haptic = cue, utterance, isDeferred = false } = feedback
  const effects: Effect[] = []
  if (haptic) effects.push({ type: 'playHaptic', cue: haptic })
  if (cue && soundEnabled) effects.push({ type: 'playSound', cue, isDeferred })
  if (utterance === undefined || !(speechEnabled || isScreenReaderEnabled)) return { state, effects }
  effects.push(utterance ? { type: 'speakUtterance', utterance, isDeferred } : { type: 'stopSpeech' })
  return { state: { ...state, speechKind: utterance && utterance.kind }, effects }
}
