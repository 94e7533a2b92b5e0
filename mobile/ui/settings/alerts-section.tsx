import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { runBestEffort } from '@/mobile/services/best-effort'
import { ReminderTimePicker, TrainingDayPicker } from '@/mobile/ui/components/plan/training-schedule'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useServices } from '@/mobile/ui/data/services-context'
import { useNotificationPermission } from '@/mobile/ui/data/use-notification-permission'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { ActionRow, ToggleRow } from '@/mobile/ui/ds/controls'
import { Stack } from '@/mobile/ui/ds/layout'
import { Emphasis } from '@/mobile/ui/ds/typography'

export const AlertsSection = (): ReactElement => {
  const { appHost, notifier } = useServices()
  const { openExactAlarmSettings } = notifier
  const { remindersEnabled } = useSettings()
  const updateSettings = useUpdateSettings()
  const { status, requestPermission } = useNotificationPermission()
  const setRemindersEnabled = (isEnabled: boolean): void =>
    isEnabled
      ? requestPermission(() => updateSettings({ remindersEnabled: true }))
      : updateSettings({ remindersEnabled: false })
  return (
    <SettingsSection title={t`Days and alerts`}>
      <Stack gap="sm">
        <Emphasis>{t`Training days`}</Emphasis>
        <TrainingDayPicker />
      </Stack>
      <ToggleRow
        label={t`Reminders`}
        description={t`Only when a workout is ready for you`}
        value={remindersEnabled}
        onChange={setRemindersEnabled}
      />
      {remindersEnabled && <ReminderTimePicker />}
      {(status === 'denied' || status === 'undetermined') && (
        <ActionRow
          label={t`Allow notifications`}
          description={t`Needed for reminders, and for rest alerts while you’re in another app`}
          onPress={status === 'denied' ? appHost.openSystemSettings : requestPermission}
        />
      )}
      {status === 'granted' && openExactAlarmSettings && (
        <ActionRow
          label={t`On-time rest alerts`}
          description={t`Allow “Alarms & reminders”, or alerts can come late`}
          onPress={() => runBestEffort(openExactAlarmSettings)}
        />
      )}
    </SettingsSection>
  )
}
