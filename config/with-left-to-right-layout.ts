import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins'

/**
 * On a right-to-left Android phone, React Native would mirror the layout but not the SVG charts. iOS mirrors only an app
 * that has a right-to-left localization.
 */
export const withLeftToRightLayout: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    attributes['android:supportsRtl'] = 'false'
    // Without `tools:replace`, a library manifest that declares `true` fails the merge.
    const replacedNames = new Set(attributes['tools:replace']?.split(',')).add('android:supportsRtl')
    attributes['tools:replace'] = [...replacedNames].join(',')
    return modConfig
  })
