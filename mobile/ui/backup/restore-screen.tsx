import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { useApiClient } from '@/mobile/ui/data/api-context'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { RestorePage, type RestoreRequest } from './restore-page'

/** A file that shares no session with this phone comes from another phone, or from before "Delete all data". */
const isFromOtherInstall = ({ source, preview: { changes } }: RestoreRequest): boolean =>
  !('databaseName' in source) && changes?.lostSessionCount === changes?.localSessionCount

export const RestoreScreen = ({ navigation }: RootScreenProps<'Restore'>): ReactElement => {
  const client = useApiClient()
  return (
    <RestorePage
      safetyNote={t`Upfold keeps a copy of what is here now. You can go back to it from Settings.`}
      restoreSource={source => client.backup.restoreBackup.mutate(source)}
      onRestored={request => (isFromOtherInstall(request) ? navigation.replace('PhoneSetup') : navigation.goBack())}
    />
  )
}
