/** Shares one call of `load` among all callers, and calls it again after a rejection. */
export const cacheOnSuccess = <Value>(load: () => Promise<Value>): (() => Promise<Value>) => {
  let cachedPromise: Promise<Value> | null = null
  return () =>
    (cachedPromise ??= load().catch((error: unknown) => {
      cachedPromise = null
      throw error
    }))
}
