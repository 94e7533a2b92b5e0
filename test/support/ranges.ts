/** The integers from `first` to `last`, inclusive. */
export const createRange = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index)
