export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export type NotificationText = { title: string; body: string }

/** `rest` is time-sensitive and exact; `reminder` is an ordinary notification. */
export type NotificationChannel = 'rest' | 'reminder'

/** Local notifications. None is shown while the app is in the foreground. */
export type Notifier = {
  getPermissionStatus: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  /** Opens the system page that allows exact alarms; null where alarms are always exact. */
  openExactAlarmSettings: (() => Promise<void>) | null
  /** Schedules for epoch milliseconds `at`, replacing any notification with the same `id`. Never prompts. */
  schedule: (at: number, text: NotificationText, options: { id: string; channel: NotificationChannel }) => Promise<void>
  /** Removes the pending or delivered notification `id`. An unknown `id` is not an error. */
  cancel: (id: string) => Promise<void>
  /** Names the existing channels in the system settings in the active language. */
  translateChannels: () => Promise<void>
}
