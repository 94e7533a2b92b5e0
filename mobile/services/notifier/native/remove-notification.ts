import { cancelScheduledNotificationAsync, dismissNotificationAsync } from 'expo-notifications'

/** Removes the notification `identifier`, whether it is pending or delivered. */
export const removeNotification = async (identifier: string): Promise<void> => {
  await cancelScheduledNotificationAsync(identifier)
  await dismissNotificationAsync(identifier)
}
