import { MAX_REPS_PER_SET } from '../rep-counter'
import { getWordMeaning, OTHER_WORD, type WordMeaning } from './vocabulary'

/** One word, or one number out of a digit string. `offset` is the index of its first character in the transcript. */
export type Lexeme = { text: string; offset: number; meaning: WordMeaning }

// Recognisers format consecutive numbers as times, phone numbers and amounts, so such punctuation separates nothing.
const LEXEME_PATTERN = /(\d(?:(?:[-:,./]|\) ?)?\d)*)(?:st|nd|rd|th)?|[a-z]+(?:['’][a-z]+)?/gi
const MAX_DIGIT_COUNT = String(MAX_REPS_PER_SET).length
/** An ascending run of this many digits is taken as counting, whatever follows it. */
const CONCLUSIVE_RUN_DIGIT_COUNT = 4
const RUN_STEPS = [1, 0, 2]

/** The number at `index` that repeats `value` or exceeds it by at most `maxStep`. */
const findSuccessor = (digits: string, index: number, value: number, maxStep: number): number | null => {
  const step = RUN_STEPS.find(candidate => candidate <= maxStep && digits.startsWith(String(value + candidate), index))
  return step === undefined ? null : value + step
}

const isAscendingRun = (digits: string, firstDigitCount: number, maxStep: number): boolean => {
  let value: number | null = Number(digits.slice(0, firstDigitCount))
  for (let index = firstDigitCount; index < Math.min(digits.length, CONCLUSIVE_RUN_DIGIT_COUNT);) {
    value = findSuccessor(digits, index, value, maxStep)
    if (value === null) return false
    index += String(value).length
  }
  return true
}

/** The first number in `digits`: "123" starts with 1 when `referenceValue` is 0, and is 123 when it is 122. */
const findLeadingNumber = (digits: string, referenceValue: number): number | null => {
  const wholeValue = Number(digits)
  if (wholeValue === referenceValue + 1) return wholeValue
  const isValidCount = wholeValue <= MAX_REPS_PER_SET
  // Lost numbers make a count jump forward, so a reading behind `referenceValue` is the less likely one.
  const getDistance = (value: number): number => Math.max(value - referenceValue, 3 * (referenceValue - value))
  let bestValue = isValidCount ? wholeValue : null
  for (let digitCount = 1; digitCount <= MAX_DIGIT_COUNT && digitCount * 2 <= digits.length; digitCount++) {
    const value = Number(digits.slice(0, digitCount))
    if (value === 0 || (isValidCount && value > referenceValue + 1)) continue
    const isNearer = bestValue === null || getDistance(value) < getDistance(bestValue)
    if (isNearer && isAscendingRun(digits, digitCount, isValidCount ? 1 : 2)) bestValue = value
  }
  return bestValue
}

/** The digits of `text`. "2:03" is 2 and 3 with a padded minute, unless `referenceValue` is nearer to 203. */
const extractDigits = (text: string, referenceValue: number): string => {
  const digits = text.replace(/\D/g, '')
  const isPaddedPair = /^\d:0\d$/.test(text) && Number(digits[2]) === Number(digits[0]) + 1
  return isPaddedPair && referenceValue < Number(digits) / 2 ? text.replace(':0', '') : digits
}

/** The length of a misrecognised number at the start of `digits`, if the count resumes after it; otherwise 0. */
const findMisrecognizedLength = (digits: string, referenceValue: number): number => {
  let run = ''
  for (let value = referenceValue + 2; run.length < CONCLUSIVE_RUN_DIGIT_COUNT; value++) run += value
  return Math.max(0, digits.lastIndexOf(run, MAX_DIGIT_COUNT))
}

const splitDigitString = (match: RegExpExecArray, referenceValue: number, lexemes: Lexeme[]): void => {
  const { 0: text, index: offset, input: transcript } = match
  const startsInsideDigitString = /\d(?:[-:,./]|\) ?)?$/.test(transcript.slice(Math.max(0, offset - 3), offset))
  let digits = extractDigits(text, referenceValue)
  let previousValue = referenceValue
  for (let index = 0; digits !== '';) {
    const successor = index > 0 || startsInsideDigitString ? findSuccessor(digits, 0, previousValue, 1) : null
    const value = successor ?? findLeadingNumber(digits, previousValue)
    const skippedDigits = value ? '' : digits.slice(0, findMisrecognizedLength(digits, previousValue))
    const part = skippedDigits || (!value || value === Number(digits) ? digits : String(value))
    if (skippedDigits === '') {
      const meaning: WordMeaning = value ? { kind: 'number', value, isHomophone: false } : OTHER_WORD
      lexemes.push({ text: part, offset: offset + index, meaning })
      previousValue = meaning.value
    }
    digits = digits.slice(part.length)
    if (digits !== '') for (const digit of part) index = text.indexOf(digit, index) + 1
  }
}

/** Splits `transcript` from `startOffset` on. `referenceValue` is the number that precedes that offset. */
export const readLexemes = (transcript: string, startOffset: number, referenceValue: number): Lexeme[] => {
  const lexemes: Lexeme[] = []
  let previousValue = referenceValue
  LEXEME_PATTERN.lastIndex = startOffset
  for (let match = LEXEME_PATTERN.exec(transcript); match; match = LEXEME_PATTERN.exec(transcript)) {
    const text = match[0].toLowerCase()
    if (match[1] === undefined) lexemes.push({ text, offset: match.index, meaning: getWordMeaning(text) })
    else splitDigitString(match, previousValue, lexemes)
    previousValue = lexemes.at(-1)?.meaning.value || previousValue
  }
  return lexemes
}
