import { readLeadingDigits } from './digit-reader'
import { createNumberMeaning, normalizeText, type Lexicon, type Meaning } from './lexicon'
import { resemblesExpectedNumber } from './number-forms'
import { readPhrase } from './phrase-reader'

/** A number, another phrase of the language, or an unknown word. */
export type Token = {
  meaning: Meaning
  /** False when the recognizer wrote a homophone. */
  isExact: boolean
  /** The index of its first character in the transcript. */
  offset: number
  /** The count that the text before it suggests, which decides where joined numbers are split. */
  referenceValue: number
}

// Recognizers format consecutive numbers as times, phone numbers and amounts, so such punctuation separates nothing.
// Letters that follow digits directly are an ordinal's ending.
const LEXEME_PATTERN = /(\d(?:(?:[-:,./]|\) ?)?\d)*)\p{L}*|\p{L}[\p{L}\p{M}'’]*/gu
const DIGITS_END_PATTERN = /\d(?:[-:,./]|\) ?)?$/
const MAX_DIGITS_END_LENGTH = '0) '.length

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
    const addsRep = kind === 'next' || (kind === 'number' && resemblesExpectedNumber(value, referenceValue, lexicon))
    if (addsRep) referenceValue++
    else if (isExact) referenceValue = Math.max(referenceValue, value)
  }

  /** Splits `text`, a run of digits and punctuation at `offset`, into numbers. */
  const addDigitTokens = (text: string, offset: number): void => {
    // `startOffset` can lie inside a run of digits.
    let isContinuation = DIGITS_END_PATTERN.test(transcript.substring(offset - MAX_DIGITS_END_LENGTH, offset))
    let unreadDigits = text.replace(/\D/g, '')
    let textIndex = 0
    while (unreadDigits !== '') {
      const numberDigits =
        startValue === null ? unreadDigits : readLeadingDigits(unreadDigits, referenceValue, isContinuation, lexicon)
      // A digit that starts no number becomes an unknown word.
      const key = numberDigits ?? unreadDigits.charAt(0)
      const meaning: Meaning = numberDigits ? createNumberMeaning(Number(key)) : { kind: 'word', key, value: 0 }
      addToken(meaning, true, offset + textIndex)
      isContinuation = numberDigits !== null
      unreadDigits = unreadDigits.slice(key.length)
      // Advances past the punctuation between the digits too.
      for (const digit of key) textIndex = text.indexOf(digit, textIndex) + 1
    }
  }

  // A lexeme is a run of digits or a word. A phrase can span several words.
  const lexemes = [...transcript.slice(startOffset).matchAll(LEXEME_PATTERN)]
  const words = lexemes.map(([text, digitText]) => digitText ?? normalizeText(text))
  let phraseEndIndex = 0
  lexemes.forEach((lexeme, index) => {
    const digitText = lexeme[1]
    const offset = startOffset + lexeme.index
    if (digitText !== undefined) {
      addDigitTokens(digitText, offset)
    } else if (index >= phraseEndIndex) {
      const { meaning, isExact, endIndex } = readPhrase(words, index, referenceValue, lexicon)
      addToken(meaning, isExact, offset)
      phraseEndIndex = endIndex
    }
  })
  return tokens
}
