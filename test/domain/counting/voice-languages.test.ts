import { describe, expect, it } from 'vitest'

import { getCommandWords, VOICE_LANGUAGES } from '@/mobile/domain/counting/voice/languages/registry'
import { normalizeText } from '@/mobile/domain/counting/voice/lexicon'
import { createVoiceCounter } from '@/mobile/domain/counting/voice/voice-counter'
import { getBiasPhrases, listRecognizerLocales } from '@/mobile/domain/counting/voice/voice-language'
import { createRange } from '@/test/support/ranges'

import {
  spellBelgianFrench,
  spellFrench,
  spellGerman,
  spellPortuguese,
  spellSpanish,
  spellSwissFrench,
} from './spoken-numbers'

const SPELLERS = { es: spellSpanish, de: spellGerman, fr: spellFrench, 'pt-BR': spellPortuguese }
const WORD_INTERVAL_MS = 200

const removeAccents = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '')

/** A counter that gets one partial result per word. Without `isGrowing`, a final result ends each phrase. */
const createStream = (language, startRepCount: number, { isGrowing = false, isAppSpeechForeign = false } = {}) => {
  const counter = createVoiceCounter(startRepCount, VOICE_LANGUAGES[language], { isAppSpeechForeign })
  let timestampMs = 0
  let utteranceIndex = 0
  let transcript = ''
  let maxRepCount = startRepCount
  const emitResult = (delayMs: number, isFinal: boolean) => {
    const repCount = counter.processInput({
      timestampMs: (timestampMs += delayMs),
      utteranceIndex,
      transcript,
      isFinal,
    })
    maxRepCount = Math.max(maxRepCount, repCount)
  }
  const appendWords = (text: string, delayMs = 2000) => {
    text.split(' ').forEach((word, index) => {
      transcript += ` ${word}`
      emitResult(index ? WORD_INTERVAL_MS : delayMs, false)
    })
    return maxRepCount
  }
  const emitPhrase = (text: string, delayMs?: number) => {
    appendWords(text, delayMs)
    if (isGrowing) counter.settlePhrase()
    else {
      emitResult(WORD_INTERVAL_MS, true)
      transcript = ''
      utteranceIndex++
    }
    const { repCount, command } = counter.takeResult()
    maxRepCount = Math.max(maxRepCount, repCount)
    return { repCount, maxRepCount, command }
  }
  const speakPrompt = (text: string, durationMs: number) =>
    counter.beginAppSpeech(text, timestampMs)(timestampMs + durationMs)
  return { appendWords, emitPhrase, speakPrompt }
}

/** Checks the count after each phrase, and that no partial result exceeded it, in both kinds of stream. */
const expectCounts = (language, startRepCount: number, phrases: string[], expected: number[]) => {
  for (const isGrowing of [false, true]) {
    const { emitPhrase } = createStream(language, startRepCount, { isGrowing })
    phrases.forEach((phrase, index) => {
      const repCount = expected[index]
      expect(emitPhrase(phrase), `"${phrase}", isGrowing: ${isGrowing}`).toEqual({
        repCount,
        maxRepCount: repCount,
        command: null,
      })
    })
  }
}

const STYLES = [
  ...Object.entries(SPELLERS).flatMap(([language, spellNumber]) => [
    [language, 'words', spellNumber],
    [language, 'capitals without accents', value => removeAccents(spellNumber(value)).toUpperCase()],
    [language, 'digits', String],
  ]),
  ['es', 'feminine forms', value => spellSpanish(value).replace(/uno$/, 'una').replace('cientos', 'cientas')],
  ['es', 'apocopated forms', value => spellSpanish(value).replace('iuno', 'iún').replace(/uno$/, 'un')],
  [
    'es',
    'split compounds',
    value =>
      spellSpanish(value).replace('dieci', 'diez y ').replace('veinti', 'veinte y ').replace('scientos', 's cientos'),
  ],
  [
    'de',
    'split compounds',
    value =>
      spellGerman(value)
        .replace(/hundert|und/g, ' $& ')
        .trim(),
  ],
  [
    'de',
    'colloquial forms',
    value => spellGerman(value).replace('einhundert', 'hundert').replaceAll('zwei', 'zwo').replace('ß', 'ss'),
  ],
  ['de', 'hundreds with "und"', value => spellGerman(value).replace(/hundert(.)/, 'hundert und $1')],
  ['fr', 'words without hyphens', value => spellFrench(value).replaceAll('-', ' ')],
  ['fr', 'words without plurals', value => spellFrench(value).replaceAll('-', ' ').replace(/ts$/, 't')],
  ['fr', 'hyphenated words', value => spellFrench(value).replaceAll(' ', '-')],
  ['fr', 'Belgian words', value => spellBelgianFrench(value).replaceAll('-', ' ')],
  ['fr', 'Swiss words', spellSwissFrench],
  [
    'pt-BR',
    'feminine forms',
    value => spellPortuguese(value).replace(/um$/, 'uma').replace('dois', 'duas').replace('zentos', 'zentas'),
  ],
  ['pt-BR', 'European words', value => spellPortuguese(value).replace('quatorze', 'catorze').replace('deze', 'deza')],
]

describe.each(STYLES)('%s as %s', (language, _, spellNumber) => {
  const values = createRange(1, 300)

  it('counts 1 to 300 without overshoot', () => {
    expectCounts(language, 0, values.map(spellNumber), values)
  })

  it('counts 1 to 300 without overshoot in one phrase with no pause', () => {
    const { appendWords, emitPhrase } = createStream(language, 0)
    expect(values.slice(0, -1).filter(value => appendWords(spellNumber(value), 850) > value)).toEqual([])
    expect(emitPhrase(spellNumber(300), 850).repCount).toBe(300)
  })

  it.each([1, 2])('follows every second number from %i', firstValue => {
    const recognizedValues = values.filter(value => value % 2 === firstValue % 2)
    expectCounts(language, 0, recognizedValues.map(spellNumber), recognizedValues)
  })
})

describe.each(Object.entries(SPELLERS))('counting rules in %s', (language, spellNumber) => {
  it.each([
    [5, [5], [5]],
    [5, [7], [7]],
    [5, [12], [5]],
    [5, [8, 9], [5, 9]],
    [0, [13, 14, 15, 1], [0, 0, 0, 1]],
    [10, [1], [11]],
    [10, [2], [10]],
  ])('at %i, %j gives %j', (startRepCount, values, expected) => {
    expectCounts(language, startRepCount, values.map(spellNumber), expected)
  })

  it.each([
    ['the full tens', (value: number) => value % 10 || value],
    ['1 to 10 only', (value: number) => value % 10 || 10],
    ['no hundreds', (value: number) => value % 100 || value],
  ])('counts to 300 in short forms, with %s', (_, shortenValue) => {
    const values = createRange(1, 300)
    expectCounts(language, 0, values.map(shortenValue).map(spellNumber), values)
  })
})

it.each([
  ['fr', 69, ['soixante dix', 'onze', 'douze'], [70, 71, 72]],
  ['fr', 95, ['seize', 'dix sept'], [96, 97]],
  ['fr', 9, ['soixante dix', 'quatre vingt dix'], [9, 9]],
  ['fr', 79, ['soixante dix'], [79]],
  ['fr', 83, ['quatre vingts'], [83]],
  ['fr', 98, ['cent deux', 'cent trois'], [98, 103]],
  ['de', 199, ['zwei hundert', 'zwei hundert', 'zwei hundert eins'], [200, 200, 201]],
  ['fr', 219, ['deux cent vingt', 'deux cent vingt', 'deux cent vingt et un'], [220, 220, 221]],
  ['fr', 1, ['de', 'Troyes'], [2, 3]],
  ['fr', 0, ['et un', 'et deux', 'allez trois', 'suivant', 'suivante'], [1, 2, 3, 4, 5]],
  ['es', 59, ['setenta', 'siguiente', 'siguiente'], [60, 61, 62]],
  ['de', 13, ['vierzig', 'und fünfzehn', 'nächste', 'nachster'], [14, 15, 16, 17]],
  ['de', 39, ['fertig'], [39]],
  ['pt-BR', 99, ['sem', 'próximo', 'proxima'], [100, 101, 102]],
])('in %s at %i, %j gives %j', expectCounts)

it('counts once when "next" is revised to a synonym after it has settled', () => {
  const { processInput } = createVoiceCounter(0, VOICE_LANGUAGES.fr)
  processInput({ timestampMs: 1000, utteranceIndex: 0, transcript: 'suivant', isFinal: false })
  expect(processInput({ timestampMs: 3000, utteranceIndex: 0, transcript: 'suivante', isFinal: true })).toBe(1)
})

const NON_COUNTING_PHRASES = {
  en: ['one more', 'one to go'],
  es: ['uno más', 'una más', 'queda una', 'un momento', 'dame un segundo', 'casi terminé', 'la siguiente canción'],
  de: ['noch eins', 'nur noch einer', 'ein bisschen', 'eine Sekunde', 'fast geschafft', 'bis nächste Woche'],
  fr: ['encore un', 'plus qu’un', 'un de plus', 'un peu', 'une seconde', 'presque fini', 'le morceau suivant'],
  'pt-BR': ['mais um', 'só mais uma', 'falta um', 'um pouco', 'uma pausa', 'quase terminei', 'a próxima música'],
}

describe.each(Object.entries(NON_COUNTING_PHRASES))('non-counting phrases in %s', (language, phrases) => {
  it.each(phrases)('"%s" is no rep and no command where 1 would count', phrase => {
    expect(createStream(language, 0).emitPhrase(phrase)).toMatchObject({ repCount: 0, command: null })
    for (const value of [10, 20, 30, 80, 100]) {
      expectCounts(language, value - 1, [VOICE_LANGUAGES[language].spellNumber(value)[0], phrase], [value, value])
    }
  })
})

it.each([
  [
    'es',
    { done: ['Terminé.', 'ya termine', 'ya está'], undo: ['deshacer'], skip: ['saltar'], moreTime: ['mas tiempo'] },
  ],
  ['de', { done: ['Stopp!', 'puh geschafft'], undo: ['zurück'], skip: ['über springen'], moreTime: ['mehr Zeit'] }],
  ['fr', { done: ['terminé', "j'ai fini"], undo: ['annulé'], skip: ['passer'], moreTime: ['plus de temps'] }],
  ['pt-BR', { done: ['terminei', 'ufa acabei'], undo: ['desfazer'], skip: ['pular'], moreTime: ['mais tempo'] }],
])('recognizes each command in %s', (language, commands) => {
  for (const isGrowing of [false, true]) {
    const { emitPhrase } = createStream(language, 1, { isGrowing })
    for (const [command, phrases] of Object.entries(commands)) {
      for (const phrase of phrases) expect(emitPhrase(phrase), phrase).toEqual({ repCount: 1, maxRepCount: 1, command })
    }
  }
})

describe('the app’s own speech', () => {
  const expectIgnoredEcho = (isAppSpeechForeign, language, repCount, prompt, echo) => {
    const durationMs = echo.split(' ').length * WORD_INTERVAL_MS
    for (const isGrowing of [false, true]) {
      for (const delayMs of [300, 800, 1400]) {
        const { speakPrompt, emitPhrase } = createStream(language, repCount, { isGrowing, isAppSpeechForeign })
        speakPrompt(prompt, durationMs)
        expect(emitPhrase(echo, delayMs)).toEqual({ repCount, maxRepCount: repCount, command: null })
        expect(emitPhrase(VOICE_LANGUAGES[language].spellNumber(repCount + 1)[0], 700).repCount).toBe(repCount + 1)
        expect(emitPhrase(VOICE_LANGUAGES[language].commands.done[0]).command).toBe('done')
      }
    }
  }

  it.each([
    ['es', 7, 'Llevas 7. Di «terminé» o sigue.', 'llevas siete di terminé o sigue'],
    ['es', 0, 'Cuenta desde uno en cada serie.', 'cuenta desde 1 en cada serie'],
    ['de', 2, 'Die letzten drei.', 'die letzten 3'],
    ['de', 20, 'Dein Rekord ist 21.', 'dein Rekord ist ein und zwanzig'],
    ['fr', 0, 'Dis « passer » ou « plus de temps » si tu veux.', 'dix passé ou plus de temps si tu veux'],
    ['fr', 79, 'Ton record est de 80.', 'ton record est de quatre vingts'],
    ['pt-BR', 8, 'Novo recorde!', 'nove recorde'],
    ['pt-BR', 7, 'Diga “terminei” ou continue.', 'terminei'],
  ])('in %s at %i, "%s" recognized as "%s" has no effect and hides no reply', (...parameters) => {
    expectIgnoredEcho(false, ...parameters)
  })

  it.each([
    ['fr', 6, 'Keep going, or the set ends.', 'qui gagne sept'],
    ['es', 0, 'Count from one in each set.', 'con 1'],
    ['de', 12, 'Keep going, or the set ends.', 'Ende'],
    ['pt-BR', 12, 'Sigue, o la serie termina.', 'terminei'],
    ['en', 8, 'Neuer Rekord!', 'nine ten'],
    ['en', 7, 'Llevas 7. Di «done» o sigue.', 'done'],
    ['es', 30, 'Keep going when you’re ready.', 'qui going buen llore di'],
  ])('counting in %s at %i, the foreign "%s" recognized as "%s" has no effect and hides no reply', (...parameters) => {
    expectIgnoredEcho(true, ...parameters)
  })

  it.each([400, 1000, 1500])('ignores the expected number %i ms into a foreign prompt of 1000 ms', delayMs => {
    const { speakPrompt, emitPhrase } = createStream('fr', 6, { isAppSpeechForeign: true })
    speakPrompt('Keep going, or the set ends.', 1000)
    expect(emitPhrase('sept', delayMs).maxRepCount).toBe(6)
  })
})

describe.each(Object.entries(VOICE_LANGUAGES))('the data of %s', (languageTag, language) => {
  it('recognizes the words that hints name', () => {
    const { next, ...commandWords } = getCommandWords(languageTag)
    const { emitPhrase } = createStream(languageTag, 0)
    expect(emitPhrase(next).repCount).toBe(1)
    expect(Object.values(commandWords).map(word => emitPhrase(word).command)).toEqual(Object.keys(commandWords))
  })

  it('gives no phrase two meanings', () => {
    const phraseGroups = [
      ...createRange(1, 300).map(language.spellNumber),
      ...Object.values(language.commands),
      language.nextPhrases,
      language.fillerWords,
      language.quantityPrefixes,
      language.quantitySuffixes,
    ]
    const phrases = phraseGroups.flatMap(group => [...new Set(group.map(normalizeText))])
    expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([])
  })

  it('stays within the 100 contextual strings that iOS advises', () => {
    expect(getBiasPhrases(language).length).toBeLessThanOrEqual(100)
  })
})

it.each([
  ['es', 'es-MX', ['es-MX', 'es-US']],
  ['es', 'es-AR', ['es-US']],
  ['de', 'de-DE', ['de-DE']],
  ['fr', 'fr-CH', ['fr-CH', 'fr-FR']],
  ['pt-BR', 'pt-PT', ['pt-PT', 'pt-BR']],
])('recognizes %s for the device locale %s as %j', (language, deviceLocale, expected) => {
  expect(listRecognizerLocales(VOICE_LANGUAGES[language], deviceLocale)).toEqual(expected)
})
