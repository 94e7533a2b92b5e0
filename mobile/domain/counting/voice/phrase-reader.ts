import type { Lexicon, Meaning } from './lexicon'
import { expandShortForm, MAX_STEP } from './number-forms'

/** `endIndex` is the index of the first word after the phrase. `isExact` is false when one of its words is a homophone. */
type Reading = { meaning: Meaning; isExact: boolean; endIndex: number }

const isNumberReading = ({ meaning }: Reading): boolean => meaning.kind === 'number'

/** The phrases of `lexicon` that start at `words[startIndex]`, shortest first. */
const findReadings = (words: readonly string[], startIndex: number, lexicon: Lexicon): Reading[] => {
  const readings: Reading[] = []
  let phrase = ''
  let isExact = true
  for (let index = startIndex; index < words.length; index++) {
    const word = words[index] ?? ''
    const isLiteral = lexicon.phrasePrefixes.has(phrase + word)
    const homophonePhrase = phrase + (lexicon.homophones.get(word) ?? word)
    const literalMeaning = lexicon.meanings.get(phrase + word)
    const meaning = literalMeaning ?? lexicon.meanings.get(homophonePhrase)
    if (meaning) readings.push({ meaning, isExact: isExact && meaning === literalMeaning, endIndex: index + 1 })
    phrase = isLiteral ? phrase + word : homophonePhrase
    isExact &&= isLiteral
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

/** Whether the words after `reading` continue the count, although they could also extend `reading`. */
const precedesNextCount = (
  words: readonly string[],
  reading: Reading,
  expectedValue: number,
  lexicon: Lexicon
): boolean => {
  const { value } = reading.meaning
  if (value > expectedValue) return false
  if (value < expectedValue) return findFollowingValues(words, reading, lexicon).includes(expectedValue)
  // The text ends with the beginning of the successor: "two twenty, two".
  const remainingText = words.slice(reading.endIndex).join('')
  return (lexicon.spellings[value + 1] ?? []).some(spelling => spelling.startsWith(remainingText))
}

/** No number ends in one of its own magnitude, so "two twenty two twenty-five" does not start with 222. */
const precedesSimilarNumber = (words: readonly string[], reading: Reading, lexicon: Lexicon): boolean => {
  const { value } = reading.meaning
  return findFollowingValues(words, reading, lexicon).some(other => other >= value && other <= 2 * value)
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
    meaning: { kind: 'word', key: words[startIndex] ?? '', value: 0 },
    isExact: true,
    endIndex: startIndex + 1,
  }
  const shorterNumbers = readings.filter(isNumberReading)
  const pairStart = shorterNumbers.findLast(reading => startsConsecutivePair(words, reading, referenceValue, lexicon))
  if (pairStart) return pairStart
  if (longestReading.meaning.value === expectedValue) return longestReading
  // After a lost 101, "cent deux cent trois" starts with 102, not with 100 and 203.
  const isLongestInStep = longestReading.meaning.value === referenceValue + MAX_STEP
  const precedesSeparateNumber = (reading: Reading): boolean =>
    precedesNextCount(words, reading, expectedValue, lexicon) ||
    (!isLongestInStep && precedesSimilarNumber(words, reading, lexicon))
  return shorterNumbers.findLast(precedesSeparateNumber) ?? longestReading
}
