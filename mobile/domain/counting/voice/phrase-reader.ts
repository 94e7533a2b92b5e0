import type { Lexicon, Meaning } from './lexicon'

/** `endIndex` is the index of the first word after the phrase. `isExact` is false when one of its words is a homophone. */
type Reading = { meaning: Meaning; isExact: boolean; endIndex: number }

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

/**
 * Reads the longest phrase at `words[startIndex]`, unless a shorter one leaves words that continue the count from
 * `referenceValue`: "one hundred one hundred one" is 100 and 101.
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
  if (longestReading.meaning.value === expectedValue) return longestReading

  const precedesCount = ({ meaning: { kind, value }, endIndex }: Reading): boolean => {
    if (kind !== 'number') return false
    const nextValues = findReadings(words, endIndex, lexicon).map(({ meaning }) => meaning.value)
    // No number ends in a larger one of the same magnitude.
    if (nextValues.some(nextValue => nextValue > value && nextValue <= 2 * value)) return true
    if (value !== expectedValue) return value < expectedValue && nextValues.includes(expectedValue)
    // The successor's last digit ("twenty, one"), or its first word at the end of the text ("two twenty, two").
    const remainingText = words.slice(endIndex).join('')
    const successorSpellings = lexicon.spellings[value + 1] ?? []
    return nextValues.includes((value + 1) % 10) || successorSpellings.some(text => text.startsWith(remainingText))
  }
  return readings.findLast(precedesCount) ?? longestReading
}
