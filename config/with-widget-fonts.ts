import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins'

/** The name that expo-widgets gives to its target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget'

/** Embeds `fontPaths` in the iOS widget extension, which cannot use the fonts that the app loads. */
export const withWidgetFonts: ConfigPlugin<string[]> = (config, fontPaths) =>
  withXcodeProject(config, modConfig => {
    const { modResults: project, modRequest } = modConfig
    const targetDirectory = path.join(modRequest.platformProjectRoot, TARGET_NAME)
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME)
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid)
    }

    for (const fontPath of fontPaths) {
      const filepath = path.basename(fontPath)
      copyFileSync(path.resolve(modRequest.projectRoot, fontPath), path.join(targetDirectory, filepath))
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: TARGET_NAME,
        isBuildFile: true,
        project,
        targetUuid,
      })
    }

    const infoPlistPath = path.join(targetDirectory, 'Info.plist')
    const infoPlist = plist.parse(readFileSync(infoPlistPath, 'utf8'))
    infoPlist.UIAppFonts = fontPaths.map(fontPath => path.basename(fontPath))
    writeFileSync(infoPlistPath, plist.build(infoPlist))
    return modConfig
  })
