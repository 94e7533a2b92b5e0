export const sumValues = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0)

/** NaN when `values` is empty. */
export const getMean = (values: readonly number[]): number => sumValues(values) / values.length

/** Like `Array.prototype.at`, for an `index` that an invariant guarantees. */
export const getElementAt = <Element>(elements: readonly Element[], index: number): Element => {
  const element = elements.at(index)
  if (element === undefined) throw new RangeError(`index ${index} is outside an array of length ${elements.length}`)
  return element
}
