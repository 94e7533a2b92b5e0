import { Platform } from 'react-native'

/** Android's current activity and its window. On iOS the window outlives every mount. */
export const activity = { isAlive: false, isScreenKeptOn: false, isSplashVisible: true }

export const destroyActivity = () => {
  if (Platform.OS === 'android') Object.assign(activity, { isAlive: false, isScreenKeptOn: false })
}

/** Expo holds this tag in a debug build only. */
const DEBUG_TAG = 'ExpoKeepAwakeDefaultTag'
const tags = new Set<string>()

const withActivity = (changeTag: (tag: string) => void) => async (tag: string) => {
  if (tag === DEBUG_TAG) return
  if (!activity.isAlive) throw new Error('The current activity is no longer available')
  changeTag(tag)
}

/** `ExpoKeepAwakeManager.kt`: the tags belong to the process, and only the first and last change the window's flag. */
export const keepAwakeModule = {
  activate: withActivity(tag => {
    if (tags.size === 0) activity.isScreenKeptOn = true
    tags.add(tag)
  }),
  deactivate: withActivity(tag => {
    if (tags.delete(tag) && tags.size === 0) activity.isScreenKeptOn = false
  }),
}

export const splashScreenModule = {
  preventAutoHideAsync: async () => true,
  hide: () => void (activity.isSplashVisible = false),
}
