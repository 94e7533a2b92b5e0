import { describe, expect, it } from 'vitest'

import { VOICE_LANGUAGES } from '@/mobile/domain/counting/voice/languages/registry'
import { getLexicon } from '@/mobile/domain/counting/voice/lexicon'
import { readTokens } from '@/mobile/domain/counting/voice/tokenizer'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'
import { LANGUAGES } from '@/mobile/domain/settings/languages'
import { readCatalogEntries } from '@/test/support/catalog-texts'

const REMARKS = ['Just three to a record.', 'Now keep going!', 'New record, and a milestone!', 'Last three.']
const REMARK_WORD_INTERVAL_MS = 300
const TRAINEE_WORD_INTERVAL_MS = 100
const REP_NUMBERS = [1, 2, 3]

/** `echo` is the part of the remark that is transcribed: none, the words before the first number, or all unmasked words. */
const STREAMS = [20, 22, 30, 32, 70, 120]
  .flatMap(startRepCount => [400, 1000, 1600, 2200].map(firstRepAtMs => ({ startRepCount, firstRepAtMs })))
  .flatMap(stream => [1800, 2600].map(repIntervalMs => ({ ...stream, repIntervalMs })))
  .flatMap(stream => ['none', 'leading', 'unmasked'].map(echo => ({ ...stream, echo })))
  .flatMap(stream => [false, true].map(isGrowing => ({ ...stream, isGrowing })))

const listRemarks = language => {
  if (language === 'en') return REMARKS
  const entries = readCatalogEntries(language)
  return REMARKS.map(remark => entries.find(({ message }) => message === remark)?.translation)
}

/**
 * `remark` starts at 0 ms, and the trainee says the next numbers from `firstRepAtMs` on. Each word is one partial result.
 * Returns the reps added since `startRepCount`, after each number has settled.
 */
const countThroughRemark = (language, remark, { startRepCount, firstRepAtMs, repIntervalMs, echo, isGrowing }) => {
  const counter = createVoiceCounter(startRepCount, VOICE_LANGUAGES[language])
  const remarkWords = remark
    .split(' ')
    .map((word, index) => ({ word, timestampMs: (index + 1) * REMARK_WORD_INTERVAL_MS }))
  counter.beginAppSpeech(remark, 0)(remarkWords.at(-1).timestampMs)
  let transcript = ''
  let utteranceIndex = 0

  return REP_NUMBERS.map(repNumber => {
    const repAtMs = firstRepAtMs + (repNumber - 1) * repIntervalMs
    const numberWords = VOICE_LANGUAGES[language]
      .spellNumber(startRepCount + repNumber)[0]
      .split(/[ -]/)
      .map((word, index) => ({ word, timestampMs: repAtMs + index * TRAINEE_WORD_INTERVAL_MS }))
    const echoWords = repNumber === 1 && echo !== 'none' ? remarkWords : []
    const recognizedWords = [
      ...echoWords.filter(({ timestampMs }) => timestampMs < repAtMs),
      ...numberWords,
      ...echoWords.filter(({ timestampMs }) => echo === 'unmasked' && timestampMs > numberWords.at(-1).timestampMs),
    ]
    for (const { word, timestampMs } of recognizedWords) {
      transcript += ` ${word}`
      counter.processInput({ timestampMs, utteranceIndex, transcript, isFinal: false })
    }
    if (isGrowing) counter.settlePhrase()
    else {
      const timestampMs = recognizedWords.at(-1).timestampMs + TRAINEE_WORD_INTERVAL_MS
      counter.processInput({ timestampMs, utteranceIndex: utteranceIndex++, transcript, isFinal: true })
      transcript = ''
    }
    return counter.takeResult().repCount - startRepCount
  })
}

describe.each(LANGUAGES)('compound numbers in %s', language => {
  it.each(listRemarks(language))('count during and just after "%s"', remark => {
    const remarkKeys = readTokens(remark, 0, null, getLexicon(VOICE_LANGUAGES[language]))
      .filter(({ isExact }) => isExact)
      .map(({ meaning }) => meaning.key)
    for (const stream of STREAMS) {
      // 23 can be a misrecognition of the remark's "three", so such a number may count only with the next one.
      const isAmbiguous =
        stream.echo === 'unmasked' && remarkKeys.some(key => String(stream.startRepCount + 1).includes(key))
      const expectedFirstCount = isAmbiguous ? expect.toBeOneOf([0, 1]) : 1
      expect(countThroughRemark(language, remark, stream), JSON.stringify(stream)).toEqual([expectedFirstCount, 2, 3])
    }
  })
})
