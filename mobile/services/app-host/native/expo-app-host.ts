import { reloadAppAsync } from 'expo'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { hide } from 'expo-splash-screen'
import { Linking } from 'react-native'

import { runBestEffort } from '../../best-effort'
import type { AppHost } from '../app-host'

/** Longer than the usual interval between two presses, such as opening a dialog and confirming it. */
const IDLE_DELAY_MS = 3000

const version = Constants.expoConfig?.version
if (version === undefined) throw new Error('The embedded app config has no `version`')

const getTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone
const launchTimeZone = getTimeZone()

export const expoAppHost: AppHost = {
  version,
  generateUuid: randomUUID,
  openSystemSettings: () => runBestEffort(() => Linking.openSettings()),
  hideSplashScreen: hide,
  scheduleIdleTask: task => {
    const timer = setTimeout(task, IDLE_DELAY_MS)
    return () => clearTimeout(timer)
  },
  applyTimeZoneChange: () => {
    // Hermes caches the zone of `Date` for the life of the runtime, and React Native never resets that cache.
    if (getTimeZone() !== launchTimeZone) runBestEffort(() => reloadAppAsync('The time zone changed'))
  },
}
