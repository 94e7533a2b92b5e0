import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioSource,
  type InterruptionMode,
} from 'expo-audio'

import goalSound from '@/assets/sounds/goal.wav'
import recordSound from '@/assets/sounds/record.wav'
import repSound from '@/assets/sounds/rep.wav'
import restEndedSound from '@/assets/sounds/rest-ended.wav'
import silenceSound from '@/assets/sounds/silence.wav'
import targetReachedSound from '@/assets/sounds/target-reached.wav'
import unlockSound from '@/assets/sounds/unlock.wav'
import warningSound from '@/assets/sounds/warning.wav'

import { runBestEffort } from '../../best-effort'
import type { FeedbackCue } from '../../feedback-cue'
import type { SoundPlayer } from '../sound-player'

type SoundName = FeedbackCue | 'silence'

const SOURCES: Record<SoundName, AudioSource> = {
  rep: repSound,
  targetReached: targetReachedSound,
  restEnded: restEndedSound,
  warning: warningSound,
  record: recordSound,
  goal: goalSound,
  unlock: unlockSound,
  silence: silenceSound,
}

/** Longer than every sound, so that the cue which ends a workout is not cut off. */
const UNLOAD_DELAY_MS = 2000

const players = new Map<SoundName, AudioPlayer>()
let holderCount = 0
let unloadTimer: ReturnType<typeof setTimeout> | undefined

export const getPlayer = (name: SoundName): AudioPlayer => {
  // Without `keepAudioSessionActive`, the end of a sound deactivates the iOS session and stops the microphone.
  const player = players.get(name) ?? createAudioPlayer(SOURCES[name], { keepAudioSessionActive: true })
  players.set(name, player)
  return player
}

/** `remove` only unregisters a player from the module; `release` frees its decoder and its Android media session. */
const unloadPlayers = (): void => {
  for (const player of players.values()) {
    runBestEffort(() => {
      player.remove()
      player.release()
    })
  }
  players.clear()
}

const rescheduleUnload = (): void => {
  clearTimeout(unloadTimer)
  if (holderCount === 0) unloadTimer = setTimeout(unloadPlayers, UNLOAD_DELAY_MS)
}

/** Keeps the players loaded until the returned function is called. */
export const retainPlayers = (): (() => void) => {
  holderCount++
  rescheduleUnload()
  return () => {
    holderCount--
    rescheduleUnload()
  }
}

/** The library resets every field that is omitted. */
export const setInterruptionMode = (interruptionMode: InterruptionMode): Promise<void> =>
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode })

export const expoSoundPlayer: SoundPlayer = {
  prepareAudio: () => {
    runBestEffort(() => setInterruptionMode('mixWithOthers'))
    for (const name of Object.keys(SOURCES) as SoundName[]) runBestEffort(() => getPlayer(name))
    return retainPlayers()
  },
  playSound: cue => {
    rescheduleUnload()
    runBestEffort(async () => {
      const player = getPlayer(cue)
      await player.seekTo(0)
      player.play()
    })
  },
}
