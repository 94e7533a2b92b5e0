import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage'

import { replaceMissingGlyphs } from '@/mobile/text/missing-glyphs'

/** Anything outside the Latin blocks and the punctuation of the bundled fonts. */
const MISSING_GLYPH_PATTERN = /[^\n -~\u00a0-\u017f–—‘’‚“”„•…‹›€→−]/u
/** ICU reads `'` as an escape, and neither quote is escaped in the native string files. */
const STRAIGHT_QUOTE_PATTERN = /['"]/

/** A plural is listed by its name and type, and again with `#` if a branch shows its number. */
const listPlaceholders = (tokens: CompiledMessage): string[] =>
  [...tokens].flatMap(token => {
    if (typeof token === 'string') return []
    const [name, type, format] = token
    if (!format || typeof format !== 'object') return name
    if (!('other' in format)) throw new SyntaxError(`${type} "${name}" has no "other" branch`)
    const branches = Object.values(format).filter(Array.isArray)
    const hasNumber = branches.some(branch => branch.includes('#'))
    return [`${name}:${type}`, ...(hasNumber ? [`${name}:#`] : []), ...branches.flatMap(listPlaceholders)]
  })

const formatPlaceholders = (message: string): string =>
  [...new Set(listPlaceholders(compileMessageOrThrow(message)))].sort().join(', ')

const countDelimiters = (message: string): number => message.split('**').length - 1

/** The first reason why `translation` cannot replace `message`, or null. */
export const findTranslationFault = (message: string, translation: string | undefined): string | null => {
  if (!translation?.trim()) return 'missing translation'
  if (STRAIGHT_QUOTE_PATTERN.test(translation)) return 'straight quote; use a typographic one'
  const missingGlyph = MISSING_GLYPH_PATTERN.exec(replaceMissingGlyphs(translation))
  if (missingGlyph) return `the fonts lack "${missingGlyph[0]}"`
  const expectedPlaceholders = formatPlaceholders(message)
  try {
    const placeholders = formatPlaceholders(translation)
    if (placeholders !== expectedPlaceholders)
      return `placeholders are [${placeholders}], expected [${expectedPlaceholders}]`
  } catch {
    return 'invalid ICU syntax'
  }
  const delimiterCount = countDelimiters(translation)
  const hasMatchingKeyPhrases = delimiterCount % 2 === 0 && delimiterCount > 0 === countDelimiters(message) > 0
  return hasMatchingKeyPhrases ? null : 'the ** delimiters do not match the source'
}
