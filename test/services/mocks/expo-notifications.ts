import type { NotificationChannelInput, NotificationContentInput, NotificationHandler } from 'expo-notifications'
import { vi } from 'vitest'

import { reactNativeMock } from './react-native'

type NotificationRequest = {
  identifier: string
  content: NotificationContentInput
  trigger: { date?: number; channelId: string }
}

const createState = () => ({
  permission: { granted: false, canAskAgain: true },
  acceptsPrompt: true,
  channels: new Map<string, NotificationChannelInput>(),
  pending: new Map<string, NotificationRequest>(),
  delivered: new Map<string, NotificationRequest>(),
  /** Immediate requests whose `scheduleNotificationAsync` has resolved, and that are not yet presented. */
  inFlight: [] as NotificationRequest[],
  handler: null as NotificationHandler | null,
})

export const notificationCenter = createState()

export const resetNotificationCenter = () => void Object.assign(notificationCenter, createState())

/** Presents the in-flight requests as the library does in the foreground. */
export const presentNotifications = async (beforePresentation?: () => Promise<void>) => {
  for (const request of notificationCenter.inFlight.splice(0)) {
    const behavior = await notificationCenter.handler?.handleNotification({ request } as never)
    await beforePresentation?.()
    if (notificationCenter.permission.granted && (behavior?.shouldShowList || behavior?.shouldShowBanner)) {
      notificationCenter.delivered.set(request.identifier, request)
    }
    notificationCenter.handler?.handleSuccess?.(request.identifier)
  }
}

export const notificationsMock = {
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => notificationCenter.permission,
  requestPermissionsAsync: vi.fn(async () => {
    notificationCenter.permission = { granted: notificationCenter.acceptsPrompt, canAskAgain: false }
    return notificationCenter.permission
  }),
  setNotificationHandler: (handler: NotificationHandler) => void (notificationCenter.handler = handler),
  setNotificationChannelAsync: vi.fn(async (id: string, channel: NotificationChannelInput) => {
    notificationCenter.channels.set(id, channel)
  }),
  getNotificationChannelsAsync: async () => [...notificationCenter.channels.keys()].map(id => ({ id })),
  scheduleNotificationAsync: vi.fn(async (request: NotificationRequest) => {
    const { date, channelId } = request.trigger
    const isAndroid = reactNativeMock.Platform.OS === 'android'
    if (isAndroid && !notificationCenter.channels.has(channelId)) throw new Error(`Unknown channelId ${channelId}`)
    if (date === undefined) notificationCenter.inFlight.push(request)
    else if (Math.floor(date / 1000) * 1000 > Date.now()) notificationCenter.pending.set(request.identifier, request)
    else if (!isAndroid) throw new Error('The trigger interval must be positive')
  }),
  cancelScheduledNotificationAsync: async (id: string) => void notificationCenter.pending.delete(id),
  dismissNotificationAsync: async (id: string) => void notificationCenter.delivered.delete(id),
}
