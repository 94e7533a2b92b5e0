import { setIsAudioActiveAsync } from 'expo-audio'
import pLimit from 'p-limit'

import { runBestEffort } from '../../best-effort'
import { getPlayer, retainPlayers, setInterruptionMode } from '../../sound-player/native/expo-sound-player'

const enqueueChange = pLimit(1)
let holderCount = 0

/** expo-audio reads the mode only in `play`, so the cues mix with the music again while the focus is held. */
const requestFocus = async (): Promise<void> => {
  await setInterruptionMode('duckOthers')
  try {
    const player = getPlayer('silence')
    player.loop = true
    player.play()
  } finally {
    await setInterruptionMode('mixWithOthers')
  }
}

const abandonFocus = async (): Promise<void> => {
  const player = getPlayer('silence')
  const wasPlaying = player.playing
  player.pause()
  if (wasPlaying) return
  // expo-audio abandons the focus when its last player stops, which one that never started does not report.
  await setIsAudioActiveAsync(false).finally(() => setIsAudioActiveAsync(true))
}

/**
 * Lowers other apps' audio until the returned function is called. expo-speech requests no audio focus on Android, and
 * expo-audio holds it only while a player plays, so a silent loop plays beside the speech.
 */
export const acquireAudioFocus = (): (() => void) => {
  const releasePlayers = retainPlayers()
  if (++holderCount === 1) runBestEffort(() => enqueueChange(requestFocus))
  return () => {
    if (--holderCount === 0) runBestEffort(() => enqueueChange(abandonFocus))
    releasePlayers()
  }
}
