/** The languages of the interface and of voice counting, as BCP 47 tags. */
export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt-BR'] as const
export type Language = (typeof LANGUAGES)[number]

/** The language of the source code's messages, and of a device that lists no supported language. */
export const SOURCE_LANGUAGE = 'en' satisfies Language

export const getLanguageCode = (languageTag: string): string => languageTag.replace(/-.*/, '')
