import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeSpeechRecognizer } from '@/dev/fake-speech-recognizer'
import type { TranscriptEvent } from '@/mobile/domain/counting/counter-inputs'
import { createExpoSpeechRecognizer } from '@/mobile/services/speech-recognizer/native/expo-speech-recognizer'

const { emitter, library, platform } = await vi.hoisted(async () => {
  const { EventEmitter } = await import('node:events')
  const emitter = new EventEmitter()
  const library = {
    addListener: (eventName: string, listener: () => void) => {
      emitter.on(eventName, listener)
      return { remove: () => emitter.off(eventName, listener) }
    },
    start: vi.fn<(options: { lang: string; requiresOnDeviceRecognition: boolean }) => void>(
      () => void setTimeout(() => emitter.emit('start'))
    ),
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
    androidTriggerOfflineModelDownload: vi.fn(),
    getSupportedLocales: async () => ({ locales: ['en-US', 'es-US'], installedLocales: [] }),
  }
  return { emitter, library, platform: { OS: 'ios' } }
})
vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: library }))
vi.mock('react-native', () => ({ Platform: platform }))

const REQUEST = { locales: ['en-US'], biasPhrases: [] }
const reportError = vi.fn()
const getFlag = vi.fn(async () => true)
const expoSpeechRecognizer = createExpoSpeechRecognizer({ crashReporter: { reportError }, flagStorage: { getFlag } })
const releaseFunctions: (() => void)[] = []

const advanceTime = (durationMs = 50) => vi.advanceTimersByTimeAsync(durationMs)

const startSession = (recognizer = expoSpeechRecognizer, request = REQUEST) => {
  const events: TranscriptEvent[] = []
  const listener = {
    onTranscript: (event: TranscriptEvent) => events.push(event),
    onListeningChange: vi.fn(),
    onFailure: vi.fn(),
  }
  const releaseMicrophone = recognizer.startListening(listener, request)
  releaseFunctions.push(releaseMicrophone)
  return { ...listener, events, releaseMicrophone }
}

const startListeningSession = async (recognizer = expoSpeechRecognizer, request = REQUEST) => {
  const session = startSession(recognizer, request)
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
  for (const releaseMicrophone of releaseFunctions.splice(0)) releaseMicrophone()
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
    firstSession.releaseMicrophone()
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
    session.releaseMicrophone()
    recognizer.emitTranscript('one')
    await vi.runAllTimersAsync()
    expect([session.events, session.onListeningChange.mock.calls, session.onFailure.mock.calls]).toEqual([[], [], []])
    expect(recognizer.isActive()).toBe(false)
  })

  it('keeps a session when an earlier one is released again', async () => {
    const recognizer = createRecognizer()
    const firstSession = await startListeningSession(recognizer)
    firstSession.releaseMicrophone()
    const secondSession = await startListeningSession(recognizer)
    firstSession.releaseMicrophone()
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
    ['service-not-allowed', 'recognizerUnavailable', 2],
    ['language-not-supported', 'languageUnavailable', 2],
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
      'no recognizer is installed',
      'recognizerUnavailable',
      () => {
        platform.OS = 'android'
        library.isRecognitionAvailable.mockReturnValue(false)
      },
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

  it.each([
    ['speechRecognizer.busy', () => failEveryTask('busy')],
    ['speechRecognizer.client', () => library.start.mockImplementation(throwError)],
    ['speechRecognizer.startListening', () => library.requestPermissionsAsync.mockImplementation(throwError)],
    [
      'speechRecognizer.restoreAudioCategory',
      () => {
        failEveryTask('not-allowed')
        library.setCategoryIOS.mockImplementation(throwError)
      },
    ],
  ])('sends one crash report for %s', async (operation, arrangeLibrary) => {
    arrangeLibrary()
    startSession()
    await vi.runAllTimersAsync()
    expect(reportError.mock.calls).toEqual([[expect.any(Error), operation]])
  })
})

describe('expoSpeechRecognizer consent', () => {
  const getOnDeviceOptions = () => library.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition)

  beforeEach(() => void getFlag.mockResolvedValue(false))

  const DEVICES_WITHOUT_MODEL = [
    { OS: 'ios', Version: '18.0', reportsSupport: true, error: 'service-not-allowed', canDownload: false },
    { OS: 'android', Version: 33, reportsSupport: true, error: 'language-not-supported', canDownload: true },
    { OS: 'android', Version: 33, reportsSupport: false, error: null, canDownload: false },
    { OS: 'android', Version: 32, reportsSupport: true, error: null, canDownload: false },
    { OS: 'web', Version: 0, reportsSupport: false, error: null, canDownload: false },
  ]

  it.each(DEVICES_WITHOUT_MODEL)(
    'on $OS $Version (reportsSupport: $reportsSupport), uses the network only while it is allowed',
    async ({ OS, Version, reportsSupport, error, canDownload }) => {
      Object.assign(platform, { OS, Version })
      library.supportsOnDeviceRecognition.mockReturnValue(reportsSupport)
      library.start.mockImplementation(({ requiresOnDeviceRecognition }) => {
        setTimeout(() => (requiresOnDeviceRecognition && error ? endTaskWithError(error) : emitter.emit('start')))
      })
      expect(expoSpeechRecognizer.canDownloadModel()).toBe(canDownload)
      for (const isAllowed of [false, true, false]) {
        getFlag.mockResolvedValue(isAllowed)
        library.start.mockClear()
        const { onFailure, onListeningChange } = await startListeningSession()
        expect(getOnDeviceOptions()).toEqual([...(error ? [true] : []), ...(isAllowed ? [false] : [])])
        expect(onFailure.mock.calls).toEqual(isAllowed ? [] : [['speechConsentRequired']])
        expect(onListeningChange.mock.calls).toEqual(isAllowed ? [[true]] : [])
      }
      expect(reportError).not.toHaveBeenCalled()
    }
  )

  it('prefers the on-device model when the network is allowed', async () => {
    getFlag.mockResolvedValue(true)
    await startListeningSession()
    expect(getOnDeviceOptions()).toEqual([true])
  })

  it('listens on iOS although the phone’s own language has no recognizer', async () => {
    library.isRecognitionAvailable.mockReturnValue(false)
    const { onListeningChange } = await startListeningSession()
    expect(onListeningChange.mock.calls).toEqual([[true]])
  })

  it('does not use the network when the flag cannot be read', async () => {
    getFlag.mockRejectedValue(new Error('getFlag failed'))
    failEveryTask('service-not-allowed')
    const { onFailure } = await startListeningSession()
    expect([getOnDeviceOptions(), onFailure.mock.calls]).toEqual([[true], [['recognizerFailed']]])
  })

  it.each([
    ['download_success', 'installed'],
    ['download_scheduled', 'pending'],
    ['opened_dialog', 'pending'],
  ])('maps the download status %s to %s', async (status, expected) => {
    library.androidTriggerOfflineModelDownload.mockResolvedValue({ status })
    expect(await expoSpeechRecognizer.downloadModel(['en-US'])).toBe(expected)
  })

  it.each([
    ['es-MX on the device', 1],
    ['es-US on the device', 2],
    ['es-MX on the network', 3],
    ['es-US on the network', 4],
  ])('reaches %s at attempt %i', async (_, attemptCount) => {
    getFlag.mockResolvedValue(true)
    for (let index = 1; index < attemptCount; index++) {
      library.start.mockImplementationOnce(() => void setTimeout(() => endTaskWithError('language-not-supported')))
    }
    const request = { locales: ['es-MX', 'es-US'], biasPhrases: ['uno'] }
    const { onListeningChange } = await startListeningSession(expoSpeechRecognizer, request)
    const attempts = [true, false].flatMap(requiresOnDeviceRecognition =>
      request.locales.map(lang => [{ lang, requiresOnDeviceRecognition, contextualStrings: ['uno'] }])
    )
    expect(library.start.mock.calls).toMatchObject(attempts.slice(0, attemptCount))
    expect(onListeningChange.mock.calls).toEqual([[true]])
  })

  it('downloads the model of the first supported locale', async () => {
    library.androidTriggerOfflineModelDownload.mockResolvedValue({ status: 'download_success' })
    await expoSpeechRecognizer.downloadModel(['es-MX', 'es-US'])
    expect(library.androidTriggerOfflineModelDownload.mock.calls).toEqual([[{ locale: 'es-US' }]])
  })

  it('reports and rethrows a failed download', async () => {
    const error = new Error('error_12')
    library.androidTriggerOfflineModelDownload.mockRejectedValue(error)
    await expect(expoSpeechRecognizer.downloadModel(['en-US'])).rejects.toBe(error)
    expect(reportError.mock.calls).toEqual([[error, 'speechRecognizer.downloadModel']])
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
    const { releaseMicrophone } = await startListeningSession()
    releaseMicrophone()
    startSession()
    await advanceTime(5)
    expect(library.start).toHaveBeenCalledTimes(1)
    await advanceTime(5000)
    expect(library.start).toHaveBeenCalledTimes(2)
  })

  it('requests no permission that is already granted', async () => {
    library.getPermissionsAsync.mockResolvedValue({ granted: true })
    await startListeningSession()
    expect(library.start).toHaveBeenCalledOnce()
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled()
  })

  it('does not open the microphone when released during the permission prompt', async () => {
    library.requestPermissionsAsync.mockReturnValue(new Promise(resolve => setTimeout(resolve, 500, { granted: true })))
    const { releaseMicrophone } = await startListeningSession()
    releaseMicrophone()
    await vi.runAllTimersAsync()
    expect(library.start).not.toHaveBeenCalled()
  })

  it.each([
    ['ios', [[{ category: 'playback' }]]],
    ['android', []],
  ])('restores the audio category only on iOS (%s)', async (operatingSystem, expectedCalls) => {
    platform.OS = operatingSystem
    const { releaseMicrophone } = await startListeningSession()
    releaseMicrophone()
    expect(library.setCategoryIOS).not.toHaveBeenCalled()
    await advanceTime()
    expect(library.setCategoryIOS.mock.calls).toEqual(expectedCalls)
  })
})
