import { MAX_REPS_PER_SET } from '../rep-counter'
import type { Lexicon } from './lexicon'
import { MAX_STEP, resemblesNextNumber } from './number-forms'

/**
 * Recognizers join consecutive numbers. Returns the digits of the first number in `digits`, or null if they start with
 * none: "123" starts with 1 after a `referenceValue` of 0, and is 123 after 122. `isContinuation` is true when a number
 * is joined to the front of `digits`.
 */
export const readLeadingDigits = (
  digits: string,
  referenceValue: number,
  isContinuation: boolean,
  lexicon: Lexicon
): string | null => {
  const isInStep = (text: string, maxStep: number): boolean =>
    Number(text) > 0 && Number(text) >= referenceValue && Number(text) <= referenceValue + maxStep
  const isValidCount = (text: string): boolean => Number(text) > 0 && Number(text) <= MAX_REPS_PER_SET
  if (isInStep(digits, MAX_STEP)) return digits

  // A time pads its minutes: "5:06" is 5 and 6.
  const precedesValue = (prefix: string, value: number): boolean =>
    digits.startsWith(String(value), prefix.length) || digits.slice(prefix.length) === `0${value}`
  const startsRun = (prefix: string, steps: number[]): boolean =>
    steps.some(step => precedesValue(prefix, Number(prefix) + step))
  const resemblesNext = (prefix: string): boolean => resemblesNextNumber(Number(prefix), referenceValue, lexicon)

  // Digits that could be one count are split only on stronger evidence.
  const isJoined = isContinuation || !isValidCount(digits)
  const steps = isJoined ? [0, 1, MAX_STEP] : [0, 1]
  const rules: ((prefix: string) => boolean)[] = [
    // The count goes on.
    prefix => isInStep(prefix, Math.max(...steps)) && (isContinuation || startsRun(prefix, steps)),
    // It goes on after lost numbers.
    prefix => isJoined && startsRun(prefix, [1]),
    // It goes on in short forms. Two digits alone are more likely one number.
    prefix => resemblesNext(prefix) && (isContinuation || (digits.length > 2 && startsRun(prefix, [1]))),
    // It goes on after a misrecognized number.
    prefix => precedesValue(prefix, referenceValue + MAX_STEP) && (isContinuation || resemblesNext(prefix)),
  ]
  const prefixes = [3, 2, 1].map(digitCount => digits.slice(0, digitCount)).filter(isValidCount)
  for (const rule of rules) {
    const prefix = prefixes.find(rule)
    if (prefix) return prefix
  }
  return isValidCount(digits) ? digits : null
}
