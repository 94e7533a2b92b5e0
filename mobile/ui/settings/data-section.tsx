import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { DeleteAllDialog } from '@/mobile/ui/components/backup/delete-all-dialog'
import { HealthAccessError } from '@/mobile/ui/components/health/health-access-error'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useApi, useApiClient } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import { useHealthOptIn } from '@/mobile/ui/data/use-health-opt-in'
import { useSettings } from '@/mobile/ui/data/use-settings'
import { ActionRow, ToggleRow } from '@/mobile/ui/ds/controls'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { ExportRow, RestoreRows } from './backup-rows'

const HealthSyncToggle = (): ReactElement => {
  const { displayName } = useServices().healthStore
  const { enableSync, accessError } = useHealthOptIn()
  const optOut = useMutation(useApi().health.disableSync.mutationOptions())
  return (
    <>
      <ToggleRow
        label={t`Health sync`}
        description={t`Add finished sessions to ${displayName}`}
        value={useSettings().healthSyncEnabled}
        onChange={isEnabled => (isEnabled ? enableSync() : optOut.mutate())}
      />
      <HealthAccessError error={accessError} />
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
