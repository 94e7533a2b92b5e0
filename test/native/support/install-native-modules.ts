import { randomUUID } from 'node:crypto'
import { rmSync } from 'node:fs'
import { afterAll, jest } from '@jest/globals'
import { AppState, NativeModules, Platform } from 'react-native'
import { version as nitroVersion } from 'react-native-nitro-modules/package.json'

import { version } from '@/package.json'

import { keepAwakeModule, splashScreenModule } from '../modules/activity'
import { asyncStorageModule } from '../modules/async-storage'
import { audioModule, speechModule } from '../modules/audio'
import { fileSystemModule, sandboxDirectory } from '../modules/file-system'
import { appConfigExtra } from '../modules/firebase'
import { healthConnectModule, healthKitMethods } from '../modules/health'
import { localizationModule } from '../modules/localization'
import { notificationModules } from '../modules/notifications'
import { closeDatabases, sqliteModule } from '../modules/sqlite'
import { androidWidgetModule, iosWidgetsModule } from '../modules/widgets'

const isIos = Platform.OS === 'ios'

/** Null is a module that the build does not link. jest-expo supplies a stub of every module that is not listed. */
const EXPO_MODULES: Record<string, object | null> = {
  ...notificationModules,
  ExpoAudio: audioModule,
  ExpoCrypto: { randomUUID },
  ExpoGo: null,
  ExpoKeepAwake: keepAwakeModule,
  ExpoLightSensor: {},
  ExpoLocalization: localizationModule,
  ExponentConstants: { executionEnvironment: 'bare', manifest: { version, extra: appConfigExtra } },
  ExpoSpeech: speechModule,
  ExpoSpeechRecognition: {},
  ExpoSplashScreen: splashScreenModule,
  ExpoSQLite: sqliteModule,
  ExpoUpdates: null,
  FileSystem: fileSystemModule,
  ...(isIos ? { ExpoWidgets: iosWidgetsModule } : { ExpoUI: null, ExpoWidgets: null }),
}

// jest-expo prefers a package's own stub to an entry of `expo.modules`, so the two lookup functions are wrapped.
const modulesCore = jest.requireMock<Record<string, (name: string) => object | null>>('expo-modules-core')
const findStub = modulesCore.requireOptionalNativeModule
modulesCore.requireOptionalNativeModule = name => (name in EXPO_MODULES ? EXPO_MODULES[name] : findStub(name))
modulesCore.requireNativeModule = name => {
  const nativeModule = modulesCore.requireOptionalNativeModule(name)
  if (!nativeModule) throw new Error(`Cannot find native module '${name}'`)
  return nativeModule
}

NativeModules.RNCAsyncStorage = asyncStorageModule
if (!isIos) Object.assign(NativeModules, { AndroidWidget: androidWidgetModule, HealthConnect: healthConnectModule })

/** A library binds every method of a Nitro object while it loads, so an unknown method throws only when called. */
const createHybridObject = (objectName: string) =>
  new Proxy(isIos ? healthKitMethods : {}, {
    get: (methods, name: string) =>
      methods[name] ??
      (() => {
        throw new Error(`${objectName}.${name} has no mock`)
      }),
  })

globalThis.NitroModulesProxy = { version: nitroVersion, createHybridObject }
globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() }
AppState.currentState = 'active'

afterAll(() => {
  closeDatabases()
  rmSync(sandboxDirectory, { recursive: true })
})
