import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold'
import { Saira_400Regular } from '@expo-google-fonts/saira/400Regular'
import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import type { ReactElement, ReactNode } from 'react'

import type { Api } from '@/mobile/api/open-api'
import { ApiProvider } from '@/mobile/ui/data/api-context'
import { refreshQueries } from '@/mobile/ui/data/query-client'
import { useSettingsQuery } from '@/mobile/ui/data/use-settings'
import { useTodayQuery } from '@/mobile/ui/data/use-today'
import { PageFrame } from '@/mobile/ui/ds/layout'
import { Spinner, ToastHost } from '@/mobile/ui/ds/surfaces'

import { FailureScreen } from './failure-screen'
import { LifecycleObserver } from './lifecycle-observer'
import { RootNavigator } from './root-navigator'
import { ThemeProvider } from './theme-provider'

const StartupStatus = ({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement => (
  <ThemeProvider theme="system">
    {error ? (
      <FailureScreen title="Your data can’t be opened" error={error} onRetry={onRetry} />
    ) : (
      <PageFrame>
        <Spinner label="Opening Upfold" />
      </PageFrame>
    )}
  </ThemeProvider>
)

const InitialDataGate = ({ children }: { children: ReactNode }): ReactElement => {
  const queryClient = useQueryClient()
  const settings = useSettingsQuery()
  const today = useTodayQuery()
  if (settings.data && today.data) return <ThemeProvider theme={settings.data.theme}>{children}</ThemeProvider>
  return <StartupStatus error={settings.error ?? today.error} onRetry={() => refreshQueries(queryClient)} />
}

/** Loads the fonts and opens the database, then shows the app. */
export const StartupGate = ({ loadApi }: { loadApi: () => Promise<Api> }): ReactElement => {
  const queryClient = useQueryClient()
  const [areFontsLoaded, fontError] = useFonts({ Saira_400Regular, Saira_600SemiBold, SairaCondensed_700Bold })
  const api = useQuery({
    queryKey: ['api'],
    queryFn: loadApi,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  })
  if (!api.data || !(areFontsLoaded || fontError)) return <StartupStatus error={api.error} onRetry={api.refetch} />
  return (
    <ApiProvider trpcClient={api.data.client} queryClient={queryClient}>
      <InitialDataGate>
        <RootNavigator />
        <LifecycleObserver />
        <ToastHost />
      </InitialDataGate>
    </ApiProvider>
  )
}
