import { toCardinal } from 'n2words/en-US'

import type { VoiceLanguage } from '../voice-language'
import { getTeenConfusions } from './number-variants'

/** Recognizers turn the breath after a number into "th". 128 is also "a hundred and twenty-eight" and "one twenty-eight". */
const spellNumber = (value: number): string[] => {
  if (value < 100) return [toCardinal(value), `${toCardinal(value)}th`]
  const remainder = value % 100
  const multiplier = toCardinal(Math.floor(value / 100))
  const hundreds = value < 200 ? ['one hundred', 'hundred'] : [`${multiplier} hundred`]
  if (remainder === 0) return hundreds
  const beginnings = [
    ...hundreds.flatMap(text => [text, `${text} and`]),
    remainder < 10 ? `${multiplier} oh` : multiplier,
  ]
  return beginnings.map(text => `${text} ${toCardinal(remainder)}`)
}

/** "Thirteen" sounds like "thirty", and "hundred and one" like "hundred eighty-one". */
const getSubstituteNumbers = (value: number): number[] => {
  const remainder = value % 100
  return value > 100 && remainder > 0 && remainder < 10 ? [value + 80] : getTeenConfusions(value)
}

export const ENGLISH: VoiceLanguage = {
  locales: ['en-US', 'en-AU', 'en-CA', 'en-GB', 'en-IE', 'en-IN', 'en-NZ', 'en-SG', 'en-ZA'],
  spellNumber,
  getSubstituteNumbers,
  nextPhrases: ['next'],
  commands: { done: ['done'], undo: ['undo'], skip: ['skip'], moreTime: ['more time'] },
  homophones: {
    next: ['necks', 'nex', 'nest', 'net', 'text'],
    one: ['won', 'juan'],
    two: ['to', 'too', 'tu'],
    three: ['tree', 'free'],
    four: ['for', 'fore', 'forth'],
    five: ['fife', 'hive'],
    six: ['sex', 'sicks', 'sics', 'sticks'],
    seven: ['heaven'],
    eight: ['ate', 'eighth'],
    nine: ['nein', 'ninth'],
    ten: ['tan', 'tin'],
    teen: ['team'],
    thirty: ['dirty'],
    forty: ['fourty'],
    oh: ['o', 'zero'],
  },
  fillerWords: 'a ah and er hm hmm huh o oh ok okay oof ooh phew ugh uh um whew yeah yes'.split(' '),
  quantityPrefixes: ['another', 'last'],
  quantitySuffixes: ['more', 'left', 'to go', 'second', 'seconds', 'minutes'],
}
