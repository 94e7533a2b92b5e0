import type { Services } from '@/mobile/services/services'

import type { Utterance } from './messages'
import { runAfterFrame } from './run-after-frame'

/** A screen reader does not report the end of an announcement. */
const SCREEN_READER_MS_PER_CHARACTER = 80

export type SpeechServices = Pick<Services, 'screenReader' | 'speaker'>

type SpeechListener = {
  /** Called with the text that is audible from now on, or null. */
  onTextChange: (text: string | null) => void
  /** Not called for an utterance that is interrupted. */
  onEnd: () => void
}

type SpeechOutput = { speakUtterance: (utterance: Utterance, isDeferred: boolean) => void; stopSpeech: () => void }

/** Says one utterance at a time, through the screen reader while one is on. */
export const createSpeechOutput = (
  { screenReader, speaker }: SpeechServices,
  { onTextChange, onEnd }: SpeechListener
): SpeechOutput => {
  let latestUtterance: Utterance | null = null

  const startUtterance = async (utterance: Utterance): Promise<void> => {
    if (utterance !== latestUtterance) return
    const { kind, text } = utterance
    onTextChange(text)
    if (screenReader.isEnabled()) {
      screenReader.announceText(text)
      await new Promise(resolve => setTimeout(resolve, text.length * SCREEN_READER_MS_PER_CHARACTER))
    } else {
      await speaker.speakText(text, { ducksOtherAudio: kind !== 'count' })
    }
    if (utterance !== latestUtterance) return
    onTextChange(null)
    onEnd()
  }

  return {
    speakUtterance: (utterance, isDeferred) => {
      latestUtterance = utterance
      if (isDeferred) runAfterFrame(() => void startUtterance(utterance))
      else void startUtterance(utterance)
    },
    stopSpeech: () => {
      latestUtterance = null
      speaker.stopSpeaking()
      onTextChange(null)
    },
  }
}
