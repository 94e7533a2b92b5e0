import { expoHaptics } from '@/mobile/services/haptics/native/expo-haptics'
import type { Services } from '@/mobile/services/services'
import { expoSoundPlayer } from '@/mobile/services/sound-player/native/expo-sound-player'
import { expoSpeaker } from '@/mobile/services/speaker/native/expo-speaker'

import { createMemoryCell, type StorageCell } from './storage-cell'

type Cue = { channel: 'haptic' | 'sound' | 'speech' | 'screenReader'; value: string }

export type CueRecorder = {
  services: Pick<Services, 'haptics' | 'screenReader' | 'soundPlayer' | 'speaker'>
  getCues: () => readonly Cue[]
  /** A page cannot detect a screen reader, so this simulates the system setting. */
  isScreenReaderEnabled: StorageCell<boolean>
}

/** A browser blocks sound and vibration before the first gesture, and logs an error that the libraries cannot catch. */
const skipBeforeUserActivation =
  <Value>(playCue: (value: Value) => void) =>
  (value: Value): void => {
    if (navigator.userActivation.hasBeenActive) playCue(value)
  }

/** Wraps the real feedback adapters and logs what they play. */
export const createCueRecorder = (): CueRecorder => {
  const cues: Cue[] = []
  const isScreenReaderEnabled = createMemoryCell(false)
  const recordCalls =
    <Args extends [string, ...unknown[]], Result>(channel: Cue['channel'], playCue: (...args: Args) => Result) =>
    (...args: Args): Result => {
      cues.push({ channel, value: args[0] })
      return playCue(...args)
    }
  return {
    getCues: () => cues,
    isScreenReaderEnabled,
    services: {
      haptics: { playHaptic: recordCalls('haptic', skipBeforeUserActivation(expoHaptics.playHaptic)) },
      screenReader: {
        isEnabled: isScreenReaderEnabled.getValue,
        announceText: recordCalls('screenReader', () => {}),
        // A browser announces the element itself, by its live role.
        enqueueAnnouncement: () => {},
        focusView: view => view.focus(),
      },
      soundPlayer: {
        ...expoSoundPlayer,
        playSound: recordCalls('sound', skipBeforeUserActivation(expoSoundPlayer.playSound)),
      },
      speaker: { ...expoSpeaker, speakText: recordCalls('speech', expoSpeaker.speakText) },
    },
  }
}
