import { match } from 'ts-pattern'

import { getCurrentSet, getTotalReps, type Session } from '@/mobile/domain/session/session'
import type { SessionEvent } from '@/mobile/domain/session/session.events'
import type { Settings } from '@/mobile/domain/settings/settings'
import type { Services } from '@/mobile/services/services'
import type { SoundCue } from '@/mobile/services/sound-player/sound-player'
import { formatCount } from '@/mobile/text/locale-format'
import { describeCurrentSet } from '@/mobile/text/session-text'

import { runAfterFrame } from './run-after-frame'
import { selectTargetReps, type WorkoutStore } from './workout-store'

const REST_NOTICE_SECONDS = 10
const REST_COUNTDOWN_SECONDS = 3
/** A screen reader does not report the end of an announcement. */
const SCREEN_READER_MS_PER_CHARACTER = 80

export type FeedbackServices = Pick<Services, 'haptics' | 'screenReader' | 'soundPlayer' | 'speaker'>

export type WorkoutFeedback = {
  playCue: (cue: SoundCue) => void
  /** While the microphone listens, `text` must hold neither a number nor "next". */
  speakText: (text: string) => Promise<void>
  /** Speaks `text`, by default the current set and its target, and holds the microphone back until it ends. */
  announceSet: (text?: string) => void
  announceRestSecond: (secondsLeft: number) => void
  handleEvent: (event: SessionEvent, previous: Session) => void
}

const describeResult = (session: Session): string => {
  const reps = formatCount(getTotalReps(session), 'rep')
  if (session.type === 'test') return `Test finished. ${reps}.`
  return `Workout finished. ${reps}. ${session.passed ? 'Day passed.' : 'Not passed this time.'}`
}

/** Everything that the trainee hears and feels during a session. */
export const createWorkoutFeedback = (
  store: WorkoutStore,
  { haptics, screenReader, soundPlayer, speaker }: FeedbackServices,
  { soundEnabled, voiceEnabled }: Settings
): WorkoutFeedback => {
  let announcementCount = 0

  const playCue = (cue: SoundCue): void => {
    haptics.playHaptic(cue)
    if (soundEnabled) soundPlayer.playSound(cue)
  }

  const speakText = async (text: string): Promise<void> => {
    if (screenReader.isEnabled()) {
      screenReader.announceText(text)
      await new Promise(resolve => setTimeout(resolve, text.length * SCREEN_READER_MS_PER_CHARACTER))
    } else if (voiceEnabled) {
      await speaker.speakText(text)
    }
  }

  const announceSet = (text = `${describeCurrentSet(store.getState().session)}.`): void => {
    const announcementNumber = ++announcementCount
    store.setState({ isAnnouncing: true })
    void speakText(text).then(() => {
      if (announcementNumber === announcementCount) store.setState({ isAnnouncing: false })
    })
  }

  const announceCount = (repCount: number, previous: Session): void => {
    const previousCount = getCurrentSet(previous).actualReps
    const cueReps = selectTargetReps(store.getState())
    const isSpoken = voiceEnabled && !screenReader.isEnabled() && store.getState().countMode !== 'voice'
    if (previousCount < cueReps && repCount >= cueReps) playCue('targetReached')
    else if (isSpoken || repCount < previousCount) haptics.playHaptic('rep')
    else playCue('rep')
    if (!isSpoken) return
    const countedState = store.getState()
    // Starting an utterance is the slowest part of a rep. Whatever happens within that frame supersedes the number.
    runAfterFrame(() => {
      const { session, countMode } = store.getState()
      if (session === countedState.session && countMode === countedState.countMode)
        void speaker.speakText(String(repCount))
    })
  }

  return {
    playCue,
    speakText,
    announceSet,
    announceRestSecond: secondsLeft => {
      if (secondsLeft === REST_NOTICE_SECONDS) {
        void speakText(`${secondsLeft} seconds. ${describeCurrentSet(store.getState().session)}.`)
      } else if (secondsLeft <= REST_COUNTDOWN_SECONDS && !screenReader.isEnabled()) {
        void speakText(String(secondsLeft))
      }
    },
    handleEvent: (event, previous) =>
      void match(event)
        .with({ type: 'CountRecorded' }, ({ reps }) => announceCount(reps, previous))
        .with({ type: 'SetFinished' }, () =>
          speakText(`${formatCount(getCurrentSet(previous).actualReps, 'rep')}. Rest.`)
        )
        .with({ type: 'SessionCompleted' }, () => speakText(describeResult(store.getState().session)))
        .with({ type: 'SessionAbandoned' }, { type: 'SessionExpired' }, () => speaker.stopSpeaking())
        .otherwise(() => undefined),
  }
}
