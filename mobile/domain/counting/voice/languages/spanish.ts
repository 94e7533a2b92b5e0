import { toCardinal } from 'n2words/es-ES'

import type { VoiceLanguage } from '../voice-language'
import { getSixtySeventyConfusions, listSpellingVariants, type Substitution } from './number-variants'

const SUBSTITUTIONS: Substitution[] = [
  [/(.)uno$/, '$1una'],
  [/(.)uno$/, '$1un'],
  [/dieci/, 'diez y '],
  [/veinti/, 'veinte y '],
  [/^cien$/, 'ciento'],
  [/cientos/, 'cientas'],
]

export const SPANISH: VoiceLanguage = {
  // The default serves the Latin American regions that have no locale of their own.
  locales: ['es-US', 'es-ES', 'es-MX', 'es-CL', 'es-CO'],
  // n2words omits the accent of 16.
  spellNumber: value => listSpellingVariants(toCardinal(value).replace('dieciseis', 'dieciséis'), SUBSTITUTIONS),
  getSubstituteNumbers: getSixtySeventyConfusions,
  nextPhrases: ['siguiente'],
  commands: {
    // Not "hecho", which sounds like "ocho", or "listo", which also means "ready".
    done: ['terminé', 'terminado', 'he terminado', 'terminar', 'acabé', 'ya está'],
    undo: ['deshacer', 'borrar', 'borra', 'atrás'],
    skip: ['saltar', 'salta', 'omitir'],
    moreTime: ['más tiempo', 'más descanso'],
  },
  homophones: {
    siguiente: ['siguientes'],
    uno: ['un', 'una'],
    dos: ['tos'],
    cuatro: ['cuadro'],
    seis: ['sois'],
    siete: ['siente'],
    nueve: ['mueve', 'nuevo'],
    diez: ['dies'],
    doce: ['dose'],
    veinte: ['vente'],
    cien: ['sien'],
  },
  fillerWords: 'ah ay bueno buf dale eh em mm oh ok okay sí uf uy va vale vamos venga y ya'.split(' '),
  quantityPrefixes: 'falta faltan queda quedan otras otros solo últimas últimos'.split(' '),
  quantitySuffixes: ['más', 'menos', 'segundo', 'segundos', 'minuto', 'minutos'],
}
