import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioSource } from 'expo-audio'

import repSound from '@/assets/sounds/rep.wav'
import restEndedSound from '@/assets/sounds/rest-ended.wav'
import targetReachedSound from '@/assets/sounds/target-reached.wav'
import warningSound from '@/assets/sounds/warning.wav'

import { runBestEffort } from '../../best-effort'
import type { SoundCue, SoundPlayer } from '../sound-player'

const SOURCES: Record<SoundCue, AudioSource> = {
  rep: repSound,
  targetReached: targetReachedSound,
  restEnded: restEndedSound,
  warning: warningSound,
}

/** Longer than every sound, so that the cue which ends a workout is not cut off. */
const RELEASE_DELAY_MS = 2000

const players = new Map<SoundCue, AudioPlayer>()
let holderCount = 0
let releaseTimer: ReturnType<typeof setTimeout> | undefined

const getPlayer = (cue: SoundCue): AudioPlayer => {
  // Without `keepAudioSessionActive`, the end of a sound deactivates the iOS session and stops the microphone.
  const player = players.get(cue) ?? createAudioPlayer(SOURCES[cue], { keepAudioSessionActive: true })
  players.set(cue, player)
  return player
}

/** `remove` only unregisters a player from the module; `release` frees its decoder and its Android media session. */
const releasePlayers = (): void => {
  for (const player of players.values()) {
    runBestEffort(() => {
      player.remove()
      player.release()
    })
  }
  players.clear()
}

const rescheduleRelease = (): void => {
  clearTimeout(releaseTimer)
  if (holderCount === 0) releaseTimer = setTimeout(releasePlayers, RELEASE_DELAY_MS)
}

export const expoSoundPlayer: SoundPlayer = {
  prepareAudio: () => {
    holderCount++
    rescheduleRelease()
    runBestEffort(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }))
    for (const cue of Object.keys(SOURCES) as SoundCue[]) runBestEffort(() => getPlayer(cue))
    return () => {
      holderCount--
      rescheduleRelease()
    }
  },
  playSound: cue => {
    rescheduleRelease()
    runBestEffort(async () => {
      const player = getPlayer(cue)
      await player.seekTo(0)
      player.play()
    })
  },
}
