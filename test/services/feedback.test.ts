import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { impactAsync } from 'expo-haptics'
import { speak, stop } from 'expo-speech'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { reactNativeMock } from './mocks/react-native'

/** The audio focus rules of expo-audio's AudioModule.kt. A player starts 50 ms after `play`. */
const audioModule = vi.hoisted(() => ({ mode: '', hasFocus: false, isEnabled: true, players: new Set() }))

vi.mock('react-native', () => reactNativeMock)
vi.mock('expo-speech', () => ({ speak: vi.fn(), stop: vi.fn() }))
vi.mock('expo-haptics', () => ({ impactAsync: vi.fn(), ImpactFeedbackStyle: {} }))
vi.mock('expo-audio', () => ({
  setAudioModeAsync: vi.fn(async ({ interruptionMode }) => void (audioModule.mode = interruptionMode)),
  setIsAudioActiveAsync: async isEnabled => {
    audioModule.isEnabled = isEnabled
    audioModule.hasFocus &&= isEnabled
  },
  createAudioPlayer: vi.fn(source => {
    let startTimer
    const player = {
      source,
      playing: false,
      seekTo: async () => {},
      play: () => {
        audioModule.hasFocus ||= audioModule.isEnabled && audioModule.mode !== 'mixWithOthers'
        startTimer = setTimeout(() => (player.playing = audioModule.isEnabled), 50)
      },
      pause: () => {
        clearTimeout(startTimer)
        const wasPlaying = player.playing
        player.playing = false
        if (wasPlaying && listPlayingSources().length === 0) audioModule.hasFocus = false
      },
      remove: () => {},
      release: () => audioModule.players.delete(player),
    }
    audioModule.players.add(player)
    return player
  }),
}))

const listPlayingSources = () => [...audioModule.players].flatMap(({ playing, source }) => (playing ? source : []))

const throwUnavailable = () => {
  throw new Error('Native module is unavailable')
}

const loadAdapters = async (os = 'ios') => {
  reactNativeMock.Platform.OS = os
  const { expoSoundPlayer } = await import('@/mobile/services/sound-player/native/expo-sound-player')
  const { expoSpeaker } = await import('@/mobile/services/speaker/native/expo-speaker')
  const startUtterance = (ducksOtherAudio = false) => {
    const onResolved = vi.fn()
    void expoSpeaker.speakText('7', { ducksOtherAudio }).then(onResolved)
    return onResolved
  }
  return { soundPlayer: expoSoundPlayer, startUtterance }
}

const endUtterance = async (callbackName = 'onDone') => {
  vi.mocked(speak).mock.lastCall[1][callbackName](new Error('Engine failure'))
  await vi.advanceTimersByTimeAsync(0)
}

beforeEach(() => {
  vi.resetAllMocks()
  vi.resetModules()
  vi.useFakeTimers().clearAllTimers()
  Object.assign(audioModule, { mode: '', hasFocus: false, isEnabled: true, players: new Set() })
})

it('a haptic does not throw when the library does', async () => {
  const { expoHaptics } = await import('@/mobile/services/haptics/native/expo-haptics')
  vi.mocked(impactAsync).mockImplementation(throwUnavailable)
  expect(() => expoHaptics.playHaptic('rep')).not.toThrow()
})

describe('an utterance', () => {
  it.each(['onDone', 'onStopped', 'onError'])('resolves on %s', async callbackName => {
    const onResolved = (await loadAdapters()).startUtterance()
    await vi.advanceTimersByTimeAsync(500)
    expect(onResolved).not.toHaveBeenCalled()
    await endUtterance(callbackName)
    expect(onResolved).toHaveBeenCalled()
  })

  it('is stopped and resolved before the next', async () => {
    const { startUtterance } = await loadAdapters()
    const onResolved = startUtterance()
    vi.clearAllMocks()
    const onNextResolved = startUtterance()
    await vi.advanceTimersByTimeAsync(0)
    expect(stop).toHaveBeenCalledBefore(vi.mocked(speak))
    expect(onResolved).toHaveBeenCalled()
    expect(onNextResolved).not.toHaveBeenCalled()
  })

  it.each([
    { name: 'never calls back', speakText: () => {} },
    { name: 'throws', speakText: throwUnavailable },
  ])('resolves and releases the audio focus when the engine $name', async ({ speakText }) => {
    const { startUtterance } = await loadAdapters('android')
    vi.mocked(speak).mockImplementation(speakText)
    const onResolved = startUtterance(true)
    await vi.advanceTimersByTimeAsync(1600)
    expect(onResolved).toHaveBeenCalled()
    expect(audioModule).toMatchObject({ hasFocus: false, isEnabled: true })
  })
})

describe('ducking', () => {
  it('holds the Android audio focus across instructions, and never for a number or a cue', async () => {
    const { soundPlayer, startUtterance } = await loadAdapters('android')
    soundPlayer.prepareAudio()
    for (const ducksOtherAudio of [false, true, true, false, true]) {
      startUtterance(ducksOtherAudio)
      await vi.advanceTimersByTimeAsync(500)
      expect(audioModule.hasFocus).toBe(ducksOtherAudio)
    }
    await endUtterance()
    soundPlayer.playSound('rep')
    await vi.advanceTimersByTimeAsync(100)
    expect(audioModule.hasFocus).toBe(false)
    expect(listPlayingSources()).toEqual([expect.stringContaining('rep.wav')])
  })

  it('leaves the iOS session, which the recognizer shares, untouched', async () => {
    const { soundPlayer, startUtterance } = await loadAdapters('ios')
    startUtterance(true)
    startUtterance(false)
    soundPlayer.playSound('warning')
    await endUtterance()
    expect(vi.mocked(speak).mock.calls.map(call => call[1].useApplicationAudioSession)).toEqual([false, true])
    expect(setAudioModeAsync).not.toHaveBeenCalled()
    expect(createAudioPlayer).toHaveBeenCalledExactlyOnceWith(expect.anything(), { keepAudioSessionActive: true })
  })
})

describe('a sound', () => {
  it('is loaded again after a failed load', async () => {
    const { soundPlayer } = await loadAdapters()
    vi.mocked(createAudioPlayer).mockImplementationOnce(throwUnavailable)
    soundPlayer.prepareAudio()
    soundPlayer.playSound('rep')
    await vi.advanceTimersByTimeAsync(100)
    expect(listPlayingSources()).toEqual([expect.stringContaining('rep.wav')])
  })

  it('keeps its player during a workout, and for the length of a cue after it', async () => {
    const releaseAudio = (await loadAdapters()).soundPlayer.prepareAudio()
    await vi.advanceTimersByTimeAsync(60_000)
    releaseAudio()
    await vi.advanceTimersByTimeAsync(1800)
    expect(audioModule.players.size).toBeGreaterThan(0)
    await vi.advanceTimersByTimeAsync(200)
    expect(audioModule.players.size).toBe(0)
  })
})

it.each([
  ['ios', 'de-DE'],
  ['android', 'de'],
])('%s speaks German with a German voice, and with no count that reads as an ordinal', async (os, expectedLanguage) => {
  reactNativeMock.Platform.OS = os
  const { expoSpeaker } = await import('@/mobile/services/speaker/native/expo-speaker')
  const { activateLocale } = await import('@/mobile/text/active-locale')
  activateLocale({ language: 'de', countingLanguage: 'es' }, { languageTags: ['en-GB'] })
  void expoSpeaker.speakText('20. Schon 1.200.', { ducksOtherAudio: false })
  expect(speak).toHaveBeenCalledWith('20, Schon 1.200,', expect.objectContaining({ language: expectedLanguage }))
})
