import { t } from '@lingui/core/macro'
import {
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from 'expo-notifications'
import { Platform } from 'react-native'

import type { NotificationChannel } from '../notifier'

type ChannelId = NotificationChannel | 'workout'

/** Android fixes a channel's importance and sound at creation, so a change of either needs a new channel id. */
const getChannels = (): Record<ChannelId, NotificationChannelInput> => ({
  rest: {
    name: t`Rest alerts`,
    description: t`Tells you when a rest is over.`,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    showBadge: false,
  },
  reminder: {
    name: t`Reminders`,
    description: t`Tells you when a workout is ready.`,
    importance: AndroidImportance.DEFAULT,
  },
  workout: {
    name: t`Workout in progress`,
    description: t`Shows your set, reps and rest during a workout.`,
    importance: AndroidImportance.LOW,
    showBadge: false,
  },
})

export const createChannel = async (channelId: ChannelId): Promise<void> => {
  if (Platform.OS === 'android') await setNotificationChannelAsync(channelId, getChannels()[channelId])
}

/** Setting an existing channel changes its texts and keeps the user's choices for it. */
export const translateChannels = async (): Promise<void> => {
  if (Platform.OS !== 'android') return
  const existingIds = (await getNotificationChannelsAsync()).map(({ id }) => id)
  for (const [channelId, channel] of Object.entries(getChannels())) {
    if (existingIds.includes(channelId)) await setNotificationChannelAsync(channelId, channel)
  }
}
