import assert from 'node:assert/strict'

import { runExpoTool } from '../expo-cli'
import {
  FIREBASE_MODULES,
  PARTLY_NATIVE_MODULES,
  PLATFORM_MODULES,
  SHARED_MODULES,
  type BuildVariant,
  type Platform,
} from './expectations'

/** Returns the sorted names of the Expo modules and React Native libraries that autolinking finds. */
export const findLinkedModules = (projectDirectory: string, platform: Platform): string[] => {
  const runCommand = <Result>(command: string, platformName: string): Result =>
    JSON.parse(runExpoTool('autolinking', [command, '--platform', platformName, '--json'], { cwd: projectDirectory }))
  const { modules } = runCommand<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform
  )
  const { dependencies } = runCommand<{ dependencies: object }>('react-native-config', platform)
  return [...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)])].sort()
}

export const checkLinkedModules = (
  linkedModules: string[],
  platform: Platform,
  { hasFirebase }: BuildVariant
): void => {
  const expectedModules = [
    ...SHARED_MODULES,
    ...PLATFORM_MODULES[platform],
    ...PARTLY_NATIVE_MODULES[platform],
    ...(hasFirebase ? FIREBASE_MODULES : []),
  ]
  assert.deepEqual(linkedModules, expectedModules.sort())
}
