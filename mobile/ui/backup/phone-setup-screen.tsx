import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { HealthAccessError } from '@/mobile/ui/components/health/health-access-error'
import { useServices } from '@/mobile/ui/data/services-context'
import { useHealthOptIn } from '@/mobile/ui/data/use-health-opt-in'
import { useNotificationPermission } from '@/mobile/ui/data/use-notification-permission'
import { useSettings } from '@/mobile/ui/data/use-settings'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Card, SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Paragraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

const HealthCard = (): ReactElement => {
  const { displayName } = useServices().healthStore
  const { healthSyncEnabled } = useSettings()
  const { enableSync, isPending, accessError } = useHealthOptIn()
  return (
    <Card>
      <Heading>{displayName}</Heading>
      <Paragraph>{t`Sync your next sessions, and put back any that you had synced before.`}</Paragraph>
      <HealthAccessError error={accessError} />
      {healthSyncEnabled ? (
        <SuccessBanner message={t`Sync is on.`} />
      ) : (
        <BorderedButton label={t`Turn on sync`} isBusy={isPending} onPress={() => enableSync()} />
      )}
    </Card>
  )
}

const NotificationsCard = (): ReactElement => {
  const { appHost } = useServices()
  const { remindersEnabled } = useSettings()
  const { status, requestPermission } = useNotificationPermission()
  return (
    <Card>
      <Heading>{t`Notifications`}</Heading>
      <Paragraph>
        {remindersEnabled
          ? t`Your reminders need them, and so does the alert when a rest ends while you’re in another app.`
          : t`Get an alert when a rest ends while you’re in another app.`}
      </Paragraph>
      {status === 'granted' ? (
        <SuccessBanner message={t`Notifications are allowed.`} />
      ) : (
        <BorderedButton
          label={status === 'denied' ? t`Open settings` : t`Allow notifications`}
          onPress={status === 'denied' ? appHost.openSystemSettings : requestPermission}
        />
      )}
    </Card>
  )
}

/** Follows a restore on a new phone. Permissions belong to a device, so no backup carries them. */
export const PhoneSetupScreen = ({ navigation }: RootScreenProps<'PhoneSetup'>): ReactElement => (
  <Page footer={<FilledButton label={t`Done`} onPress={navigation.goBack} />}>
    <PageHeader title={t`Set up this phone`} subtitle={t`Welcome back`} onBack={navigation.goBack} />
    <Paragraph>{t`Permissions don’t move with a backup, so choose them again here.`}</Paragraph>
    <HealthCard />
    <NotificationsCard />
    <Footnote>{t`You can change both later in Settings.`}</Footnote>
  </Page>
)
