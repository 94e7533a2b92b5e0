import { registerWidgetTaskHandler } from 'react-native-android-widget'

import { healthConnectStore } from '../../health-store/native/health-connect-store'
import { createAndroidLiveActivity } from '../../live-activity/native/android-live-activity'
import { applySavedLanguageSettings } from '../../locale-source/apply-locale'
import { expoLocaleSource } from '../../locale-source/native/expo-locale-source'
import { androidWidgetPublisher, handleWidgetTask } from '../../widget-publisher/native/android-widget-publisher'
import type { PlatformAdapters } from '../platform-adapters'

export const currentPlatform: PlatformAdapters = {
  createServices: () => ({
    healthStore: healthConnectStore,
    liveActivity: createAndroidLiveActivity(),
    widgetPublisher: androidWidgetPublisher,
  }),
  registerHeadlessTasks: () =>
    registerWidgetTaskHandler(async task => {
      await applySavedLanguageSettings(expoLocaleSource)
      await handleWidgetTask(task)
    }),
}
