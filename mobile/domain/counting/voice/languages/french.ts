import { toCardinal } from 'n2words/fr-FR'

import type { VoiceLanguage } from '../voice-language'
import { getTensDigit, listSpellingVariants, type Substitution } from './number-variants'

const SUBSTITUTIONS: Substitution[] = [
  [/(vingt|cent)s$/, '$1'],
  [/ et /, ' '],
  [/quatre-vingt-(un|onze)/, 'quatre-vingt et $1'],
  [/quatre-vingt-/, 'quatre-vingts '],
  [/deux cent /, 'deux cents '],
]

/** The words of Belgium and Switzerland, by tens digit. */
const REGIONAL_TENS: Record<number, string[]> = { 7: ['septante'], 8: ['huitante', 'octante'], 9: ['nonante'] }

const spellNumber = (value: number): string[] => {
  const tensDigit = getTensDigit(value)
  // The regional tens are as regular as "trente": 171 is spelled like 131.
  const regionalSpellings = (REGIONAL_TENS[tensDigit] ?? []).map(word =>
    toCardinal(value - tensDigit * 10 + 30).replace('trente', word)
  )
  return [toCardinal(value), ...regionalSpellings].flatMap(spelling => listSpellingVariants(spelling, SUBSTITUTIONS))
}

/** 71 to 79 and 91 to 99 end in "onze" to "dix-neuf", which are therefore their short forms too. */
const getSubstituteNumbers = (value: number): number[] => {
  const tensDigit = getTensDigit(value)
  return tensDigit === 7 || tensDigit === 9 ? [10 + (value % 10)] : []
}

export const FRENCH: VoiceLanguage = {
  locales: ['fr-FR', 'fr-BE', 'fr-CA', 'fr-CH'],
  spellNumber,
  getSubstituteNumbers,
  nextPhrases: ['suivant', 'suivante', 'suivants'],
  commands: {
    done: ['terminé', 'terminer', 'terminée', 'j’ai terminé', 'fini', 'finit', 'j’ai fini', 'c’est fini', 'stop'],
    undo: ['annuler', 'annule', 'annulez', 'retour'],
    skip: ['passer', 'passe', 'passez', 'on passe'],
    moreTime: ['plus de temps', 'plus de repos'],
  },
  homophones: {
    un: ['une'],
    deux: ['de', 'd’eux'],
    trois: ['troie', 'troyes'],
    quatre: ['cat', 'carte'],
    cinq: ['saint', 'sain'],
    six: ['scie', 'cis'],
    sept: ['cet', 'cette', 'set', 'sète'],
    neuf: ['œuf'],
    dix: ['dis', 'dit', 'disent'],
    douze: ['douce'],
    seize: ['cesse'],
    vingt: ['vin', 'vins', 'vain'],
    cent: ['sans', 'sang', 'sent'],
  },
  fillerWords: 'ah aïe allez bah ben bon et euh hop hum oh ok okay ouais ouf oui pff voilà'.split(' '),
  quantityPrefixes: ['encore', 'plus que', 'reste', 'restent', 'manque', 'juste'],
  quantitySuffixes: ['de plus', 'de moins', 'derniers', 'dernières', 'seconde', 'secondes', 'minute', 'minutes'],
}
