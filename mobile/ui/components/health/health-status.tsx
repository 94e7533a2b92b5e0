import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { match } from 'ts-pattern'

import type { StoredSession } from '@/mobile/domain/session/stored-session'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { ErrorBanner, InfoBanner, SuccessBanner } from '@/mobile/ui/ds/surfaces'

import { HealthAccessError } from './health-access-error'

export const HealthStatus = ({ session }: { session: StoredSession }): ReactElement | null => {
  const { displayName } = useServices().healthStore
  const retry = useMutation(useApi().health.retryWrite.mutationOptions(NO_ERROR_TOAST))
  return match(session.health.state)
    .with('off', () => null)
    .with('pending', () => <InfoBanner message={t`Saving to ${displayName}…`} />)
    .with('synced', () => <SuccessBanner message={t`Saved to ${displayName}`} />)
    .with('failed', () => (
      <>
        <ErrorBanner
          title={t`Not saved to ${displayName}`}
          message={t`The session is safe in your history.`}
          action={{ label: t`Retry`, onPress: () => retry.mutate({ sessionId: session.id }) }}
        />
        <HealthAccessError error={retry.error} />
      </>
    ))
    .exhaustive()
}
