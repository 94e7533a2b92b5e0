export type AppHost = {
  version: string
  generateUuid: () => string
  /** Opens the app's page in the system settings, where a refused permission can be granted. */
  openSystemSettings: () => void
  hideSplashScreen: () => void
  /** Restarts the app if the device's time zone has changed since launch. */
  applyTimeZoneChange: () => void
}
