/** The identifiers of the scheduled notifications and of those in the notification shade. */
export const notifications = { pending: new Set<string>(), delivered: new Set<string>() }

const getPermission = async () => ({ granted: true, canAskAgain: true })

export const notificationModules = {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelsAsync: async () => [],
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: getPermission, requestPermissionsAsync: getPermission },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (identifier: string) => void notifications.delivered.delete(identifier),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier: string, _content: unknown, trigger: { type: string } | null) => {
      notifications[trigger?.type === 'date' ? 'pending' : 'delivered'].add(identifier)
      return identifier
    },
    cancelScheduledNotificationAsync: async (identifier: string) => void notifications.pending.delete(identifier),
  },
  ExpoTopicSubscriptionModule: {},
}
