/** The arguments of `String.replace` that turn one spelling into another. */
export type Substitution = readonly [pattern: RegExp, replacement: string]

/** Returns `spelling`, followed by the result of every combination of `substitutions`, applied in order. */
export const listSpellingVariants = (spelling: string, substitutions: readonly Substitution[]): string[] => {
  const variants = new Set([spelling])
  for (const [pattern, replacement] of substitutions) {
    for (const variant of [...variants]) variants.add(variant.replace(pattern, replacement))
  }
  return [...variants]
}

/** Pairs 13 to 19 with 30 to 90, as in "thirteen" and "thirty". */
export const getTeenConfusions = (value: number): number[] => {
  const remainder = value % 100
  const hundreds = value - remainder
  if (remainder >= 13 && remainder <= 19) return [hundreds + (remainder - 10) * 10]
  return remainder >= 30 && remainder % 10 === 0 ? [hundreds + remainder / 10 + 10] : []
}

export const getTensDigit = (value: number): number => Math.floor(value / 10) % 10

/** Pairs 60 to 69 with 70 to 79, as in "sesenta" and "setenta". */
export const getSixtySeventyConfusions = (value: number): number[] => {
  const tensDigit = getTensDigit(value)
  if (tensDigit === 6) return [value + 10]
  return tensDigit === 7 ? [value - 10] : []
}
