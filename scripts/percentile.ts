/** Nearest-rank percentile; NaN when `values` is empty. */
export const getPercentile = (values: readonly number[], percent: number): number =>
  Float64Array.from(values).sort()[Math.ceil((values.length * percent) / 100) - 1] ?? NaN

export const getMedian = (values: readonly number[]): number => getPercentile(values, 50)
