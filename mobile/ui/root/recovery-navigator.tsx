import { t } from '@lingui/core/macro'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import type { RestoreSource } from '@/mobile/api/recovery/restore-source'
import { RestorePage } from '@/mobile/ui/backup/restore-page'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { RecoveryScreen, type RecoveryProps } from '@/mobile/ui/recovery/recovery-screen'

import { useNavigatorOptions } from './use-navigator-options'

const { Navigator, Screen } = createNativeStackNavigator<Record<'Recovery' | 'Restore', undefined>>()

/** Replaces `RootNavigator`, whose screens need a readable database. */
export const RecoveryNavigator = (props: RecoveryProps): ReactElement => {
  const client = useApiClient()
  const { containerProps, screenOptions } = useNavigatorOptions()
  const restoreSource = async (source: RestoreSource): Promise<void> => {
    await client.recovery.restoreSource.mutate(source)
    await props.reopenData()
  }
  return (
    <NavigationContainer {...containerProps}>
      <Navigator screenOptions={screenOptions}>
        <Screen name="Recovery">{() => <RecoveryScreen {...props} />}</Screen>
        <Screen name="Restore">
          {() => (
            <RestorePage
              safetyNote={t`A damaged file is set aside on this phone, not deleted.`}
              restoreSource={restoreSource}
            />
          )}
        </Screen>
      </Navigator>
    </NavigationContainer>
  )
}
