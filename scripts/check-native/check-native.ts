import { mkdtempSync, realpathSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { checkAndroidProject } from './check-android-project'
import { checkBundles } from './check-bundles'
import { checkIosProject } from './check-ios-project'
import { checkPatches } from './check-patches'
import { checkTranslations } from './check-translations'
import { BUILD_VARIANTS } from './expectations'
import { prebuildProject } from './prebuild-project'

const checkNative = async (): Promise<void> => {
  console.log('Checking the library patches')
  checkPatches()
  const temporaryDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'upfold-native-')))
  try {
    for (const [index, variant] of BUILD_VARIANTS.entries()) {
      console.log(`Checking the ${variant.appVariant} projects ${variant.hasFirebase ? 'with' : 'without'} Firebase`)
      const projectDirectory = path.join(temporaryDirectory, `project-${index}`)
      prebuildProject(projectDirectory, variant)
      checkIosProject(projectDirectory, variant)
      await checkAndroidProject(projectDirectory, variant)
      checkTranslations(projectDirectory)
    }
    console.log('Checking the Hermes bundles')
    checkBundles(path.join(temporaryDirectory, 'export'))
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true })
  }
}

void checkNative()
