import type { ExpoConfig } from 'expo/config'

export default (): ExpoConfig => ({
  name: 'Upfold',
  slug: 'upfold',
  scheme: 'upfold',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
})
