const SMALL_NUMBER_WORDS = (
  'one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ')
const TENS_WORDS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety']

/** The words with which a trainee counts; recognisers accept them as hints. */
export const COUNTING_WORDS: readonly string[] = ['next', ...SMALL_NUMBER_WORDS, ...TENS_WORDS, 'hundred']

const HOMOPHONES: Readonly<Record<string, readonly string[]>> = {
  next: ['neck', 'necks', 'nex', 'nest', 'net', 'text'],
  one: ['won', 'juan'],
  two: ['to', 'too', 'tu'],
  three: ['tree', 'free'],
  four: ['for', 'fore', 'forth'],
  five: ['fife', 'hive', 'fine'],
  six: ['sex', 'sicks', 'sics', 'sticks'],
  seven: ['heaven'],
  eight: ['ate', 'hate', 'eighth'],
  nine: ['nein', 'none', 'mine', 'ninth'],
  ten: ['tan', 'tin'],
  twelve: ['well'],
  thirteen: ['teen', 'team'],
  thirty: ['dirty'],
  forty: ['fourty'],
}

/** Sounds that accompany counting, and so do not mark an adjacent number as talk. */
const FILLER_WORDS = 'a ah and er hm hmm huh o oh ok okay oof ooh phew ugh uh um whew yeah yes'.split(' ')

/** `value` is 0 unless `kind` is 'number'. */
export type WordMeaning = { kind: 'number' | 'next' | 'filler' | 'other'; value: number; isHomophone: boolean }

export const OTHER_WORD: WordMeaning = { kind: 'other', value: 0, isHomophone: false }

const createMeanings = (): ReadonlyMap<string, WordMeaning> => {
  const meanings = new Map<string, WordMeaning>([['next', { ...OTHER_WORD, kind: 'next' }]])
  const addNumber = (word: string, value: number): void => {
    meanings.set(word, { kind: 'number', value, isHomophone: false })
  }
  SMALL_NUMBER_WORDS.forEach((word, index) => addNumber(word, index + 1))
  TENS_WORDS.forEach((word, index) => addNumber(word, (index + 2) * 10))
  addNumber('hundred', 100)
  for (const word of FILLER_WORDS) meanings.set(word, { ...OTHER_WORD, kind: 'filler' })
  for (const [word, meaning] of [...meanings]) {
    if (meaning.kind === 'number') meanings.set(`${word}th`, meaning)
    for (const homophone of HOMOPHONES[word] ?? []) meanings.set(homophone, { ...meaning, isHomophone: true })
  }
  return meanings
}

const MEANINGS = createMeanings()

export const getWordMeaning = (lowercaseWord: string): WordMeaning => MEANINGS.get(lowercaseWord) ?? OTHER_WORD
