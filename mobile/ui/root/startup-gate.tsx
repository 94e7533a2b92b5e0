import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold'
import { Saira_400Regular } from '@expo-google-fonts/saira/400Regular'
import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold'
import { t } from '@lingui/core/macro'
import { useFonts } from 'expo-font'
import { memo, type ReactElement } from 'react'

import type { Api } from '@/mobile/api/open-api'
import { isRecoverableError } from '@/mobile/domain/backup/recoverable-error'
import { useActiveLocale } from '@/mobile/ui/data/use-active-locale'
import { PageFrame } from '@/mobile/ui/ds/layout'
import { Spinner, ToastHost } from '@/mobile/ui/ds/surfaces'

import { FailureScreen } from './failure-screen'
import { LifecycleObserver } from './lifecycle-observer'
import { RecoveryNavigator } from './recovery-navigator'
import { RootNavigator } from './root-navigator'
import { ThemeProvider } from './theme-provider'
import { useDataStatus } from './use-data-status'
import { useLocaleSync } from './use-locale-sync'

const AppScreens = memo(() => (
  <>
    <RootNavigator />
    <LifecycleObserver />
  </>
))

/** Loads the fonts and the data, then shows the app, or the recovery or failure screen after an error. */
export const StartupGate = ({ damageStore }: Pick<Api, 'damageStore'>): ReactElement => {
  const [areFontsLoaded, fontError] = useFonts({ Saira_400Regular, Saira_600SemiBold, SairaCondensed_700Bold })
  const { isLoaded, theme, error, reopenData } = useDataStatus(damageStore)
  useLocaleSync()
  useActiveLocale()
  const isLoadingFonts = !areFontsLoaded && !fontError
  const isLoadingData = !isLoaded && !error

  const renderContent = (): ReactElement => {
    if (isLoadingFonts || isLoadingData) {
      return (
        <PageFrame>
          <Spinner label={t`Opening Upfold`} />
        </PageFrame>
      )
    }
    if (!error) return <AppScreens />
    if (isRecoverableError(error)) return <RecoveryNavigator error={error} reopenData={reopenData} />
    return <FailureScreen title={t`Your data can’t be opened`} error={error} onRetry={reopenData} />
  }

  return (
    <ThemeProvider theme={theme}>
      {renderContent()}
      <ToastHost />
    </ThemeProvider>
  )
}
