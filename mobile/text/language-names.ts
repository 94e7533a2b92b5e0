import { t } from '@lingui/core/macro'

import type { Language } from '@/mobile/domain/settings/languages'

/* eslint-disable lingui/no-unlocalized-strings -- An endonym is the same in every language. */
/** Each language in its own words, so that a trainee finds theirs from any other. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  'pt-BR': 'Português',
}
/* eslint-enable lingui/no-unlocalized-strings */

/** The name in the active language, for use inside a sentence. */
export const getLanguageName = (language: Language): string =>
  ({
    en: t({ message: 'English', comment: 'Inside a sentence, after "in".' }),
    es: t({ message: 'Spanish', comment: 'Inside a sentence, after "in".' }),
    de: t({ message: 'German', comment: 'Inside a sentence, after "in".' }),
    fr: t({ message: 'French', comment: 'Inside a sentence, after "in".' }),
    'pt-BR': t({ message: 'Portuguese', comment: 'Inside a sentence, after "in".' }),
  })[language]
