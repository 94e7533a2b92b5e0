import fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeSpeechRecognizer } from '@/dev/fake-speech-recognizer'
import { ENGLISH } from '@/mobile/domain/counting/voice/languages/english'
import type { VoiceResult } from '@/mobile/domain/counting/voice/voice-counter'
import type { RecognitionListener } from '@/mobile/services/speech-recognizer/speech-recognizer'
import { startVoiceSession } from '@/mobile/services/speech-recognizer/voice-session'

const ENGLISH_LOCALE = { language: 'en', countingLanguage: 'en', recognitionTag: 'en-US' }
const WORD_DURATION_MS = 300
const IDLE_PROMPT = 'You’re at 7. Say done, or keep going.'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** A session whose recognizer runs on the fake timers alone. */
const startSession = (startRepCount: number, locale = ENGLISH_LOCALE) => {
  const results: VoiceResult[] = []
  let onTranscript: RecognitionListener['onTranscript']
  let utteranceIndex = 0
  let transcript = ''
  const recognizer = {
    ...createFakeSpeechRecognizer(),
    startListening: vi.fn((listener: RecognitionListener) => {
      onTranscript = listener.onTranscript
      return () => undefined
    }),
  }
  const session = startVoiceSession(recognizer, locale, startRepCount, {
    onResult: result => results.push(result),
    onListeningChange: vi.fn(),
    onFailure: vi.fn(),
  })
  const emitResult = (text: string, delayMs: number, isFinal: boolean) => {
    vi.advanceTimersByTime(delayMs)
    onTranscript({ timestampMs: performance.now(), utteranceIndex, transcript: text, isFinal })
    transcript = isFinal ? '' : text
    if (isFinal) utteranceIndex++
  }
  return {
    ...session,
    results,
    recognizer,
    emitPartial: (text: string, delayMs = 2000) => emitResult(text, delayMs, false),
    emitFinal: (text: string, delayMs = 2000) => emitResult(text, delayMs, true),
    /** Adds `text` to the growing transcript, one partial result per word. */
    appendWords: (text: string, delayMs = 2000) =>
      text
        .split(' ')
        .forEach((word, index) => emitResult(`${transcript} ${word}`, index ? WORD_DURATION_MS : delayMs, false)),
    speakText: (text: string) => setTimeout(session.beginAppSpeech(text), text.split(' ').length * WORD_DURATION_MS),
    getOutcome: () => {
      vi.runAllTimers()
      return {
        repCount: results.at(-1)?.repCount,
        maxRepCount: Math.max(...results.map(({ repCount }) => repCount)),
        commands: results.flatMap(({ command }) => command ?? []),
      }
    },
  }
}

it('listens in the counting language, and ignores an echo in the interface language', () => {
  const locale = { language: 'en', countingLanguage: 'fr', recognitionTag: 'fr-CA' }
  const { recognizer, speakText, emitFinal, results } = startSession(6, locale)
  expect(recognizer.startListening).toHaveBeenCalledWith(expect.anything(), {
    locales: ['fr-CA', 'fr-FR'],
    biasPhrases: expect.arrayContaining(['sept', 'quatre-vingt-dix', 'terminé']),
  })
  speakText('Last set.')
  emitFinal('sept', 900)
  emitFinal('sept')
  expect(results.map(({ repCount }) => repCount)).toEqual([6, 7])
})

describe('commands', () => {
  it.each([
    ['Done.', ['done']],
    ['okay done', ['done']],
    ['undo', ['undo']],
    ['skip', ['skip']],
    ['more time', ['moreTime']],
    ['almost done', []],
    ['done with this soon', []],
    ['five done', []],
    ['one more time', []],
  ])('"%s" gives %j, as a final result and in a growing transcript', (text, expected) => {
    const separate = startSession(4)
    separate.emitFinal(text)
    expect(separate.getOutcome().commands).toEqual(expected)
    const growing = startSession(0)
    for (const phrase of ['1 2 3 4', text]) growing.appendWords(phrase)
    expect(growing.getOutcome().commands).toEqual(expected)
  })

  it('fires each once while one transcript grows, is rewritten and becomes final', () => {
    const { appendWords, emitPartial, emitFinal, getOutcome } = startSession(0)
    for (const phrase of ['do you do', 'undo', 'undo', 'more time', 'skip']) appendWords(phrase, 1000)
    emitPartial('two undo undo more time skip')
    emitFinal('I do you do undo undo more time skip')
    emitFinal('I do you do undo undo more time skip', 100)
    expect(getOutcome().commands).toEqual(['undo', 'undo', 'moreTime', 'skip'])
  })

  it.each([200, 1000, 1400])('does not fire on a partial result that is revised after %i ms', delayMs => {
    const { emitPartial, getOutcome } = startSession(5)
    emitPartial('done')
    emitPartial('almost done', delayMs)
    expect(getOutcome().commands).toEqual([])
  })

  it('fires although the recognizer keeps repeating the partial result', () => {
    const { emitPartial, results } = startSession(5)
    for (let index = 0; index < 10; index++) emitPartial('done', 300)
    expect(results.flatMap(({ command }) => command ?? [])).toEqual(['done'])
  })

  it('counts a number again after "undo"', () => {
    const { appendWords, setRepCount, getOutcome } = startSession(6)
    for (const phrase of ['seven', 'undo']) appendWords(phrase)
    vi.runAllTimers()
    setRepCount(6)
    appendWords('seven')
    expect(getOutcome()).toMatchObject({ repCount: 7, commands: ['undo'] })
  })

  it('leaves no timer after stopListening', () => {
    const { emitPartial, stopListening } = startSession(5)
    emitPartial('done')
    stopListening()
    expect(vi.getTimerCount()).toBe(0)
  })
})

describe('the app’s own speech', () => {
  const ECHOES = [
    [7, IDLE_PROMPT, 'you’re at seven say done or keep going'],
    [7, IDLE_PROMPT, 'your eight seven say done or keep growing'],
    [0, 'Count from one.', 'count from one'],
    [0, 'Set 1 of 5: 12 reps.', 'set 1 of 5:12 raps'],
    [0, '21 reps. Go!', 'one reps go'],
    [2, 'Three to go.', 'three to go'],
    [10, 'Last one.', 'last one'],
    [11, 'Last one.', 'last one'],
    [11, 'New record! Keep going.', 'two record keep going'],
    [16, 'Keep going, or the set ends.', 'keep going or the set ends'],
    [0, 'Say skip, or more time.', 'say skip or more time'],
  ] as const

  it.each(ECHOES)('at %i, "%s" recognized as "%s" has no effect and hides no number', (repCount, prompt, echo) => {
    for (const echoDelayMs of [400, 1400, 6000]) {
      for (const reply of [null, ENGLISH.spellNumber(repCount + 1)[0], String(repCount + 1)]) {
        const { speakText, appendWords, getOutcome } = startSession(repCount)
        speakText(prompt)
        appendWords(reply ? `${echo} ${reply}` : echo, echoDelayMs)
        expect(getOutcome()).toMatchObject({ repCount: repCount + (reply ? 1 : 0), commands: [] })
      }
    }
  })

  it('yields no rep or command, whichever of its words are lost or misrecognized', () => {
    const errorsArbitrary = fc.array(fc.constantFrom('none', 'lost', 'misrecognized'), { minLength: 8, maxLength: 8 })
    fc.assert(
      fc.property(fc.constantFrom(...ECHOES), errorsArbitrary, fc.nat(1000), ([repCount, prompt], errors, delayMs) => {
        const { speakText, appendWords, getOutcome } = startSession(repCount)
        speakText(prompt)
        vi.advanceTimersByTime(delayMs)
        prompt.split(' ').forEach((word, index) => {
          appendWords({ none: word, lost: '', misrecognized: 'thing' }[errors[index] ?? 'none'], WORD_DURATION_MS)
        })
        expect(getOutcome()).toEqual({ repCount, maxRepCount: repCount, commands: [] })
      }),
      { seed: 1, numRuns: 500 }
    )
  })

  it('ignores a delayed echo that is split over several final results', () => {
    const { speakText, emitFinal, getOutcome } = startSession(7)
    speakText(IDLE_PROMPT)
    for (const text of ['you’re at 7', 'say', 'done', 'or keep going']) emitFinal(text)
    expect(getOutcome().commands).toEqual([])
  })

  it('accepts a command word that follows its own echo', () => {
    const { speakText, appendWords, getOutcome } = startSession(7)
    speakText('Keep going, or say done.')
    appendWords('keep going or say done done', 500)
    expect(getOutcome().commands).toEqual(['done'])
  })

  it('accepts an immediate reply on headphones, where there is no echo', () => {
    const { speakText, emitFinal, getOutcome } = startSession(7)
    speakText(IDLE_PROMPT)
    vi.runAllTimers()
    emitFinal('done', 800)
    expect(getOutcome().commands).toEqual(['done'])
  })

  it.each(['eight', 'next'])('counts "%s" while the app is speaking', text => {
    const { speakText, emitFinal, getOutcome } = startSession(7)
    speakText(IDLE_PROMPT)
    emitFinal(text, 1000)
    expect(getOutcome().repCount).toBe(8)
  })

  it.each([
    [26, 'New record!', 'twenty seven record', 27],
    [14, 'Now keep going!', 'now fifteen going', 15],
    [30, 'New record, and a milestone!', 'new 31 milestone', 31],
    [23, 'Just three to a record.', 'just twenty four a record', 24],
    [26, 'New record!', 'twenty eight record', 26],
    [31, 'Just three to a record.', 'just 32 a record', 31],
    [12, 'You’re at 12. Keep going.', 'you’re at thirteen keep going', 12],
    [8, 'Now keep going!', 'nine keep going', 8],
  ])('at %i, "%s" with a number in place of a word, "%s", gives %i', (repCount, prompt, transcript, expectedCount) => {
    const { speakText, appendWords, getOutcome } = startSession(repCount)
    speakText(prompt)
    appendWords(transcript, WORD_DURATION_MS)
    expect(getOutcome()).toMatchObject({ repCount: expectedCount, maxRepCount: expectedCount })
  })

  it('keeps a rep when the next echo contains the same number', () => {
    const { speakText, appendWords, getOutcome } = startSession(2)
    appendWords('three')
    speakText('Three to go.')
    appendWords('three to go', 500)
    expect(getOutcome().repCount).toBe(3)
  })
})

describe('status', () => {
  it('reports the trainee’s latest phrase, without the app’s speech', () => {
    const { speakText, appendWords, results } = startSession(6)
    for (const phrase of ['seven', 'so hard']) appendWords(phrase)
    vi.runAllTimers()
    speakText(IDLE_PROMPT)
    appendWords('your at seven say done or keep going', 500)
    expect([...new Set(results.map(({ recognizedText }) => recognizedText))]).toEqual(['seven', 'so', 'so hard'])
  })

  it('counts each rejected number once, and neither a repeated number nor one inside a sentence, until the next rep', () => {
    const { emitPartial, emitFinal, results } = startSession(0)
    const rejectedCounts = ['thirteen', 'fourteen', 'about fifty people', 'one', 'one'].map(text => {
      emitPartial(text)
      emitFinal(text, 500)
      return results.at(-1)?.rejectedNumberCount
    })
    expect(rejectedCounts).toEqual([1, 2, 2, 0, 0])
  })

  it('reports a count as provisional until its partial result has been unchanged for 1.5 s', () => {
    const { emitPartial, results } = startSession(5)
    emitPartial('six')
    vi.advanceTimersByTime(1499)
    expect(results).toMatchObject([{ repCount: 6, isProvisional: true }])
    vi.advanceTimersByTime(1)
    expect(results.at(-1)).toMatchObject({ repCount: 6, isProvisional: false })
  })

  it('limits a resynchronization by the time since listening started, whatever the clock’s origin', () => {
    vi.advanceTimersByTime(1_000_000)
    const { emitFinal, getOutcome } = startSession(5)
    for (const text of ['forty', 'forty one']) emitFinal(text)
    expect(getOutcome().repCount).toBe(5)
  })
})
