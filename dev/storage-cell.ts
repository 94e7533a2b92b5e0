/** One value that a stand-in keeps outside the app's database. */
export type StorageCell<Value> = { getValue: () => Value; setValue: (value: Value) => void }

export const createMemoryCell = <Value>(initialValue: Value): StorageCell<Value> => {
  let currentValue = initialValue
  return {
    getValue: () => currentValue,
    setValue: value => {
      currentValue = value
    },
  }
}

/** Survives a reload. */
export const createBrowserCell = <Value>(name: string, initialValue: Value): StorageCell<Value> => {
  const storageKey = `upfold-dev.${name}`
  const storedJson = localStorage.getItem(storageKey)
  const cell = createMemoryCell(storedJson === null ? initialValue : (JSON.parse(storedJson) as Value))
  return {
    getValue: cell.getValue,
    setValue: value => {
      cell.setValue(value)
      localStorage.setItem(storageKey, JSON.stringify(value))
    },
  }
}
