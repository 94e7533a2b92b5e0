import { MAX_REPS_PER_SET } from '../rep-counter'
import { VOICE_COMMANDS, type VoiceCommand, type VoiceLanguage } from './voice-language'

export type Meaning = {
  kind: 'number' | 'next' | 'command' | 'filler' | 'quantityPrefix' | 'quantitySuffix' | 'word'
  /** Equal for all spellings of one meaning, such as "21" and "twenty-one", and for the synonyms of a command. */
  key: string
  /** 0 unless `kind` is 'number'. */
  value: number
  command?: VoiceCommand
}

/** A language, indexed by phrase. A phrase is written as its normalized words with nothing between them. */
export type Lexicon = {
  meanings: ReadonlyMap<string, Meaning>
  /** Every beginning of a phrase in `meanings`, letter by letter, because recognizers split compounds anywhere. */
  phrasePrefixes: ReadonlySet<string>
  /** Maps a homophone to the word that it sounds like. */
  homophones: ReadonlyMap<string, string>
  /** The phrases of each number, indexed by its value. */
  spellings: readonly (readonly string[])[]
  getSubstituteNumbers: VoiceLanguage['getSubstituteNumbers']
}

/** Keeps only the letters, in lower case and without accents. Converting to upper case first turns "ß" into "ss". */
export const normalizeText = (text: string): string =>
  text.toUpperCase().toLowerCase().normalize('NFD').replace(/\P{L}/gu, '')

export const createNumberMeaning = (value: number): Meaning => ({ kind: 'number', key: String(value), value })

const compileLexicon = (language: VoiceLanguage): Lexicon => {
  const meanings = new Map<string, Meaning>()
  const addPhrases = (phrases: readonly string[], kind: Meaning['kind']): void => {
    for (const key of phrases.map(normalizeText)) meanings.set(key, { kind, key, value: 0 })
  }
  // With one key, a result that revises "suivant" to "suivante" holds no new token.
  const addSynonyms = (phrases: VoiceLanguage['nextPhrases'], kind: Meaning['kind'], command?: VoiceCommand): void => {
    const meaning = { kind, key: normalizeText(phrases[0]), value: 0, command }
    for (const phrase of phrases) meanings.set(normalizeText(phrase), meaning)
  }
  addPhrases(language.fillerWords, 'filler')
  addPhrases(language.quantityPrefixes, 'quantityPrefix')
  addPhrases(language.quantitySuffixes, 'quantitySuffix')
  addSynonyms(language.nextPhrases, 'next')
  for (const command of VOICE_COMMANDS) addSynonyms(language.commands[command], 'command', command)

  const spellings = Array.from({ length: MAX_REPS_PER_SET + 1 }, (_, value) =>
    value === 0 ? [] : language.spellNumber(value).map(normalizeText)
  )
  spellings.forEach((phrases, value) => phrases.forEach(phrase => meanings.set(phrase, createNumberMeaning(value))))

  const phrasePrefixes = new Set<string>()
  for (const phrase of meanings.keys()) {
    for (let prefix = phrase; prefix !== '' && !phrasePrefixes.has(prefix); prefix = prefix.slice(0, -1)) {
      phrasePrefixes.add(prefix)
    }
  }
  const homophones = new Map(
    Object.entries(language.homophones).flatMap(([word, variants]) =>
      variants.map(variant => [normalizeText(variant), normalizeText(word)] as const)
    )
  )
  return { meanings, phrasePrefixes, homophones, spellings, getSubstituteNumbers: language.getSubstituteNumbers }
}

const lexiconCache = new WeakMap<VoiceLanguage, Lexicon>()

export const getLexicon = (language: VoiceLanguage): Lexicon => {
  const lexicon = lexiconCache.get(language) ?? compileLexicon(language)
  lexiconCache.set(language, lexicon)
  return lexicon
}
