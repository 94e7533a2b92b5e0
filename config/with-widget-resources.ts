import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins'

import { PRIVACY_MANIFEST } from './privacy-manifest'
import { buildWidgetStringCatalog } from './with-native-translations'

/** The name that expo-widgets gives to its target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget'

/** The iOS widget extension shares no resource with the app. This adds `fontPaths`, its texts and the privacy manifest. */
export const withWidgetResources: ConfigPlugin<string[]> = (config, fontPaths) =>
  withXcodeProject(config, modConfig => {
    const { modResults: project, modRequest } = modConfig
    const targetDirectory = path.join(modRequest.platformProjectRoot, TARGET_NAME)
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME)
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid)
    }

    const addResource = (fileName: string, content: Buffer | string): void => {
      writeFileSync(path.join(targetDirectory, fileName), content)
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: fileName,
        groupName: TARGET_NAME,
        isBuildFile: true,
        project,
        targetUuid,
      })
    }

    for (const fontPath of fontPaths) {
      addResource(path.basename(fontPath), readFileSync(path.resolve(modRequest.projectRoot, fontPath)))
    }
    addResource('PrivacyInfo.xcprivacy', plist.build(PRIVACY_MANIFEST))
    addResource('Localizable.xcstrings', buildWidgetStringCatalog())

    const infoPlistPath = path.join(targetDirectory, 'Info.plist')
    const infoPlist = plist.parse(readFileSync(infoPlistPath, 'utf8'))
    infoPlist.UIAppFonts = fontPaths.map(fontPath => path.basename(fontPath))
    writeFileSync(infoPlistPath, plist.build(infoPlist))
    return modConfig
  })
