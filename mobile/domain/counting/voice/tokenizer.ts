import { readLexemes, type Lexeme } from './lexer'
import { OTHER_WORD, type WordMeaning } from './vocabulary'

/** A whole number phrase, "next", or any other word. `offset` is the index of its first character. */
export type Token = WordMeaning & { offset: number }

/** `endIndex` is the index of the first lexeme after the phrase. */
type NumberPhrase = { value: number; endIndex: number }

const ZERO_WORDS = new Set(['oh', 'o', 'zero', '0'])
const TEEN_SUFFIXES = new Set(['teen', 'team'])
/** A number before one of these words is a quantity ("five more"), not a count. */
const QUANTITY_WORDS = new Set(['more', 'left', 'second', 'seconds', 'minutes'])

const getValue = (lexemes: readonly Lexeme[], index: number): number => lexemes[index]?.meaning.value ?? 0
const getText = (lexemes: readonly Lexeme[], index: number): string => lexemes[index]?.text ?? ''

const isQuantitySuffix = (lexemes: readonly Lexeme[], index: number): boolean => {
  const text = getText(lexemes, index)
  return QUANTITY_WORDS.has(text) || (text === 'to' && getText(lexemes, index + 1) === 'go')
}

/** Whether the unit at `index` ends `phraseValue`: not the "one" of another "one hundred", nor the "to" of "to the". */
const isTrailingUnit = (lexemes: readonly Lexeme[], index: number, phraseValue: number): boolean => {
  const value = getValue(lexemes, index)
  if (value < 1 || value > 9) return false
  const nextText = getText(lexemes, index + 1)
  if ((nextText === 'hundred' || ZERO_WORDS.has(nextText)) && value === Math.floor(phraseValue / 100)) return false
  return !(lexemes[index]?.meaning.isHomophone && lexemes[index + 1]?.meaning.kind === 'other')
}

/** Adds the unit at `index` to a `value` that ends in twenty to ninety. */
const appendUnit = (lexemes: readonly Lexeme[], index: number, value: number): NumberPhrase => {
  const unit = getValue(lexemes, index)
  // In "two twenty two twenty one", the second "two" starts 221.
  const startsNextPhrase = unit * 100 + getValue(lexemes, index + 1) === value
  return value % 10 === 0 && value % 100 >= 20 && isTrailingUnit(lexemes, index, value) && !startsNextPhrase
    ? { value: value + unit, endIndex: index + 1 }
    : { value, endIndex: index }
}

/** Adds the 1 to 99 at `index`, after an optional "and", to `hundreds`. */
const appendRemainder = (lexemes: readonly Lexeme[], index: number, hundreds: number): NumberPhrase => {
  const remainderIndex = getText(lexemes, index) === 'and' ? index + 1 : index
  const remainder = getValue(lexemes, remainderIndex)
  return (remainder >= 10 && remainder < 100) || isTrailingUnit(lexemes, remainderIndex, hundreds)
    ? appendUnit(lexemes, remainderIndex + 1, hundreds + remainder)
    : { value: hundreds, endIndex: index }
}

const parseNumberPhrase = (lexemes: readonly Lexeme[], index: number): NumberPhrase => {
  const value = getValue(lexemes, index)
  if (value % 100 === 0) return appendRemainder(lexemes, index + 1, value)
  if (value > 9) return appendUnit(lexemes, index + 1, value)

  const nextText = getText(lexemes, index + 1)
  const nextValue = getValue(lexemes, index + 1)
  if (nextText === 'hundred') return appendRemainder(lexemes, index + 2, value * 100)
  if (value > 2) {
    return TEEN_SUFFIXES.has(nextText) ? { value: value + 10, endIndex: index + 2 } : { value, endIndex: index + 1 }
  }
  // The short forms "one twenty-eight" and "one oh five".
  if (nextValue >= 10 && nextValue < 100) return appendRemainder(lexemes, index + 1, value * 100)
  if (ZERO_WORDS.has(nextText) && isTrailingUnit(lexemes, index + 2, value * 100)) {
    return appendRemainder(lexemes, index + 2, value * 100)
  }
  return { value, endIndex: index + 1 }
}

/** Tokenizes `transcript` from `startOffset` on, without fillers. `referenceValue` precedes that offset. */
export const readTokens = (transcript: string, startOffset: number, referenceValue: number): Token[] => {
  const lexemes = readLexemes(transcript, startOffset, referenceValue)
  const tokens: Token[] = []
  let nextIndex = 0
  lexemes.forEach(({ meaning: { kind, isHomophone }, offset }, index) => {
    if (index < nextIndex || kind === 'filler') return
    const { value, endIndex } =
      kind === 'number' ? parseNumberPhrase(lexemes, index) : { value: 0, endIndex: index + 1 }
    if (isQuantitySuffix(lexemes, endIndex)) tokens.push({ ...OTHER_WORD, offset })
    else tokens.push({ kind, value, isHomophone: isHomophone && endIndex === index + 1, offset })
    nextIndex = endIndex
  })
  return tokens
}
