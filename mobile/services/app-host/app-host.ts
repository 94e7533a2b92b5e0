export type AppHost = {
  version: string
  generateUuid: () => string
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => void
  hideSplashScreen: () => void
  /** Runs `task` after a delay, so that it does not compete with the next press. The returned function cancels it. */
  scheduleIdleTask: (task: () => Promise<void>) => () => void
  /** Restarts the app if the device's time zone has changed since launch. */
  applyTimeZoneChange: () => void
}
