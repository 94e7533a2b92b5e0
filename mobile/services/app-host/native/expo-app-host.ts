import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { hide } from 'expo-splash-screen'
import { Linking } from 'react-native'

import { runBestEffort } from '../../best-effort'
import type { AppHost } from '../app-host'

const version = Constants.expoConfig?.version
if (version === undefined) throw new Error('The embedded app config has no `version`')

export const expoAppHost: AppHost = {
  version,
  generateUuid: randomUUID,
  openSystemSettings: () => runBestEffort(() => Linking.openSettings()),
  hideSplashScreen: hide,
}
