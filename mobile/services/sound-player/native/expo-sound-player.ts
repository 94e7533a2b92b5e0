import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioSource } from 'expo-audio'

import repSound from '@/assets/sounds/rep.wav'
import restEndedSound from '@/assets/sounds/rest-ended.wav'
import targetReachedSound from '@/assets/sounds/target-reached.wav'
import warningSound from '@/assets/sounds/warning.wav'

import { runBestEffort } from '../../best-effort'
import { isAwaitingUserActivation } from '../../user-activation'
import type { SoundCue, SoundPlayer } from '../sound-player'

const SOURCES: Record<SoundCue, AudioSource> = {
  rep: repSound,
  targetReached: targetReachedSound,
  restEnded: restEndedSound,
  warning: warningSound,
}

const players: Partial<Record<SoundCue, AudioPlayer>> = {}

/** Without `keepAudioSessionActive`, the end of a sound deactivates the iOS session and stops the microphone. */
const getPlayer = (cue: SoundCue): AudioPlayer =>
  (players[cue] ??= createAudioPlayer(SOURCES[cue], { keepAudioSessionActive: true }))

export const expoSoundPlayer: SoundPlayer = {
  prepareAudio: () => {
    runBestEffort(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }))
    for (const cue of Object.keys(SOURCES) as SoundCue[]) runBestEffort(() => getPlayer(cue))
  },
  playSound: cue => {
    if (isAwaitingUserActivation()) return
    runBestEffort(async () => {
      const player = getPlayer(cue)
      await player.seekTo(0)
      player.play()
    })
  },
}
