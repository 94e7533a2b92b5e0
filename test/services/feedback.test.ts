import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { impactAsync, notificationAsync } from 'expo-haptics'
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { expoHaptics } from '@/mobile/services/haptics/native/expo-haptics'
import { expoSpeaker } from '@/mobile/services/speaker/native/expo-speaker'

import { reactNativeMock } from './mocks/react-native'

const { seekTo, playSource } = vi.hoisted(() => ({ seekTo: vi.fn(), playSource: vi.fn() }))

vi.mock('react-native', async () => (await import('./mocks/react-native')).reactNativeMock)
vi.mock('expo-speech', () => ({ speak: vi.fn(), stop: vi.fn(), getAvailableVoicesAsync: vi.fn() }))
vi.mock('expo-audio', () => ({
  setAudioModeAsync: vi.fn(),
  createAudioPlayer: vi.fn(source => ({ seekTo, play: () => playSource(source) })),
}))
vi.mock('expo-haptics', () => ({
  impactAsync: vi.fn(),
  notificationAsync: vi.fn(),
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
}))

const throwUnavailable = () => {
  throw new Error('Native module is unavailable')
}

beforeEach(() => {
  vi.resetAllMocks()
  vi.resetModules()
  vi.useFakeTimers()
})

describe('expoHaptics', () => {
  it('plays a distinct effect for each cue', () => {
    for (const cue of ['rep', 'targetReached', 'warning', 'restEnded'] as const) expoHaptics.playHaptic(cue)
    expect(impactAsync).toHaveBeenCalledExactlyOnceWith('medium')
    expect(vi.mocked(notificationAsync).mock.calls).toEqual([['success'], ['warning']])
    expect(reactNativeMock.Vibration.vibrate).toHaveBeenCalledOnce()
  })

  it('does not throw when the library does', () => {
    vi.mocked(impactAsync).mockImplementation(throwUnavailable)
    expect(() => expoHaptics.playHaptic('rep')).not.toThrow()
  })
})

describe('expoSpeaker', () => {
  const startUtterance = (text: string) => {
    const onResolved = vi.fn()
    void expoSpeaker.speakText(text).then(onResolved)
    return onResolved
  }

  it.each(['onDone', 'onStopped', 'onError'] as const)('resolves on %s', async callbackName => {
    const onResolved = startUtterance('7')
    await vi.advanceTimersByTimeAsync(500)
    expect(onResolved).not.toHaveBeenCalled()
    vi.mocked(speak).mock.lastCall?.[1]?.[callbackName]?.(new Error('Engine failure') as never)
    await vi.advanceTimersByTimeAsync(0)
    expect(onResolved).toHaveBeenCalled()
  })

  it('stops and resolves the current utterance before the next', async () => {
    const onResolved = startUtterance('7')
    vi.clearAllMocks()
    const onNextResolved = startUtterance('8')
    await vi.advanceTimersByTimeAsync(0)
    expect(stop).toHaveBeenCalledBefore(vi.mocked(speak))
    expect(onResolved).toHaveBeenCalled()
    expect(onNextResolved).not.toHaveBeenCalled()
  })

  it('resolves when the engine never calls back', async () => {
    const onResolved = startUtterance('7')
    await vi.advanceTimersByTimeAsync(1600)
    expect(onResolved).toHaveBeenCalled()
  })

  it('resolves when the library throws', async () => {
    vi.mocked(speak).mockImplementation(throwUnavailable)
    vi.mocked(stop).mockImplementation(throwUnavailable)
    await expect(expoSpeaker.speakText('7')).resolves.toBeUndefined()
  })

  it('starts the engine by listing its voices', () => {
    expoSpeaker.prepareEngine()
    expect(getAvailableVoicesAsync).toHaveBeenCalledOnce()
  })

  it.each([
    ['android', 'en'],
    ['ios', 'en-US'],
  ])('speaks on %s with the language %s', async (os, language) => {
    reactNativeMock.Platform.OS = os
    const speakerModule = await import('@/mobile/services/speaker/native/expo-speaker')
    void speakerModule.expoSpeaker.speakText('7')
    expect(speak).toHaveBeenCalledWith('7', expect.objectContaining({ language }))
  })
})

describe('expoSoundPlayer', () => {
  const loadSoundPlayer = async () =>
    (await import('@/mobile/services/sound-player/native/expo-sound-player')).expoSoundPlayer

  it('mixes with other audio and loads each sound once, keeping the session active', async () => {
    const soundPlayer = await loadSoundPlayer()
    soundPlayer.prepareAudio()
    soundPlayer.prepareAudio()
    expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
    expect(vi.mocked(createAudioPlayer).mock.calls.map(call => call[1])).toEqual(
      Array(4).fill({ keepAudioSessionActive: true })
    )
  })

  it.each([
    ['rep', 'rep.wav'],
    ['targetReached', 'target-reached.wav'],
    ['restEnded', 'rest-ended.wav'],
    ['warning', 'warning.wav'],
  ] as const)('plays %s from the start without changing the audio mode', async (cue, fileName) => {
    const soundPlayer = await loadSoundPlayer()
    soundPlayer.playSound(cue)
    await vi.advanceTimersByTimeAsync(0)
    expect(seekTo).toHaveBeenCalledWith(0)
    expect(playSource).toHaveBeenCalledExactlyOnceWith(expect.stringContaining(fileName))
    expect(setAudioModeAsync).not.toHaveBeenCalled()
  })

  it('loads a sound again after a failed load', async () => {
    const soundPlayer = await loadSoundPlayer()
    vi.mocked(createAudioPlayer).mockImplementationOnce(throwUnavailable)
    soundPlayer.prepareAudio()
    soundPlayer.playSound('rep')
    await vi.advanceTimersByTimeAsync(0)
    expect(playSource).toHaveBeenCalledOnce()
  })
})
