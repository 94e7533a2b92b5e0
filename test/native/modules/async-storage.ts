type Callback = (error: null, result?: unknown) => void

export const storedItems = new Map<string, string>()

export const asyncStorageModule = {
  getAllKeys: (callback: Callback) => callback(null, [...storedItems.keys()]),
  multiGet: (keys: string[], callback: Callback) => {
    const entries = keys.map(key => [key, storedItems.get(key) ?? null])
    callback(null, entries)
  },
  multiSet: (entries: [string, string][], callback: Callback) => {
    for (const [key, value] of entries) storedItems.set(key, value)
    callback(null)
  },
  multiRemove: (keys: string[], callback: Callback) => {
    for (const key of keys) storedItems.delete(key)
    callback(null)
  },
}
