import { plural, t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import { getElementAt } from '@/mobile/domain/arrays'
import type { CountMode } from '@/mobile/domain/counting/rep-counter'
import { getCurrentSet, hasReachedTarget, isOnLastSet } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { REST_EXTENSION_SECONDS } from '@/mobile/domain/session/session.commands'
import { describeCurrentSet } from '@/mobile/text/session-text'
import { getActiveCommandWords } from '@/mobile/text/voice-text'

import { selectCountMode, selectRepCount, selectRepsToBeat, type WorkoutState } from '../workout-state'
import { describeProblem } from './counting-problems'
import { saySentences, type Feedback, type Sentence } from './feedback'
import { decideRepFeedback } from './rep-feedback'
import { listResultSentences } from './result-sentences'

const REST_NOTICE_SECONDS = 10
export const REST_COUNTDOWN_SECONDS = 3

/** An event that can cause feedback. */
export type CoachEvent =
  | { type: 'CountChanged'; previousCount: number }
  /** The screen was opened, or has returned from the background or a pause, during a set. */
  | { type: 'SetResumed' }
  /** A rest was skipped, or a set reopened. */
  | { type: 'SetStarted' }
  | { type: 'SetFinished' }
  | { type: 'RestTicked'; secondsLeft: number }
  | { type: 'RestElapsed' }
  | { type: 'RestExtendedByVoice' }
  | { type: 'UndoneByVoice' }
  | { type: 'CountModeChanged' }
  | { type: 'SourceReady' }
  | { type: 'NumbersRejected' }
  /** A problem has arisen, or nothing has been counted or said for a while. */
  | { type: 'PromptDue' }
  | { type: 'FinishImminent' }
  | { type: 'EmptyFinishRequested' }
  | { type: 'Paused' }
  | { type: 'Unlocked' }
  | { type: 'CountingFailed' }
  | { type: 'SaveFailed' }
  | { type: 'SessionCompleted' }
  | { type: 'SessionAbandoned'; isEmptyFinish: boolean }

/** `ending` explains how a set with no target is ended. */
const getModeSentences = (): Record<CountMode, Record<'ending' | 'placement' | 'ready', Sentence>> => {
  const { done } = getActiveCommandWords()
  const stopSentence = t`To finish, just stop and wait.`
  return {
    tap: { ending: null, placement: null, ready: null },
    voice: { ending: t`Say “${done}” to finish.`, placement: t`Count out loud.`, ready: t`Listening again.` },
    camera: { ending: stopSentence, placement: t`Lie down side-on to the camera.`, ready: t`You’re in view.` },
    motion: { ending: stopSentence, placement: t`Phone on your chest, then lie still.`, ready: t`Ready.` },
  }
}

const isCountingByVoice = (state: WorkoutState): boolean => selectCountMode(state) === 'voice'

const describeCount = (state: WorkoutState): Sentence =>
  selectRepCount(state) > 0 && t`You’re at ${{ repCount: selectRepCount(state) }}.`

const listSetSentences = (state: WorkoutState): Sentence[] => {
  const repsToBeat = selectRepsToBeat(state)
  const isRecordUnbeaten = repsToBeat !== null && repsToBeat >= selectRepCount(state)
  return [
    `${describeCurrentSet(state.session)}.`,
    isRecordUnbeaten && t`Your best is ${repsToBeat}.`,
    describeCount(state),
  ]
}

const listModeSentences = (state: WorkoutState): Sentence[] => {
  const { ending, placement } = getModeSentences()[selectCountMode(state)]
  return [getKindRules(state.session).setFormat === 'open' && ending, placement]
}

const announceReadiness = (state: WorkoutState): Feedback => ({
  fallbackCue: 'restEnded',
  ...saySentences(
    'instruction',
    getModeSentences()[selectCountMode(state)].ready,
    // After a prompt about a problem, the trainee cannot know how many reps were counted.
    (state.promptCount > 0 && describeCount(state)) || t`Go!`
  ),
})

const listPromptSentences = (state: WorkoutState): Sentence[] => {
  if (state.problem) return [describeProblem(state.problem)]
  if (state.dialog) return [t`There’s a question on the screen.`]
  if (selectRepCount(state) > 0) return [describeCount(state), t`Keep going when you’re ready.`]
  return [isCountingByVoice(state) ? t`Count out loud when you’re ready.` : t`Start when you’re ready.`]
}

const listFinishWarningSentences = (state: WorkoutState): Sentence[] => {
  const { session } = state
  const { setFormat, isTest } = getKindRules(session)
  // A max set ends 4 s after its warning, which leaves no time for the count.
  if (setFormat === 'assigned' && isOnLastSet(session) && hasReachedTarget(getCurrentSet(session))) {
    return [t`Keep going, or the set ends.`]
  }
  if (isCountingByVoice(state)) {
    return [describeCount(state), t`Say “${{ done: getActiveCommandWords().done }}”, or keep going.`]
  }
  return [
    describeCount(state),
    isTest ? t`Keep going, or wait to end the test.` : t`Keep going, or wait to end the set.`,
  ]
}

const announceRest = (state: WorkoutState): Feedback => {
  const { sets, currentSetIndex } = state.session
  const repCount = getElementAt(sets, currentSetIndex - 1).actualReps
  const { skip, moreTime } = getActiveCommandWords()
  return saySentences(
    'announcement',
    plural(repCount, { one: '# rep. Rest.', other: '# reps. Rest.' }),
    isCountingByVoice(state) && currentSetIndex === 1 && t`Say “${skip}” or “${moreTime}” whenever you like.`
  )
}

const announceRestSecond = (state: WorkoutState, secondsLeft: number, isScreenReaderEnabled: boolean): Feedback => {
  if (secondsLeft === REST_NOTICE_SECONDS) {
    return saySentences(
      'instruction',
      plural(secondsLeft, { one: '# second.', other: '# seconds.' }),
      ...listSetSentences(state)
    )
  }
  return secondsLeft <= REST_COUNTDOWN_SECONDS && !isScreenReaderEnabled
    ? saySentences('count', String(secondsLeft))
    : {}
}

/** What the trainee hears and feels on `event`. `state` is the state after it. */
export const decideFeedback = (state: WorkoutState, event: CoachEvent, isScreenReaderEnabled: boolean): Feedback =>
  match(event)
    .returnType<Feedback>()
    .with({ type: 'CountChanged' }, ({ previousCount }) =>
      decideRepFeedback(state, previousCount, isScreenReaderEnabled)
    )
    .with({ type: 'SetResumed' }, () =>
      saySentences('announcement', ...listSetSentences(state), ...listModeSentences(state))
    )
    .with({ type: 'SetStarted' }, () => saySentences('announcement', ...listSetSentences(state)))
    .with({ type: 'SetFinished' }, () => announceRest(state))
    .with({ type: 'RestTicked' }, ({ secondsLeft }) => announceRestSecond(state, secondsLeft, isScreenReaderEnabled))
    .with({ type: 'RestElapsed' }, () => ({ cue: 'restEnded', ...saySentences('announcement', t`Go!`) }))
    .with({ type: 'RestExtendedByVoice' }, () =>
      saySentences(
        'instruction',
        plural({ seconds: REST_EXTENSION_SECONDS }, { one: '# more second.', other: '# more seconds.' })
      )
    )
    .with({ type: 'UndoneByVoice' }, () => ({
      haptic: 'rep',
      ...saySentences('instruction', t`Back to ${{ repCount: selectRepCount(state) }}.`),
    }))
    .with({ type: 'CountModeChanged' }, () =>
      selectCountMode(state) === 'tap'
        ? { utterance: null }
        : saySentences('announcement', describeCount(state), ...listModeSentences(state))
    )
    .with({ type: 'SourceReady' }, () => announceReadiness(state))
    .with({ type: 'NumbersRejected' }, () =>
      saySentences('instruction', describeCount(state) || t`Count from one in each set.`)
    )
    .with({ type: 'PromptDue' }, () => ({
      cue: state.problem ? 'warning' : undefined,
      fallbackCue: 'warning',
      ...saySentences(state.problem ? 'priority' : 'instruction', ...listPromptSentences(state)),
    }))
    .with({ type: 'FinishImminent' }, () => ({
      cue: 'warning',
      ...saySentences('instruction', ...listFinishWarningSentences(state)),
    }))
    .with({ type: 'EmptyFinishRequested' }, () =>
      isCountingByVoice(state)
        ? saySentences(
            'instruction',
            t`Say “${{ done: getActiveCommandWords().done }}” again to finish with no reps in this set.`
          )
        : {}
    )
    .with({ type: 'Paused' }, () => ({
      cue: 'warning',
      ...saySentences(
        'instruction',
        t`Pausing your workout.`,
        selectCountMode(state) === 'motion' ? t`Unlock the screen to carry on.` : t`Touch the screen to carry on.`
      ),
    }))
    .with({ type: 'Unlocked' }, () => ({ cue: 'unlock' }))
    .with({ type: 'CountingFailed' }, () => ({
      cue: 'warning',
      ...saySentences(
        'instruction',
        t`Hands-free counting stopped.`,
        describeCount(state),
        t`Tap the screen for each rep.`
      ),
    }))
    .with({ type: 'SaveFailed' }, () => ({ cue: 'warning' }))
    .with({ type: 'SessionCompleted' }, () => saySentences('instruction', ...listResultSentences(state)))
    .with({ type: 'SessionAbandoned' }, ({ isEmptyFinish }) =>
      isEmptyFinish ? saySentences('instruction', t`Workout ended.`) : { utterance: null }
    )
    .exhaustive()
