import { describe, expect, it } from 'vitest'

import { ENGLISH } from '@/mobile/domain/counting/voice/languages/english'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'
import { createRange } from '@/test/support/ranges'

const createStream = (startRepCount: number) => {
  const counter = createVoiceCounter(startRepCount, ENGLISH)
  let timestampMs = 0
  let utteranceIndex = 0
  const emitResult = (transcript: string, isFinal: boolean, intervalMs: number) => {
    timestampMs += intervalMs
    const repCount = counter.processInput({ timestampMs, utteranceIndex, transcript, isFinal })
    if (isFinal) utteranceIndex++
    return repCount
  }
  return {
    emitFinal: (transcript: string, intervalMs = 2000) => emitResult(transcript, true, intervalMs),
    emitPartial: (transcript: string, intervalMs = 2000) => emitResult(transcript, false, intervalMs),
    setRepCount: counter.setRepCount,
  }
}

const countFinals = (startRepCount: number, transcripts: string[], intervalMs?: number) => {
  const { emitFinal } = createStream(startRepCount)
  return transcripts.map(transcript => emitFinal(transcript, intervalMs))
}

const countPartials = (startRepCount: number, transcripts: string[], intervalMs?: number) => {
  const { emitPartial } = createStream(startRepCount)
  return transcripts.map(transcript => emitPartial(transcript, intervalMs))
}

describe('the expected number', () => {
  it.each([
    ['five', 5],
    ['six', 6],
    ['seven', 7],
    ['four', 5],
    ['eight', 5],
    ['twelve', 5],
    ['12', 5],
    ['16', 5],
  ])('at 5, "%s" gives %i', (transcript, expected) => {
    expect(countFinals(5, [transcript])).toEqual([expected])
  })

  it.each([
    [20, 'Twenty-one.', 21],
    [21, '20 to', 22],
    [99, 'a hundred', 100],
    [100, 'one hundred and one', 101],
    [103, 'one oh four', 104],
    [127, 'one twenty-eight', 128],
    [127, '1:28', 128],
    [127, 'twenty eight', 128],
    [197, '$198', 198],
    [122, '123', 123],
    [0, '123', 3],
    [20, '2122', 22],
    [10, '1112', 12],
    [0, '123-4567', 7],
    [16, '(171) 819-2021', 21],
    [8, '9:10', 10],
    [4, '5:06', 6],
    [1, '2:03', 3],
    [202, '2:03', 203],
    [200, '2:03', 200],
    [99, 'one hundred one hundred one', 101],
    [101, 'a hundred and two hundred three', 103],
    [219, 'two twenty two twenty one', 221],
    [269, 'two seventy two seventy five', 270],
    [13, '40', 14],
    [13, 'for', 14],
    [89, 'nineteen', 90],
    [15, 'six team', 16],
    [3, 'for', 4],
    [11, 'well', 11],
    [4, 'fine', 4],
    [7, 'ugh neck', 7],
    [100, 'one hundred eighty one', 101],
    [11, 'well done', 11],
    [3, 'net', 4],
    [3, '4th', 4],
    [5, 'okay and six', 6],
    [0, 'one hundred', 0],
    [19, 'twenty five', 19],
    [6, '7:30', 6],
    [0, '0 000 99999999999999999999999', 0],
  ])('at %i, "%s" gives %i', (startRepCount, transcript, expected) => {
    expect(countFinals(startRepCount, [transcript])).toEqual([expected])
  })

  it('accepts half of the expected number only more than 1.5 s after a count', () => {
    expect(countFinals(22, ['twenty three', 'twenty floor'])).toEqual([23, 24])
    expect(countFinals(15, ['sixteen', 'several teen'])).toEqual([16, 17])
    expect(countFinals(22, ['twenty three', 'twenty there'], 1000)).toEqual([23, 23])
  })

  it('stops at 300', () => {
    expect(countFinals(299, ['three hundred', 'three hundred one', 'next'])).toEqual([300, 300, 300])
  })
})

describe('resynchronization', () => {
  it('follows two ascending numbers spoken separately', () => {
    expect(countFinals(5, ['eight', 'nine'])).toEqual([5, 9])
    expect(countPartials(6, ['9', '910'])).toEqual([6, 10])
    expect(countPartials(5, ['eight', 'eight nine'])).toEqual([5, 9])
  })

  it('resumes after a misrecognized number in joined digits', () => {
    expect(countFinals(13, ['141560171819'])).toEqual([19])
    expect(countPartials(15, ['601718', '60171819', '60171819702122'])).toEqual([18, 19, 22])
    expect(countFinals(15, ['2017'])).toEqual([15])
  })

  it('ignores two numbers in one result, and numbers that do not ascend', () => {
    expect(countFinals(5, ['eight nine'], 8000)).toEqual([5])
    expect(countFinals(5, ['nine', 'eight', 'twelve'], 8000)).toEqual([5, 5, 5])
  })

  it.each([
    [1599, 5],
    [1600, 9],
  ])('adds at most one rep per 0.8 s: results %i ms apart give %i', (intervalMs, expected) => {
    expect(countFinals(4, ['five', 'eight', 'nine'], intervalMs)).toEqual([5, 5, expected])
  })

  it('goes from 0 to at most 6', () => {
    expect(countFinals(0, ['five', 'six'], 20_000)).toEqual([0, 6])
    expect(countFinals(0, ['six', 'seven'], 20_000)).toEqual([0, 0])
    expect(countFinals(0, ['thirteen', 'fourteen', 'fifteen', 'one'], 20_000)).toEqual([0, 0, 0, 1])
  })

  it('accepts a number that accounts for the misrecognized phrases before it', () => {
    expect(countFinals(2, ['three', 'whoa', 'fine', 'the thing', 'seven'])).toEqual([3, 3, 3, 3, 7])
    expect(countFinals(2, ['three', 'whoa', 'fine', 'the thing', 'eight'])).toEqual([3, 3, 3, 3, 3])
  })
})

describe('counting in tens', () => {
  const UNITS = 'one two three four five six seven eight nine'.split(' ')
  const WORDS = ['ten', 'twenty', 'thirty', 'forty'].flatMap(tens => [...UNITS, tens])

  it.each([
    [10, 'one', 11],
    [10, 'two', 10],
    [10, 'ten', 10],
    [19, 'ten', 20],
    [55, '67', 55],
    [8, 'one', 8],
  ])('at %i, "%s" gives %i', (startRepCount, transcript, expected) => {
    expect(countFinals(startRepCount, [transcript])).toEqual([expected])
  })

  it('reaches 40 in separate results, in one transcript and in joined digits', () => {
    const digits = createRange(1, 40).map(value => value % 10 || value)
    const accumulateParts = (parts: unknown[], separator: string) =>
      parts.map((_, index) => parts.slice(0, index + 1).join(separator))
    expect(countFinals(0, WORDS)).toEqual(createRange(1, 40))
    expect(countPartials(0, accumulateParts(WORDS, ' ')).at(-1)).toBe(40)
    expect(countPartials(0, accumulateParts(digits, '')).at(-1)).toBe(40)
  })

  it('rejects a short form after a lost number, and resynchronizes on the next', () => {
    expect(countFinals(9, ['ten', 'two', 'three'])).toEqual([10, 10, 13])
    expect(countFinals(18, ['nine', 'one', 'two'])).toEqual([19, 19, 22])
  })
})

describe('"next"', () => {
  it('counts once each time it is said', () => {
    expect(countFinals(0, ['next', 'Next', 'next'], 900)).toEqual([1, 2, 3])
    expect(countPartials(0, ['next', 'next next', 'next next next'])).toEqual([1, 2, 3])
    expect(countFinals(0, ['next necks'])).toEqual([2])
  })

  it('counts once however many results repeat it', () => {
    const { emitPartial, emitFinal } = createStream(0)
    const counts = [emitPartial('next'), emitPartial('next'), emitFinal('Next', 500), emitFinal('next', 100)]
    expect(counts).toEqual([1, 1, 1, 1])
  })

  it('counts only the new words of cumulative final results', () => {
    expect(countFinals(2, ['3', '3 next', '3 next', '3 next next'])).toEqual([3, 4, 4, 5])
  })

  it('stays counted after a revision to one other word, but not to a sentence', () => {
    const { emitPartial, emitFinal } = createStream(0)
    expect([emitPartial('next'), emitFinal('mix', 300)]).toEqual([1, 1])
    expect([emitPartial('next'), emitFinal('next song please', 300)]).toEqual([2, 1])
  })

  it('ignores a screen reader that announces each count', () => {
    expect(countFinals(0, ['next', '1', 'next', '2', 'three', '3'], 800)).toEqual([1, 1, 2, 2, 3, 3])
  })
})

describe('revisions', () => {
  it.each([300, 1200, 2500])('retracts a count whose partial result is revised after %i ms', intervalMs => {
    const { emitPartial, emitFinal } = createStream(11)
    expect([emitPartial('twelve'), emitFinal('shelf', intervalMs)]).toEqual([12, 11])
    expect(countPartials(5, ['six', 'sixty'], 200)).toEqual([6, 5])
  })

  it('keeps the count on an empty final result', () => {
    const { emitPartial, emitFinal } = createStream(0)
    expect([emitPartial('one'), emitFinal(' ', 300)]).toEqual([1, 1])
  })

  it('keeps the count when the whole transcript is reformatted', () => {
    const transcripts = ['one two three four five six seven eight next', '12345678 next', '12345678 next next']
    expect(countPartials(0, transcripts)).toEqual([9, 9, 10])
  })

  it('continues when the transcript restarts without a final result', () => {
    expect(countPartials(0, ['1 2 3 4 5 6 7 8', '9', 'next', 'next next', 'next'])).toEqual([8, 9, 10, 11, 12])
  })
})

describe('sentences', () => {
  it.each([
    'I have to go to the shop for milk',
    'see you next week',
    'two coffees please',
    'for sales please press one and for support please press two',
    'it takes one or two tries',
    'the code is one two three four',
  ])('never counts "%s", word by word', sentence => {
    const { emitPartial, emitFinal } = createStream(0)
    const counts = sentence.split(' ').map((_, index, words) => emitPartial(words.slice(0, index + 1).join(' '), 200))
    expect(Math.max(...counts, emitFinal(sentence, 500))).toBe(0)
  })

  it('counts no quantity, and counts again after a sentence', () => {
    const transcripts = ['four', 'five more', 'this is really very hard', 'five', 'come on six']
    expect(countFinals(3, transcripts)).toEqual([4, 4, 4, 5, 6])
  })

  it('counts no remaining quantity that equals the expected number', () => {
    expect(countFinals(3, ['four', 'five to go', 'five'])).toEqual([4, 4, 5])
  })

  it.each([
    [19, 'this is so hard twenty', 2000, 20],
    [12, 'this is so hard 13', 2000, 13],
    [6, 'I can do this seven', 2000, 7],
    [16, 'I can do this seventeen', 5500, 17],
    [19, 'I think that twenty is enough', 2000, 19],
    [16, 'this is so hard eighteen', 2000, 16],
    [20, 'that was a good one', 2000, 20],
    [20, 'good one', 2000, 20],
    [4, 'another five', 2000, 4],
  ])('after a spoken %i, "%s" %i ms later gives %i', (spokenCount, transcript, intervalMs, expected) => {
    const counts = countFinals(spokenCount - 1, [String(spokenCount), transcript], intervalMs)
    expect(counts).toEqual([spokenCount, expected])
  })

  it('counts the number after a sentence, and the one after that', () => {
    expect(countFinals(15, ['sixteen', 'keep going or the set ends seventeen', 'eighteen'], 7000)).toEqual([16, 17, 18])
  })

  it.each([300, 1200, 2000])('stays at 20 when "one more" follows "twenty" after %i ms', intervalMs => {
    const { emitPartial, emitFinal } = createStream(19)
    const counts = [emitPartial('twenty'), emitPartial('twenty one', intervalMs), emitPartial('twenty one more', 300)]
    expect([...counts, emitFinal('twenty one more', 500)]).toEqual([20, 20, 20, 20])
  })

  it('keeps a settled count when the recognizer merges it into later words', () => {
    expect(countPartials(18, ['19', '19 20', '19 21 more'])).toEqual([19, 20, 20])
  })

  it('separates a sentence from counts at pauses within one utterance', () => {
    expect(countPartials(0, ['one', 'one this is so hard', 'one this is so hard next'])).toEqual([1, 1, 2])
  })
})

describe('setRepCount', () => {
  it('does not count consumed words again after an undo', () => {
    const { emitPartial, setRepCount } = createStream(4)
    emitPartial('five six next')
    setRepCount(6)
    expect([emitPartial('56 next', 300), emitPartial('56 next 7')]).toEqual([6, 7])
  })

  it('counts a number that is said again after an undo', () => {
    const { emitFinal, setRepCount } = createStream(6)
    emitFinal('seven')
    setRepCount(6)
    expect([emitFinal('seven', 100), emitFinal('seven')]).toEqual([6, 7])
  })

  it('continues from a tap in the middle of an utterance', () => {
    const { emitPartial, setRepCount } = createStream(0)
    emitPartial('next next')
    setRepCount(3)
    expect([emitPartial('next next'), emitPartial('next next next')]).toEqual([3, 4])
  })

  it('keeps its position in joined digits after the count jumps', () => {
    const { emitPartial, setRepCount } = createStream(0)
    emitPartial('123 next')
    setRepCount(0)
    expect([emitPartial('123 next'), emitPartial('123 next 1')]).toEqual([0, 1])
  })
})
