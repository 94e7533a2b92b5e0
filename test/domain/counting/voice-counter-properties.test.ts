import fc from 'fast-check'
import { toCardinal } from 'n2words/en-US'
import { expect, it } from 'vitest'

import type { TranscriptEvent } from '@/mobile/domain/counting/counter-inputs'
import { ENGLISH } from '@/mobile/domain/counting/voice/languages/english'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'
import { getBiasPhrases } from '@/mobile/domain/counting/voice/voice-language'
import { createRange } from '@/test/support/ranges'

const FAST_CHECK_OPTIONS = { seed: 1, numRuns: 150 }

const createSpeller = (getInfix: (remainder: number) => string) => (value: number) => {
  if (value < 100) return toCardinal(value)
  const remainder = value % 100
  const hundreds = toCardinal(Math.floor(value / 100))
  return remainder ? `${hundreds}${getInfix(remainder)}${toCardinal(remainder)}` : `${hundreds} hundred`
}

const FORMATS = {
  digits: String,
  joinedDigits: String,
  time: (value: number) => String(value).replace(/^(\d)(\d\d)$/, '$1:$2'),
  words: createSpeller(() => ' hundred '),
  wordsWithAnd: createSpeller(() => ' hundred and '),
  shortWords: createSpeller(remainder => (remainder < 10 ? ' oh ' : ' ')),
  next: () => 'next',
}
type Format = keyof typeof FORMATS
const FORMAT_NAMES = Object.keys(FORMATS) as Format[]

/** One partial result per word, and a final result after every `utteranceLength` numbers. */
const generateEvents = (values: number[], format: Format, intervalMs: number, utteranceLength: number) => {
  const events: TranscriptEvent[] = []
  let transcript = ''
  values.forEach((value, index) => {
    const utteranceIndex = Math.floor(index / utteranceLength)
    let timestampMs = value * intervalMs
    for (const word of FORMATS[format](value).split(' ')) {
      transcript += format === 'joinedDigits' ? word : ` ${word}`
      events.push({ timestampMs: (timestampMs += 100), utteranceIndex, transcript, isFinal: false })
    }
    if ((index + 1) % utteranceLength !== 0 && index < values.length - 1) return
    events.push({ timestampMs: timestampMs + 200, utteranceIndex, transcript, isFinal: true })
    transcript = ''
  })
  return events
}

const setArbitrary = fc.record({
  startRepCount: fc.integer({ min: 0, max: 270 }),
  intervalMs: fc.integer({ min: 1000, max: 6000 }),
  utteranceLength: fc.integer({ min: 1, max: 30 }),
  format: fc.constantFrom(...FORMAT_NAMES),
})

it.each(FORMAT_NAMES)('counts every value from 1 to 300 as %s, in one utterance and in separate ones', format => {
  for (const utteranceLength of [1, 300]) {
    const counts = generateEvents(createRange(1, 300), format, 1500, utteranceLength).map(
      createVoiceCounter(0, ENGLISH).processInput
    )
    expect([...new Set(counts)]).toEqual(createRange(1, 300))
  }
})

it('ends on the last number without overshoot, at any tempo and segmentation', () => {
  fc.assert(
    fc.property(setArbitrary, ({ startRepCount, intervalMs, utteranceLength, format }) => {
      const expected = startRepCount + 30
      const events = generateEvents(createRange(startRepCount + 1, expected), format, intervalMs, utteranceLength)
      const counts = events.map(createVoiceCounter(startRepCount, ENGLISH).processInput)
      expect([counts.at(-1), Math.max(...counts)]).toEqual([expected, expected])
    }),
    FAST_CHECK_OPTIONS
  )
})

it('recovers from a dropout of up to 10 numbers', () => {
  fc.assert(
    fc.property(setArbitrary, fc.integer({ min: 1, max: 10 }), (set, lostCount) => {
      const { startRepCount, intervalMs, utteranceLength, format } = set
      fc.pre(format !== 'next')
      const values = createRange(startRepCount + 1, startRepCount + 20)
      values.splice(5, lostCount)
      const events = generateEvents(values, format, intervalMs, utteranceLength)
      expect(events.map(createVoiceCounter(startRepCount, ENGLISH).processInput).at(-1)).toBe(startRepCount + 20)
    }),
    FAST_CHECK_OPTIONS
  )
})

it('keeps an undone count when the latest result is repeated', () => {
  fc.assert(
    fc.property(setArbitrary, fc.integer({ min: 1, max: 30 }), (set, spokenCount) => {
      const { startRepCount, intervalMs, format } = set
      const events = generateEvents(createRange(startRepCount + 1, startRepCount + spokenCount), format, intervalMs, 30)
      const counter = createVoiceCounter(startRepCount, ENGLISH)
      events.slice(0, -1).forEach(counter.processInput)
      counter.setRepCount(startRepCount + spokenCount - 1)
      expect(events.slice(-1).map(counter.processInput)).toEqual([startRepCount + spokenCount - 1])
    }),
    FAST_CHECK_OPTIONS
  )
})

it('returns a count from the start count to 300 for arbitrary text', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom(...getBiasPhrases(ENGLISH)),
    fc.stringMatching(/^[\d:,.-]+$/),
    fc.string()
  )
  const resultArbitrary = fc.record({
    words: fc.array(wordArbitrary),
    utteranceIndex: fc.nat(1),
    isFinal: fc.boolean(),
  })
  fc.assert(
    fc.property(fc.nat(300), fc.array(resultArbitrary, { minLength: 1 }), (startRepCount, results) => {
      const counter = createVoiceCounter(startRepCount, ENGLISH)
      results.forEach(({ words, ...result }, index) => {
        const repCount = counter.processInput({ ...result, timestampMs: index * 700, transcript: words.join(' ') })
        expect(createRange(startRepCount, 300)).toContain(repCount)
      })
    }),
    FAST_CHECK_OPTIONS
  )
})
