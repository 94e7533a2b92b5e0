import { t } from '@lingui/core/macro'
import {
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications'
import pLimit from 'p-limit'

import type { LiveActivityState } from '@/mobile/domain/widget/live-activity-state'
import { formatTimeWithSeconds } from '@/mobile/text/locale-format'
import { buildActivityContent, describeExpiredWorkout } from '@/mobile/widgets/activity-content'

import { runBestEffort } from '../../best-effort'
import { createChannel } from '../../notifier/native/android-channels'
import { removeNotification } from '../../notifier/native/remove-notification'
import type { LiveActivity } from '../live-activity'

const NOTIFICATION_ID = 'workout-activity'
const CHANNEL_ID = 'workout'

const postNotification = async (state: LiveActivityState): Promise<void> => {
  const { headline, detail, countdown } = buildActivityContent(state).current
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      // The library has no chronometer, so a rest shows its end time.
      title: countdown ? t`Rest until ${{ time: formatTimeWithSeconds(countdown.endsAt) }}` : headline,
      subtitle: state.title,
      body: detail,
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: CHANNEL_ID },
  })
}

/**
 * The library cannot time a notification out. If the process dies, this dismissible one replaces the ongoing one,
 * because both have the same identifier.
 */
const scheduleExpiry = async ({ totalReps, expiresAt }: LiveActivityState): Promise<void> => {
  const { headline, detail } = describeExpiredWorkout(totalReps)
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: headline, body: detail, sound: false },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: expiresAt, channelId: CHANNEL_ID },
  })
}

/** Android's equivalent of a live activity is an ongoing notification. */
export const createAndroidLiveActivity = (): LiveActivity => {
  const enqueueTask = pLimit(1)
  let isActive = false

  // In the foreground, only this notification is shown. It is presented after `scheduleNotificationAsync` has
  // resolved, so the activity can end at any point in between.
  setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowList: isActive && request.identifier === NOTIFICATION_ID,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
    handleSuccess: () => {
      if (!isActive) runBestEffort(() => dismissNotificationAsync(NOTIFICATION_ID))
    },
  })

  return {
    showActivity: state =>
      enqueueTask(async () => {
        isActive = true
        await createChannel(CHANNEL_ID)
        await scheduleExpiry(state)
        await postNotification(state)
      }),
    endActivity: () =>
      enqueueTask(() => {
        isActive = false
        return removeNotification(NOTIFICATION_ID)
      }),
  }
}
