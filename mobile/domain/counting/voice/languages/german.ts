import { toCardinal } from 'n2words/de-DE'

import type { VoiceLanguage } from '../voice-language'
import { getTeenConfusions, listSpellingVariants, type Substitution } from './number-variants'

const SUBSTITUTIONS: Substitution[] = [
  [/^zwei/, 'zwo'],
  [/hundertzwei/, 'hundertzwo'],
  [/^einhundert/, 'hundert'],
  [/hundert(.)/, 'hundertund$1'],
]

export const GERMAN: VoiceLanguage = {
  locales: ['de-DE', 'de-AT', 'de-CH'],
  spellNumber: value => listSpellingVariants(toCardinal(value), SUBSTITUTIONS),
  getSubstituteNumbers: getTeenConfusions,
  nextPhrases: ['nächste', 'nächster', 'nächstes'],
  commands: {
    // Not "fertig", which sounds like "vierzig".
    done: ['stopp', 'stop', 'Ende', 'geschafft', 'Schluss', 'beenden'],
    undo: ['zurück', 'rückgängig'],
    skip: ['überspringen', 'überspring', 'skip'],
    moreTime: ['mehr Zeit', 'mehr Pause', 'länger'],
  },
  homophones: {
    nächste: ['nächsten', 'next'],
    eins: ['ein', 'eine', 'einer', 'einen', 'einst', 'heinz', 'mainz'],
    drei: ['frei', 'brei'],
    vier: ['wir', 'für'],
    sechs: ['sex'],
    sieben: ['schieben'],
    acht: ['macht', 'nacht'],
    neun: ['neuen', 'neu'],
    zehn: ['zehen', 'zähne'],
    elf: ['elfe'],
  },
  fillerWords: 'ach ah äh ähm boah hm ja komm los oh ok okay puh so uff und'.split(' '),
  quantityPrefixes: ['noch', 'nur', 'letzte', 'letzten', 'weitere'],
  quantitySuffixes: ['mehr', 'übrig', 'fehlen', 'Sekunde', 'Sekunden', 'Minute', 'Minuten'],
}
