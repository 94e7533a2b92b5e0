import { healthKitStore } from '../../health-store/native/health-kit-store'
import { createIosLiveActivity } from '../../live-activity/native/ios-live-activity'
import { createIosWidgetPublisher } from '../../widget-publisher/native/ios-widget-publisher'
import type { PlatformAdapters } from '../platform-adapters'

export const currentPlatform: PlatformAdapters = {
  createServices: () => ({
    healthStore: healthKitStore,
    liveActivity: createIosLiveActivity(),
    widgetPublisher: createIosWidgetPublisher(),
  }),
  // The widget extension reads a stored timeline and never starts the app.
  registerHeadlessTasks: () => {},
}
