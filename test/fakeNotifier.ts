import { createFaultInjector, type FaultControls } from '@/dev/fault-injector'
import type {
  NotificationChannel,
  NotificationText,
  Notifier,
  PermissionStatus,
} from '@/mobile/services/notifier/notifier'

type PendingNotification = { id: string; at: number; text: NotificationText; channel: NotificationChannel }

type NotifierCall =
  { method: 'requestPermission' } | ({ method: 'schedule' } & PendingNotification) | { method: 'cancel'; id: string }

export type FakeNotifier = Notifier &
  FaultControls & {
    /** Every `requestPermission`, `schedule` and `cancel` call in order, including those that failed. */
    getCalls: () => NotifierCall[]
    getPending: () => PendingNotification[]
  }

export const createFakeNotifier = (): FakeNotifier => {
  const { controls, runCall } = createFaultInjector('Notifier')
  const calls: NotifierCall[] = []
  const pendingById = new Map<string, PendingNotification>()
  let hasRequestedPermission = false

  const getStatus = (): PermissionStatus => {
    if (controls.getFaultMode() === 'denied') return 'denied'
    return hasRequestedPermission ? 'granted' : 'undetermined'
  }

  return {
    ...controls,
    getPermissionStatus: () => runCall(getStatus),
    requestPermission: () => {
      calls.push({ method: 'requestPermission' })
      return runCall(() => {
        hasRequestedPermission = true
        return getStatus()
      })
    },
    openExactAlarmSettings: null,
    schedule: (at, text, { id, channel }) => {
      calls.push({ method: 'schedule', id, at, text, channel })
      return runCall(() => {
        if (getStatus() !== 'denied') pendingById.set(id, { id, at, text, channel })
      })
    },
    cancel: id => {
      calls.push({ method: 'cancel', id })
      return runCall(() => {
        pendingById.delete(id)
      })
    },
    translateChannels: async () => {},
    getCalls: () => [...calls],
    getPending: () => [...pendingById.values()],
  }
}
