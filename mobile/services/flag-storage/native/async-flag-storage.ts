import AsyncStorage from '@react-native-async-storage/async-storage'

import type { FlagStorage } from '../flag-storage'

const KEY_PREFIX = 'upfold.flag.'

export const asyncFlagStorage: FlagStorage = {
  getFlag: async name => (await AsyncStorage.getItem(KEY_PREFIX + name)) !== null,
  setFlag: name => AsyncStorage.setItem(KEY_PREFIX + name, 'true'),
  clearFlag: name => AsyncStorage.removeItem(KEY_PREFIX + name),
  clearFlags: async () => {
    const keys = await AsyncStorage.getAllKeys()
    await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(KEY_PREFIX)))
  },
}
