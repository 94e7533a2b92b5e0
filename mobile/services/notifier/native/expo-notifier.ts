import {
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications'
import pLimit from 'p-limit'
import { Linking, Platform } from 'react-native'

import type { Notifier } from '../notifier'
import { createChannel, translateChannels } from './android-channels'
import { removeNotification } from './remove-notification'

/** From Android 12, an alarm is exact only with the user's permission. */
const EXACT_ALARM_API_LEVEL = 31
/** iOS rejects, and Android drops, a date that has passed by the time the native call runs. */
const MIN_LEAD_TIME_MS = 2000

/** iOS truncates a trigger to whole seconds, which would end a rest early. */
const roundUpToSecond = (time: number): number => Math.ceil(time / 1000) * 1000

export const createExpoNotifier = (): Notifier => {
  // Serializes the native calls, so that a `cancel` cannot finish before an earlier `schedule`.
  const enqueueTask = pLimit(1)

  return {
    getPermissionStatus: async () => {
      // Android 13 reports `status: 'denied'` before the first prompt, so only `canAskAgain` identifies a denial.
      const { granted, canAskAgain } = await getPermissionsAsync()
      if (granted) return 'granted'
      return canAskAgain ? 'undetermined' : 'denied'
    },
    requestPermission: async () => {
      await createChannel('rest')
      const { granted } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      return granted ? 'granted' : 'denied'
    },
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
    schedule: (at, text, { id, channel }) =>
      enqueueTask(async () => {
        await removeNotification(id)
        await createChannel(channel)
        const now = Date.now()
        if (at <= now) return
        await scheduleNotificationAsync({
          identifier: id,
          content: { ...text, sound: true, interruptionLevel: channel === 'rest' ? 'timeSensitive' : 'active' },
          trigger: {
            type: SchedulableTriggerInputTypes.DATE,
            date: roundUpToSecond(Math.max(at, now + MIN_LEAD_TIME_MS)),
            channelId: channel,
          },
        })
      }),
    cancel: id => enqueueTask(() => removeNotification(id)),
    translateChannels: () => enqueueTask(translateChannels),
  }
}
