import { getElementAt, getMean } from '@/mobile/domain/arrays'

/** Nearest-rank percentile; NaN when `values` is empty. */
export const getPercentile = (values: readonly number[], percent: number): number =>
  Float64Array.from(values).sort()[Math.ceil((values.length * percent) / 100) - 1] ?? NaN

export const getMedian = (values: readonly number[]): number => getPercentile(values, 50)

/** The mean without the lowest and the highest `trimmedFraction` of `values`; NaN when `values` is empty. */
export const getTrimmedMean = (values: readonly number[], trimmedFraction: number): number => {
  const trimmedCount = Math.floor(values.length * trimmedFraction)
  return getMean([...values].sort((a, b) => a - b).slice(trimmedCount, values.length - trimmedCount))
}

/** The pair with the median ratio. Its two values were taken together, so a change in the machine's speed cancels. */
export const getMedianPair = <Pair extends { measured: number; baseline: number }>(pairs: readonly Pair[]): Pair => {
  const sortedPairs = [...pairs].sort((a, b) => a.measured / a.baseline - b.measured / b.baseline)
  return getElementAt(sortedPairs, Math.floor(pairs.length / 2))
}
