import { setIsAudioActiveAsync } from 'expo-audio'
import pLimit from 'p-limit'

import { runBestEffort } from '../../best-effort'
import { getPlayer, retainPlayers, setInterruptionMode } from '../../sound-player/native/expo-sound-player'

const enqueueTask = pLimit(1)
let holderCount = 0

/** `play` requests the focus, and a change of mode keeps it. The mode is restored so that no later cue requests it. */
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
 * expo-audio holds it only while a player plays, so a silent loop plays during the speech.
 */
export const acquireAudioFocus = (): (() => void) => {
  const releasePlayers = retainPlayers()
  if (++holderCount === 1) runBestEffort(() => enqueueTask(requestFocus))
  return () => {
    if (--holderCount === 0) runBestEffort(() => enqueueTask(abandonFocus))
    releasePlayers()
  }
}
