/** `Intl` emits thin spaces and non-breaking hyphens, which the bundled fonts lack. */
export const replaceMissingGlyphs = (text: string): string =>
  text.replace(/[\u2009\u202f]/g, '\u00a0').replace(/\u2011/g, '-')
