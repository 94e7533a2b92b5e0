import { toCardinal } from 'n2words/pt-PT'

import type { VoiceLanguage } from '../voice-language'
import { getSixtySeventyConfusions, listSpellingVariants, type Substitution } from './number-variants'

const SUBSTITUTIONS: Substitution[] = [
  [/ um$/, ' uma'],
  [/dois$/, 'duas'],
  [/catorze/, 'quatorze'],
  [/deze/, 'deza'],
  [/^cem$/, 'cento'],
  [/zentos/, 'zentas'],
]

export const PORTUGUESE: VoiceLanguage = {
  locales: ['pt-BR', 'pt-PT'],
  // n2words has the European "dezasseis", "dezassete" and "dezanove" only.
  spellNumber: value => listSpellingVariants(toCardinal(value).replace('deza', 'deze'), SUBSTITUTIONS),
  getSubstituteNumbers: getSixtySeventyConfusions,
  nextPhrases: ['próximo', 'próxima'],
  commands: {
    // Not "feito", which sounds like "oito", or "pronto", which also means "ready".
    done: ['terminei', 'terminar', 'acabei', 'acabou'],
    undo: ['desfazer', 'desfaz', 'voltar', 'volta'],
    skip: ['pular', 'pula'],
    moreTime: ['mais tempo', 'mais descanso'],
  },
  homophones: {
    um: ['uma'],
    dois: ['dos'],
    três: ['trens'],
    quatro: ['quadro', 'quarto'],
    seis: ['meia', 'cês'],
    sete: ['set'],
    nove: ['move', 'novo'],
    dez: ['des'],
    doze: ['dose', 'doce'],
    cem: ['sem'],
  },
  fillerWords: 'ah ai bora e eh hum isso oh ok okay sim tá ufa ui vai vamos'.split(' '),
  quantityPrefixes: 'mais menos falta faltam resta restam só outras outros últimas últimos'.split(' '),
  quantitySuffixes: ['a mais', 'a menos', 'segundo', 'segundos', 'minuto', 'minutos'],
}
