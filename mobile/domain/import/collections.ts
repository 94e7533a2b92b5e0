/** The first item with the highest score above 0. */
export const findBestItem = <Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined => {
  const scores = items.map(getScore)
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0)
  return bestScore > 0 ? items[scores.indexOf(bestScore)] : undefined
}

/** A file repeats its dates and names on many rows. The cache lives as long as the returned function. */
export const memoizeByText = <Result>(computeResult: (text: string) => Result): ((text: string) => Result) => {
  const results = new Map<string, Result>()
  return text => {
    if (!results.has(text)) results.set(text, computeResult(text))
    return results.get(text) as Result
  }
}

export const groupItems = <Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}
