import type { Lexicon } from './lexicon'

/** A number may exceed the count by 2, which recovers one lost number. */
export const MAX_STEP = 2

/** Restores the leading digits that `value` omits: at a `repCount` of 127, 8 and 28 both stand for 128. */
export const expandShortForm = (value: number, repCount: number): number => {
  const modulus = value <= 10 ? 10 : 100
  if (value >= 100 || repCount < modulus) return value
  // Of the numbers that end in `value`, the nearest to the expected number.
  return value + Math.round((repCount + 1 - value) / modulus) * modulus
}

/** Whether `value` is the number after `repCount`, a short form of it, or a number that recognizers write for it. */
export const resemblesExpectedNumber = (value: number, repCount: number, lexicon: Lexicon): boolean =>
  expandShortForm(value, repCount) === repCount + 1 || lexicon.getSubstituteNumbers(repCount + 1).includes(value)
