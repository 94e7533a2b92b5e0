import { getElementAt } from '../../arrays'
import type { Lexicon, Meaning } from './lexicon'
import { expandShortForm } from './number-forms'

/** Below 20, so that "cent quatre-vingt-deux cent…" is not read as 180 and 200. */
const MAX_SIMILAR_DIFFERENCE = 15

/** `endIndex` is the index of the first word after the phrase. `isExact` is false when one of its words is a homophone. */
type Reading = { meaning: Meaning; isExact: boolean; endIndex: number }

const isNumberReading = ({ meaning }: Reading): boolean => meaning.kind === 'number'

/** The phrases of `lexicon` that start at `words[startIndex]`, shortest first. */
const findReadings = (words: readonly string[], startIndex: number, lexicon: Lexicon): Reading[] => {
  const readings: Reading[] = []
  let phrase = ''
  let isExact = true
  for (let index = startIndex; index < words.length; index++) {
    const word = getElementAt(words, index)
    const exactPhrase = phrase + word
    const homophonePhrase = phrase + (lexicon.homophones.get(word) ?? word)
    const exactMeaning = lexicon.meanings.get(exactPhrase)
    const meaning = exactMeaning ?? lexicon.meanings.get(homophonePhrase)
    if (meaning) readings.push({ meaning, isExact: isExact && meaning === exactMeaning, endIndex: index + 1 })

    // Longer phrases continue from the word as written if any can, and otherwise from its homophone.
    const isExactPrefix = lexicon.phrasePrefixes.has(exactPhrase)
    phrase = isExactPrefix ? exactPhrase : homophonePhrase
    isExact &&= isExactPrefix
    if (!lexicon.phrasePrefixes.has(phrase)) break
  }
  return readings
}

/** The numbers that can be read directly after `reading`. */
const findFollowingValues = (words: readonly string[], reading: Reading, lexicon: Lexicon): number[] =>
  findReadings(words, reading.endIndex, lexicon)
    .filter(isNumberReading)
    .map(({ meaning }) => meaning.value)

/** Whether `reading` and the words after it are the two numbers after `referenceValue`, in full or as short forms. */
const startsConsecutivePair = (
  words: readonly string[],
  reading: Reading,
  referenceValue: number,
  lexicon: Lexicon
): boolean =>
  expandShortForm(reading.meaning.value, referenceValue) === referenceValue + 1 &&
  findFollowingValues(words, reading, lexicon).some(
    value => expandShortForm(value, referenceValue + 1) === referenceValue + 2
  )

/** Whether the words after `reading` are the beginning of its successor: "two twenty, two". */
const precedesPartialSuccessor = (words: readonly string[], reading: Reading, lexicon: Lexicon): boolean => {
  const remainingText = words.slice(reading.endIndex).join('')
  return (lexicon.spellings[reading.meaning.value + 1] ?? []).some(spelling => spelling.startsWith(remainingText))
}

/** No number ends in one of its own magnitude, so "two twenty two twenty-five" does not start with 222. */
const precedesSimilarNumber = (words: readonly string[], reading: Reading, lexicon: Lexicon): boolean => {
  const { value } = reading.meaning
  const followingValue = findFollowingValues(words, reading, lexicon).at(-1) ?? 0
  return followingValue >= value && followingValue - value <= Math.min(value, MAX_SIMILAR_DIFFERENCE)
}

/**
 * Reads the longest phrase at `words[startIndex]`, unless a shorter one leaves words that continue the count from
 * `referenceValue`. After 19, "twenty one" is 20 and a short form of 21; after 99, "one hundred one hundred one" is 100
 * and 101.
 */
export const readPhrase = (
  words: readonly string[],
  startIndex: number,
  referenceValue: number,
  lexicon: Lexicon
): Reading => {
  const expectedValue = referenceValue + 1
  const readings = findReadings(words, startIndex, lexicon)
  const longestReading = readings.pop() ?? {
    meaning: { kind: 'word', key: getElementAt(words, startIndex), value: 0 },
    isExact: true,
    endIndex: startIndex + 1,
  }
  const shorterNumbers = readings.filter(isNumberReading)
  const pairStart = shorterNumbers.findLast(reading => startsConsecutivePair(words, reading, referenceValue, lexicon))
  if (pairStart) return pairStart
  if (longestReading.meaning.value === expectedValue) return longestReading

  const precedesSeparateNumber = (reading: Reading): boolean => {
    const { value } = reading.meaning
    if (precedesSimilarNumber(words, reading, lexicon)) return true
    // The trainee repeats a number that has counted, and then says the expected one.
    if (value < expectedValue && findFollowingValues(words, reading, lexicon).includes(expectedValue)) return true
    // Words that all form one number are split only after the expected number.
    const leavesWords = longestReading.endIndex < words.length
    return (value === expectedValue || leavesWords) && precedesPartialSuccessor(words, reading, lexicon)
  }
  return shorterNumbers.findLast(precedesSeparateNumber) ?? longestReading
}
