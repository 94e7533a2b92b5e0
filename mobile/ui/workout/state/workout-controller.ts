import { millisecondsInSecond } from 'date-fns/constants'

import type { ApiClient } from '@/mobile/api/open-api'
import { clampRepCount, type CountMode } from '@/mobile/domain/counting/rep-counter'
import { createTapCounter } from '@/mobile/domain/counting/tap-counter'
import { getRemainingRestMs, isSetRunning, type Session } from '@/mobile/domain/session/session'
import {
  executeSessionCommand,
  MAX_EXTENDED_REST_SECONDS,
  REST_EXTENSION_SECONDS,
  type SessionCommand,
} from '@/mobile/domain/session/session.commands'
import type { Settings } from '@/mobile/domain/settings/settings'
import type { CountingFailure } from '@/mobile/services/counting-failure'
import type { Services } from '@/mobile/services/services'

import { createCommandOutbox } from './command-outbox'
import { createWorkoutFeedback, type FeedbackServices, type WorkoutFeedback } from './workout-feedback'
import {
  createWorkoutStore,
  getExitReason,
  selectIsSetRunning,
  selectRepCount,
  type WorkoutStore,
} from './workout-store'

type WorkoutDependencies = {
  session: Session
  settings: Settings
  services: FeedbackServices & Pick<Services, 'clock'>
  client: ApiClient
}

export type WorkoutController = {
  store: WorkoutStore
  feedback: WorkoutFeedback
  recordTap: () => void
  recordCount: (repCount: number) => void
  undoRep: () => void
  finishSet: () => void
  reopenSet: () => void
  correctSet: (setIndex: number, reps: number) => void
  extendRest: () => void
  skipRest: () => void
  quitSession: () => void
  /** Derives the rest countdown from its deadline. Call it several times a second. */
  checkDeadlines: () => void
  setForeground: (isInForeground: boolean) => void
  setCountMode: (countMode: CountMode) => void
  /** Falls back to tap and keeps the count. */
  reportCountingFailure: (failure: CountingFailure) => void
  retrySave: () => void
  discardWrites: () => void
}

/** Runs each command on the local session first, so that the screen and the cues never wait for the database. */
export const createWorkoutController = (dependencies: WorkoutDependencies): WorkoutController => {
  const { settings, services, client } = dependencies
  const store = createWorkoutStore(dependencies.session)
  const feedback = createWorkoutFeedback(store, services, settings)
  const tapCounter = createTapCounter(0)
  const getSession = (): Session => store.getState().session
  const outbox = createCommandOutbox({
    onError: saveError => {
      if (store.getState().saveError === null) feedback.playCue('warning')
      store.setState({ saveError })
    },
    onDrained: () => store.setState({ saveError: null, exitReason: getExitReason(getSession()) }),
  })

  const sendCommand = (command: SessionCommand, occurredAt: number): Promise<unknown> => {
    const target = { sessionId: dependencies.session.id, occurredAt }
    return command.type === 'recordCount'
      ? client.workout.recordCount.mutate({ ...target, ...command })
      : client.workout.sendCommand.mutate({ ...target, command })
  }

  const dispatchCommand = (command: SessionCommand): void => {
    const now = services.clock.getTime()
    const { session: previous, restSecondsLeft: previousSecondsLeft } = store.getState()
    const { session, events } = executeSessionCommand(previous, command, now)
    const restSecondsLeft = session.rest && Math.ceil(getRemainingRestMs(session.rest, now) / millisecondsInSecond)
    if (events.length === 0 && restSecondsLeft === previousSecondsLeft) return

    const isSetStarting = isSetRunning(session) && (previous.rest !== null || command.type === 'resume')
    if (events.length > 0) outbox.enqueueWrite(() => sendCommand(command, now))
    store.setState({ session, restSecondsLeft, ...(isSetStarting && { isAnnouncing: true, isTouchUnlocked: false }) })

    for (const event of events) feedback.handleEvent(event, previous)
    if (command.type !== 'checkDeadlines') {
      if (isSetStarting) feedback.announceSet()
    } else if (isSetStarting) {
      // A rest that ends in the background has its notification, and ends here through `resume` instead.
      feedback.playCue('restEnded')
      feedback.announceSet('Go!')
    } else if (restSecondsLeft !== null) {
      feedback.announceRestSecond(restSecondsLeft)
    }
  }

  const recordCount = (reps: number): void => {
    const state = store.getState()
    if (reps === selectRepCount(state)) return
    dispatchCommand({ type: 'recordCount', setIndex: state.session.currentSetIndex, reps, countMode: state.countMode })
  }

  const processTap = (): number => {
    tapCounter.setRepCount(selectRepCount(store.getState()))
    return tapCounter.processInput(services.clock.getMonotonicTime())
  }

  return {
    store,
    feedback,
    recordCount,
    recordTap: () => recordCount(processTap()),
    undoRep: () => recordCount(clampRepCount(selectRepCount(store.getState()) - 1)),
    finishSet: () =>
      dispatchCommand({ type: 'finishSet', setIndex: getSession().currentSetIndex, restSeconds: settings.restSeconds }),
    reopenSet: () => {
      if (!getSession().rest) return
      // Starts the tap debounce, because the second half of a double press lands on the counter.
      processTap()
      dispatchCommand({ type: 'reopenSet', setIndex: getSession().currentSetIndex - 1 })
    },
    correctSet: (setIndex, reps) => dispatchCommand({ type: 'correctSet', setIndex, reps }),
    extendRest: () => {
      const { rest, currentSetIndex } = getSession()
      if (!rest) return
      const extendedSeconds = Math.round((rest.endsAt - rest.startedAt) / millisecondsInSecond) + REST_EXTENSION_SECONDS
      const restSeconds = Math.min(extendedSeconds, MAX_EXTENDED_REST_SECONDS)
      dispatchCommand({ type: 'extendRest', setIndex: currentSetIndex, restSeconds })
    },
    skipRest: () => dispatchCommand({ type: 'skipRest', setIndex: getSession().currentSetIndex }),
    quitSession: () => dispatchCommand({ type: 'quit' }),
    checkDeadlines: () => {
      if (store.getState().isInForeground) dispatchCommand({ type: 'checkDeadlines' })
    },
    setForeground: isInForeground => {
      // Timers stop in the background, so pending writes go out at once.
      if (isInForeground) dispatchCommand({ type: 'resume' })
      else void outbox.flushWrites()
      store.setState({ isInForeground })
    },
    setCountMode: countMode => {
      // Interrupts a number that is still being spoken, before the microphone opens.
      if (countMode === 'voice' && selectIsSetRunning(store.getState())) feedback.announceSet('Count out loud.')
      store.setState({ countMode, countingFailure: null, isTouchUnlocked: false })
    },
    reportCountingFailure: countingFailure => {
      store.setState({ countMode: 'tap', countingFailure })
      feedback.playCue('warning')
      void feedback.speakText('Hands-free counting stopped. Tap the screen for each rep.')
    },
    retrySave: () => void outbox.flushWrites(),
    discardWrites: () => {
      outbox.discardWrites()
      store.setState({ saveError: null, exitReason: 'discarded' })
    },
  }
}
