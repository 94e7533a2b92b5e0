import { MAX_LABEL_LENGTH, normalizeLabel } from './vocabulary'

const MAX_REPEATED_SETS = 100

const REST_PATTERN = /^(rest(ed)?( day)?|(day )?off|skip(ped)?|missed|sick|none|no|n a|pause|ruhetag|repos|descanso)$/
const DASH_PATTERN = /^[-–—/.]*$/
const UNIT_PATTERN = / ?(reps?|sit[- ]?ups?|crunch(es)?)\b\.?/g
const NUMBER_PATTERN = /^\+?\d+(\.\d*|,0+|,\d+(?=e))?(e[+-]?\d+)?$/
/** One digit and a group of three. With a longer first part, as in "50,100", the cell is a list of sets. */
const THOUSANDS_PATTERN = /^[1-9][,. '’]\d{3}$/

const parseWholeNumber = (text: string): number | null => {
  const value = NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN
  return Number.isInteger(value) ? value : null
}

export const repeatSet = (setCount: number, reps: number): number[] | null =>
  setCount > MAX_REPEATED_SETS ? null : Array<number>(setCount).fill(reps)

/** "20" or "3x20". People write the factors in both orders, so the smaller one is the number of sets. */
const parseTerm = (term: string): number[] | null => {
  const [first, second = 1, ...others] = term.split('x').map(parseWholeNumber)
  if (typeof first !== 'number' || second === null || others.length > 0) return null
  return repeatSet(Math.min(first, second), Math.max(first, second))
}

/** The sets in `cell`: none for an empty, zero or rest cell, and null when the cell is unreadable or ambiguous. */
export const parseRepsCell = (cell: string): number[] | null => {
  if (cell.length > MAX_LABEL_LENGTH) return null
  if (DASH_PATTERN.test(cell) || (!cell.startsWith('#') && REST_PATTERN.test(normalizeLabel(cell)))) return []
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(UNIT_PATTERN, '')
    .replace(/ ?(?:(?:sets? )?[x×*]|sets? of) ?/g, 'x')
    .replace(/^x|x$/, '')
    .trim()
  // "3.000" is 3 or 3,000, depending on the locale.
  if (THOUSANDS_PATTERN.test(text)) return text.endsWith('.000') ? null : [Number(text.replace(/\D/, ''))]
  if (NUMBER_PATTERN.test(text)) return parseTerm(text)
  // Two parts are a range ("15-20") or a score ("18/20"); three or more are sets.
  const separator = text.split(/[-/]/).length > 2 ? /\s*[-/]\s*/ : /[\s,;+|&]+/
  const terms = text.split(separator).filter(Boolean).map(parseTerm)
  return terms.length > 0 && terms.every(sets => sets !== null) ? terms.flat() : null
}
