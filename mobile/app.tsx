import { QueryClientProvider } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import type { Services } from './services/services'
import { createQueryClient } from './ui/data/query-client'
import { ServicesContext } from './ui/data/services-context'
import { ErrorBoundary } from './ui/root/error-boundary'
import { StartupGate } from './ui/root/startup-gate'

export const App = ({ services }: { services: Services }): ReactElement => {
  const [queryClient] = useState(createQueryClient)
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary crashReporter={services.crashReporter}>
            <StartupGate />
          </ErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </ServicesContext>
  )
}
