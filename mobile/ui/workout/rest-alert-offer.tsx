import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { runBestEffort } from '@/mobile/services/best-effort'
import { useServices } from '@/mobile/ui/data/services-context'
import { useFlag } from '@/mobile/ui/data/use-flag'
import { useNotificationPermission } from '@/mobile/ui/data/use-notification-permission'
import { InfoBanner } from '@/mobile/ui/ds/surfaces'

/** Requests the notification permission during a rest, and then the exact alarm permission if the platform has one. */
export const RestAlertOffer = (): ReactElement | null => {
  const { openExactAlarmSettings } = useServices().notifier
  const { status, requestPermission } = useNotificationPermission()
  const { isSet: isAnswered, setFlag: markAnswered } = useFlag('restAlertOfferAnswered')
  if (isAnswered !== false) return null
  if (status === 'undetermined') {
    return (
      <InfoBanner
        message={t`Get an alert when a rest ends while you’re in another app.`}
        action={{ label: t`Allow alerts`, onPress: () => requestPermission() }}
        onDismiss={markAnswered}
      />
    )
  }
  if (status !== 'granted' || !openExactAlarmSettings) return null
  const allowExactAlarms = (): void => {
    markAnswered()
    runBestEffort(openExactAlarmSettings)
  }
  return (
    <InfoBanner
      message={t`Rest alerts can come late unless you allow “Alarms & reminders” for Upfold.`}
      action={{ label: t`Open settings`, onPress: allowExactAlarms }}
      onDismiss={markAnswered}
    />
  )
}
