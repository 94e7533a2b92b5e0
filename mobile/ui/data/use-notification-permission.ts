import { useMutation, useQuery } from '@tanstack/react-query'

import type { PermissionStatus } from '@/mobile/services/notifier/notifier'

import { useApi } from './api-context'
import { DEVICE_QUERY } from './query-client'

type NotificationPermission = {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined
  requestPermission: (onGranted?: () => void) => void
}

export const useNotificationPermission = (): NotificationPermission => {
  const { settings } = useApi()
  const { data } = useQuery(settings.getNotificationPermission.queryOptions(undefined, DEVICE_QUERY))
  const { mutate } = useMutation(settings.requestNotificationPermission.mutationOptions())
  return { status: data, requestPermission: onGranted => mutate(undefined, { onSuccess: onGranted }) }
}
