import type { Services } from '../services'

/** What differs between iOS and Android, because each uses libraries that the other does not link. */
export type PlatformAdapters = {
  createServices: () => Pick<Services, 'healthStore' | 'liveActivity' | 'widgetPublisher'>
  /** Registers the tasks that the system runs without the app's UI. */
  registerHeadlessTasks: () => void
}
