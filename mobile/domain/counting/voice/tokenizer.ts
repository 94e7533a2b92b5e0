import { readLeadingDigits } from './digit-reader'
import { createNumberMeaning, normalizeText, type Lexicon, type Meaning } from './lexicon'
import { resemblesNextNumber } from './number-forms'
import { readPhrase } from './phrase-reader'

/** A number, another phrase of the language, or an unknown word. */
export type Token = {
  meaning: Meaning
  /** False when the recogniser wrote a homophone. */
  isExact: boolean
  /** The index of its first character in the transcript. */
  offset: number
  /** The count that the text before it suggests, which decides where joined numbers are split. */
  referenceValue: number
}

// Recognisers format consecutive numbers as times, phone numbers and amounts, so such punctuation separates nothing.
// Letters that follow digits directly are an ordinal's ending.
const LEXEME_PATTERN = /(\d(?:(?:[-:,./]|\) ?)?\d)*)\p{L}*|\p{L}[\p{L}\p{M}'’]*/gu
const DIGITS_END_PATTERN = /\d(?:[-:,./]|\) ?)?$/

/**
 * Tokenizes `transcript` from `startOffset` on, without fillers. `startValue` is the count before that offset, or null
 * for written text, whose digits are never joined numbers.
 */
export const readTokens = (
  transcript: string,
  startOffset: number,
  startValue: number | null,
  lexicon: Lexicon
): Token[] => {
  const tokens: Token[] = []
  let referenceValue = startValue ?? 0

  const addToken = (meaning: Meaning, isExact: boolean, offset: number): void => {
    const { kind, value } = meaning
    if (kind !== 'filler') tokens.push({ meaning, isExact, offset, referenceValue })
    if (kind === 'next' || (kind === 'number' && resemblesNextNumber(value, referenceValue, lexicon))) referenceValue++
    else if (isExact) referenceValue = Math.max(referenceValue, value)
  }

  const addDigitTokens = (text: string, offset: number): void => {
    let isContinuation = DIGITS_END_PATTERN.test(transcript.substring(offset - 3, offset))
    let digits = text.replace(/\D/g, '')
    for (let index = 0; digits !== '';) {
      const numberDigits =
        startValue === null ? digits : readLeadingDigits(digits, referenceValue, isContinuation, lexicon)
      const key = numberDigits ?? digits.charAt(0)
      addToken(numberDigits ? createNumberMeaning(Number(key)) : { kind: 'word', key, value: 0 }, true, offset + index)
      isContinuation = numberDigits !== null
      digits = digits.slice(key.length)
      if (digits !== '') for (const digit of key) index = text.indexOf(digit, index) + 1
    }
  }

  const lexemes = [...transcript.slice(startOffset).matchAll(LEXEME_PATTERN)]
  const words = lexemes.map(([text, digitText]) => digitText ?? normalizeText(text))
  let nextIndex = 0
  lexemes.forEach(({ 1: digitText, index: lexemeOffset }, index) => {
    if (digitText !== undefined) return addDigitTokens(digitText, startOffset + lexemeOffset)
    if (index < nextIndex) return
    const { meaning, isExact, endIndex } = readPhrase(words, index, referenceValue, lexicon)
    addToken(meaning, isExact, startOffset + lexemeOffset)
    nextIndex = endIndex
  })
  return tokens
}
