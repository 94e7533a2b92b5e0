import { QueryClientProvider } from '@tanstack/react-query'
import { useState, type ComponentType, type ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { openApi } from './api/open-api'
import { applyDeviceLocale, applySavedLanguageSettings } from './services/locale-source/apply-locale'
import type { Services } from './services/services'
import { ApiProvider } from './ui/data/api-context'
import { createQueryClient } from './ui/data/query-client'
import { ServicesContext } from './ui/data/services-context'
import { AnnouncerContext } from './ui/ds/surfaces'
import { ErrorBoundary } from './ui/root/error-boundary'
import { StaticFallback, ThemedFallback } from './ui/root/error-fallbacks'
import { StartupGate } from './ui/root/startup-gate'

/**
 * Returns the root component. Call it once per process: Android mounts the component again whenever it recreates the
 * activity, and all mounts share `services` and one API.
 */
export const createApp = (services: Services): ComponentType => {
  // Each locale source overrides the previous one: the device, the saved language settings, and then the database.
  applyDeviceLocale(services.localeSource)
  void applySavedLanguageSettings(services.localeSource)
  const { client, damageStore } = openApi(services)

  return function App(): ReactElement {
    const [queryClient] = useState(createQueryClient)
    return (
      // A render error that no boundary catches bypasses the global handler, and is reported with its message.
      <ErrorBoundary services={services} Fallback={StaticFallback}>
        <ServicesContext value={services}>
          <AnnouncerContext value={services.screenReader.enqueueAnnouncement}>
            <SafeAreaProvider>
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary services={services} Fallback={ThemedFallback}>
                  <ApiProvider trpcClient={client} queryClient={queryClient}>
                    <StartupGate damageStore={damageStore} />
                  </ApiProvider>
                </ErrorBoundary>
              </QueryClientProvider>
            </SafeAreaProvider>
          </AnnouncerContext>
        </ServicesContext>
      </ErrorBoundary>
    )
  }
}
