import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeSpeechRecognizer } from '@/dev/fakeSpeechRecognizer'
import type { TranscriptEvent } from '@/mobile/domain/counting/counter-inputs'
import { expoSpeechRecognizer } from '@/mobile/services/speech-recognizer/native/expo-speech-recognizer'

const { emitter, library, platform } = await vi.hoisted(async () => {
  const { EventEmitter } = await import('node:events')
  const emitter = new EventEmitter()
  const library = {
    addListener: (eventName: string, listener: () => void) => {
      emitter.on(eventName, listener)
      return { remove: () => emitter.off(eventName, listener) }
    },
    start: vi.fn<(options: object) => void>(() => void setTimeout(() => emitter.emit('start'))),
    abort: vi.fn(() => {
      emitter.emit('error', { error: 'aborted' })
      setTimeout(() => emitter.emit('end'), 10)
    }),
    isRecognitionAvailable: vi.fn(() => true),
    supportsOnDeviceRecognition: vi.fn(() => false),
    getPermissionsAsync: vi.fn(async () => ({ granted: false })),
    requestPermissionsAsync: vi.fn(async () => ({ granted: true })),
    getAudioSessionCategoryAndOptionsIOS: () => ({ category: 'playback' }),
    setCategoryIOS: vi.fn(),
  }
  return { emitter, library, platform: { OS: 'ios' } }
})
vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: library }))
vi.mock('react-native', () => ({ Platform: platform }))

const releaseFunctions: (() => void)[] = []

const advanceTime = (durationMs = 50) => vi.advanceTimersByTimeAsync(durationMs)

const startSession = (recognizer = expoSpeechRecognizer) => {
  const events: TranscriptEvent[] = []
  const listener = {
    onTranscript: (event: TranscriptEvent) => events.push(event),
    onListeningChange: vi.fn(),
    onFailure: vi.fn(),
  }
  const release = recognizer.startListening(listener)
  releaseFunctions.push(release)
  return { ...listener, events, release }
}

const startListeningSession = async (recognizer = expoSpeechRecognizer) => {
  const session = startSession(recognizer)
  await advanceTime()
  return session
}

const emitTranscript = (transcript: string, isFinal = true) =>
  emitter.emit('result', { isFinal, results: [{ transcript }] })

const endTaskWithError = (error: string) => {
  emitter.emit('error', { error })
  emitter.emit('end')
}

const failEveryTask = (error: string) =>
  library.start.mockImplementation(() => void setTimeout(() => endTaskWithError(error)))

const createAdapterHarness = () => ({
  ...expoSpeechRecognizer,
  emitTranscript,
  isActive: () => emitter.eventNames().length > 0,
  setFailure: () => {
    library.requestPermissionsAsync.mockResolvedValue({ granted: false })
    if (emitter.listenerCount('error') > 0) endTaskWithError('not-allowed')
  },
})

beforeEach(() => {
  vi.useFakeTimers()
  vi.resetAllMocks()
  platform.OS = 'ios'
})

afterEach(async () => {
  for (const release of releaseFunctions.splice(0)) release()
  await vi.runAllTimersAsync()
  vi.useRealTimers()
})

describe.each([
  ['expoSpeechRecognizer', createAdapterHarness],
  ['fakeSpeechRecognizer', createFakeSpeechRecognizer],
])('SpeechRecognizer contract: %s', (_, createRecognizer) => {
  it('reports listening after startListening has returned', async () => {
    const recognizer = createRecognizer()
    const { onListeningChange } = startSession(recognizer)
    expect(onListeningChange).not.toHaveBeenCalled()
    await advanceTime()
    expect(onListeningChange.mock.calls).toEqual([[true]])
    expect(recognizer.isActive()).toBe(true)
  })

  it('increases utteranceIndex after a final result and across sessions, but not for a revision', async () => {
    const recognizer = createRecognizer()
    const firstSession = await startListeningSession(recognizer)
    recognizer.emitTranscript('won', false)
    recognizer.emitTranscript('one')
    recognizer.emitTranscript('two', false)
    firstSession.release()
    const secondSession = await startListeningSession(recognizer)
    recognizer.emitTranscript('three')
    const [partial, final, unfinished, resumed] = [...firstSession.events, ...secondSession.events]
    expect(final).toMatchObject({ utteranceIndex: partial.utteranceIndex, transcript: 'one', isFinal: true })
    expect(unfinished.utteranceIndex).toBeGreaterThan(final.utteranceIndex)
    expect(resumed.utteranceIndex).toBeGreaterThan(unfinished.utteranceIndex)
    expect(resumed.timestampMs).toBeGreaterThan(unfinished.timestampMs)
  })

  it.each([true, false])('reports nothing after release (started: %s)', async hasStarted => {
    const recognizer = createRecognizer()
    const session = hasStarted ? await startListeningSession(recognizer) : startSession(recognizer)
    session.onListeningChange.mockClear()
    session.release()
    recognizer.emitTranscript('one')
    await vi.runAllTimersAsync()
    expect([session.events, session.onListeningChange.mock.calls, session.onFailure.mock.calls]).toEqual([[], [], []])
    expect(recognizer.isActive()).toBe(false)
  })

  it('keeps a session when an earlier one is released again', async () => {
    const recognizer = createRecognizer()
    const firstSession = await startListeningSession(recognizer)
    firstSession.release()
    const secondSession = await startListeningSession(recognizer)
    firstSession.release()
    recognizer.emitTranscript('one')
    expect(secondSession.events).toHaveLength(1)
  })

  it('fails the running session and later ones when the permission is revoked', async () => {
    const recognizer = createRecognizer()
    const runningSession = await startListeningSession(recognizer)
    recognizer.setFailure('microphoneDenied')
    await advanceTime()
    const laterSession = await startListeningSession(recognizer)
    expect(runningSession.onFailure.mock.calls).toEqual([['microphoneDenied']])
    expect(laterSession.onFailure.mock.calls).toEqual([['microphoneDenied']])
    expect(recognizer.isActive()).toBe(false)
  })
})

describe('expoSpeechRecognizer errors', () => {
  it.each([
    ['not-allowed', 'microphoneDenied', 1],
    ['service-not-allowed', 'recognizerUnavailable', 1],
    ['language-not-supported', 'languageUnavailable', 1],
    ['interrupted', 'microphoneInterrupted', 6],
    ['audio-capture', 'microphoneInterrupted', 6],
    ['busy', 'recognizerFailed', 6],
    ['client', 'recognizerFailed', 6],
    ['network', 'recognizerFailed', 6],
    ['too-many-requests', 'recognizerFailed', 6],
    ['unknown', 'recognizerFailed', 6],
    ['bad-grammar', 'recognizerFailed', 6],
    ['no-speech', 'recognizerFailed', 6],
  ])('reports tasks that end at once with %s as %s after %i attempts', async (error, failure, attemptCount) => {
    failEveryTask(error)
    const { onFailure } = startSession()
    await vi.runAllTimersAsync()
    expect(onFailure.mock.calls).toEqual([[failure]])
    expect(library.start).toHaveBeenCalledTimes(attemptCount)
    expect(emitter.eventNames()).toEqual([])
  })

  it.each(['no-speech', 'speech-timeout', 'aborted'])('restarts without limit or downtime after %s', async error => {
    const { onFailure, onListeningChange } = await startListeningSession()
    for (let index = 0; index < 20; index++) {
      await advanceTime(5000)
      endTaskWithError(error)
    }
    await advanceTime()
    expect(library.start).toHaveBeenCalledTimes(21)
    expect(onListeningChange.mock.calls).toEqual([[true]])
    expect(onFailure).not.toHaveBeenCalled()
  })

  it('doubles the retry delay, reports the downtime, and resets the delay after a result', async () => {
    const { onListeningChange } = await startListeningSession()
    for (const delayMs of [250, 500, 1000, 250]) {
      endTaskWithError('interrupted')
      await advanceTime(delayMs - 5)
      expect(onListeningChange).toHaveBeenLastCalledWith(false)
      await advanceTime(10)
      expect(onListeningChange).toHaveBeenLastCalledWith(true)
      if (delayMs === 1000) emitTranscript('one')
    }
  })

  const throwError = () => {
    throw new Error('native call failed')
  }

  it.each([
    [
      'no recogniser is installed',
      'recognizerUnavailable',
      () => library.isRecognitionAvailable.mockReturnValue(false),
    ],
    [
      'the permission request throws',
      'recognizerFailed',
      () => library.requestPermissionsAsync.mockImplementation(throwError),
    ],
    ['start throws', 'recognizerFailed', () => library.start.mockImplementation(throwError)],
    ['start emits no event', 'recognizerFailed', () => library.start.mockReturnValue()],
    [
      'not-allowed has no end event',
      'microphoneDenied',
      () => {
        library.start.mockImplementation(() => emitter.emit('error', { error: 'not-allowed' }))
        library.abort.mockReturnValue()
      },
    ],
  ])('when %s, reports %s', async (_, failure, arrangeLibrary) => {
    arrangeLibrary()
    const { onFailure } = startSession()
    await vi.runAllTimersAsync()
    expect(onFailure.mock.calls).toEqual([[failure]])
  })

  it('tries the default service without the on-device model, and names the model when offline', async () => {
    library.supportsOnDeviceRecognition.mockReturnValue(true)
    const { onFailure } = await startListeningSession()
    expect(library.start.mock.lastCall).toMatchObject([{ requiresOnDeviceRecognition: true }])
    failEveryTask('network')
    endTaskWithError('language-not-supported')
    await vi.runAllTimersAsync()
    expect(library.start.mock.lastCall).toMatchObject([{ requiresOnDeviceRecognition: false }])
    expect(onFailure.mock.calls).toEqual([['languageUnavailable']])
  })
})

describe('expoSpeechRecognizer lifecycle', () => {
  it.each([
    ['result', { isFinal: true, results: [] }],
    ['nomatch', null],
    ['end', null],
  ])('finalizes the latest partial result once on an empty %s event', async (eventName, payload) => {
    const { events } = await startListeningSession()
    emitTranscript(' next', false)
    emitter.emit(eventName, payload)
    emitter.emit('end')
    expect(events).toMatchObject([{ isFinal: false }, { transcript: 'next', isFinal: true }])
  })

  it('starts a session only after the previous task has ended', async () => {
    const { release } = await startListeningSession()
    release()
    startSession()
    await advanceTime(5)
    expect(library.start).toHaveBeenCalledTimes(1)
    await advanceTime(5000)
    expect(library.start).toHaveBeenCalledTimes(2)
  })

  it('does not open the microphone when released during the permission prompt', async () => {
    library.requestPermissionsAsync.mockReturnValue(new Promise(resolve => setTimeout(resolve, 500, { granted: true })))
    const { release } = await startListeningSession()
    release()
    await vi.runAllTimersAsync()
    expect(library.start).not.toHaveBeenCalled()
  })

  it.each([
    ['ios', [[{ category: 'playback' }]]],
    ['android', []],
  ])('restores the audio category only on iOS (%s)', async (operatingSystem, expectedCalls) => {
    platform.OS = operatingSystem
    const { release } = await startListeningSession()
    release()
    expect(library.setCategoryIOS).not.toHaveBeenCalled()
    await advanceTime()
    expect(library.setCategoryIOS.mock.calls).toEqual(expectedCalls)
  })
})

it('listens without a new request when the permission is already granted', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true })
  const stopListening = expoSpeechRecognizer.startListening({ onListeningChange: vi.fn() })
  await vi.advanceTimersByTimeAsync(0)
  expect(library.start).toHaveBeenCalledOnce()
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled()
  stopListening()
})
