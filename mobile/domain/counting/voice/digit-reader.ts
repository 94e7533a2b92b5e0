import { MAX_REPS_PER_SET } from '../rep-counter'
import type { Lexicon } from './lexicon'
import { MAX_STEP, resemblesExpectedNumber } from './number-forms'

const isValidCount = (digits: string): boolean => Number(digits) > 0 && Number(digits) <= MAX_REPS_PER_SET

const isWithinStep = (value: number, referenceValue: number, maxStep: number): boolean =>
  value > 0 && value >= referenceValue && value <= referenceValue + maxStep

/** Whether `value` comes directly after `prefix` in `digits`. A time pads its minutes: "5:06" is 5 and 6. */
const isFollowedBy = (digits: string, prefix: string, value: number): boolean =>
  digits.startsWith(String(value), prefix.length) || digits.slice(prefix.length) === `0${value}`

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
  if (isWithinStep(Number(digits), referenceValue, MAX_STEP)) return digits

  // Digits that could be one count are split only on stronger evidence.
  const isJoined = isContinuation || !isValidCount(digits)
  const allowedSteps = isJoined ? [0, 1, MAX_STEP] : [0, 1]
  const precedesStep = (prefix: string, step: number): boolean => isFollowedBy(digits, prefix, Number(prefix) + step)
  const resemblesExpected = (prefix: string): boolean =>
    resemblesExpectedNumber(Number(prefix), referenceValue, lexicon)

  // "2122" after 20.
  const continuesCount = (prefix: string): boolean =>
    isWithinStep(Number(prefix), referenceValue, Math.max(...allowedSteps)) &&
    (isContinuation || allowedSteps.some(step => precedesStep(prefix, step)))
  // "910" after 6.
  const followsLostNumbers = (prefix: string): boolean => isJoined && precedesStep(prefix, 1)
  // "123" after 20. Two digits alone are more likely one number.
  const isShortForm = (prefix: string): boolean =>
    resemblesExpected(prefix) && (isContinuation || (digits.length > 2 && precedesStep(prefix, 1)))
  // "6017" after 15.
  const isMisrecognizedNumber = (prefix: string): boolean =>
    isFollowedBy(digits, prefix, referenceValue + MAX_STEP) && (isContinuation || resemblesExpected(prefix))

  const prefixes = [3, 2, 1].map(digitCount => digits.slice(0, digitCount)).filter(isValidCount)
  return (
    prefixes.find(continuesCount) ??
    prefixes.find(followsLostNumbers) ??
    prefixes.find(isShortForm) ??
    prefixes.find(isMisrecognizedNumber) ??
    (isValidCount(digits) ? digits : null)
  )
}
