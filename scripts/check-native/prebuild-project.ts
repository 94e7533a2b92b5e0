import { cpSync, symlinkSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'

import { FIREBASE_FILES } from '@/config/firebase-files'

import { runExpoTool } from '../expo-cli'
import { PROJECT_ROOT } from '../project-root'
import type { BuildVariant } from './expectations'

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'config',
  'firebase.json',
  'mobile',
  'package.json',
  'react-native.config.js',
  'tsconfig.json',
]

const writePlaceholderFirebaseFiles = (projectDirectory: string, appId: string): void => {
  const androidConfig = { client: [{ client_info: { android_client_info: { package_name: appId } } }] }
  writeFileSync(path.join(projectDirectory, FIREBASE_FILES.android), JSON.stringify(androidConfig))
  writeFileSync(path.join(projectDirectory, FIREBASE_FILES.ios), plist.build({ BUNDLE_ID: appId }))
}

/** Copies the project to `projectDirectory` and generates `ios/` and `android/` there. */
export const prebuildProject = (projectDirectory: string, { appVariant, appId, hasFirebase }: BuildVariant): void => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true })
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction')
  if (hasFirebase) writePlaceholderFirebaseFiles(projectDirectory, appId)
  runExpoTool('cli', ['prebuild', '--no-install'], { cwd: projectDirectory, appVariant })
}
