import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { ExportRow, RestoreRows } from '@/mobile/ui/backup/backup-rows'
import { useHealthOptIn } from '@/mobile/ui/components/use-health-opt-in'
import { useApi, useApiClient } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSettings } from '@/mobile/ui/data/use-settings'
import { ActionRow, ToggleRow } from '@/mobile/ui/ds/controls'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { DeleteAllDialog } from './delete-all-dialog'
import { SettingsSection } from './settings-section'

const HealthSyncToggle = (): ReactElement => {
  const { displayName } = useServices().healthStore
  const { enableSync, rejectionBanner } = useHealthOptIn()
  const optOut = useMutation(useApi().health.disableSync.mutationOptions())
  return (
    <>
      <ToggleRow
        label={t`Health sync`}
        description={t`Add finished sessions to ${displayName}`}
        value={useSettings().healthSyncEnabled}
        onChange={isEnabled => (isEnabled ? enableSync() : optOut.mutate())}
      />
      {rejectionBanner}
    </>
  )
}

export const DataSection = (): ReactElement => {
  const navigation = useRootNavigation()
  const { backup } = useApiClient()
  const [isDeleting, setIsDeleting] = useState(false)
  return (
    <SettingsSection title={t`Your data`}>
      <HealthSyncToggle />
      <ExportRow
        label={t`Export backup`}
        description={t`One file with everything, to keep or move`}
        exportFile={() => backup.exportBackup.mutate()}
      />
      <RestoreRows />
      <ExportRow
        label={t`Export CSV`}
        description={t`A row for each set, for spreadsheets`}
        exportFile={() => backup.exportCsv.mutate()}
      />
      <ActionRow
        label={t`Import history`}
        description={t`From another app or a spreadsheet`}
        onPress={() => navigation.navigate('Import')}
      />
      <ActionRow label={t`Delete all data`} color="danger" onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeleteAllDialog onClose={() => setIsDeleting(false)} />}
    </SettingsSection>
  )
}
