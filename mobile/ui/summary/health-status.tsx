import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { match } from 'ts-pattern'

import { canHaveHealthSample } from '@/mobile/domain/health/health-span'
import type { StoredSession } from '@/mobile/domain/session/stored-session'
import { HealthAccessError, useHealthOptIn } from '@/mobile/ui/components/use-health-opt-in'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { useFlag } from '@/mobile/ui/data/use-flag'
import { BorderedButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Card, ErrorBanner, InfoBanner, SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Paragraph } from '@/mobile/ui/ds/typography'

type HealthProps = { session: StoredSession }

export const HealthStatus = ({ session }: HealthProps): ReactElement | null => {
  const { displayName } = useServices().healthStore
  const retry = useMutation(useApi().health.retryWrite.mutationOptions(NO_ERROR_TOAST))
  return match(session.health.state)
    .with('off', () => null)
    .with('pending', () => <InfoBanner message={`Saving to ${displayName}…`} />)
    .with('synced', () => <SuccessBanner message={`Saved to ${displayName}`} />)
    .with('failed', () => (
      <>
        <ErrorBanner
          title={`Not saved to ${displayName}`}
          message="The session is safe in your history."
          action={{ label: 'Retry', onPress: () => retry.mutate({ sessionId: session.id }) }}
        />
        <HealthAccessError error={retry.error} />
      </>
    ))
    .exhaustive()
}

export const HealthOffer = ({ session }: HealthProps): ReactElement | null => {
  const { displayName } = useServices().healthStore
  const { enableSync, isPending, refusalBanner } = useHealthOptIn()
  const { isSet: isAnswered, setFlag: markAnswered } = useFlag('healthOfferAnswered')
  if (!canHaveHealthSample(session) || session.health.state !== 'off' || isAnswered === undefined) return null
  if (isAnswered) return <Footnote isCentered>{displayName} sync is off. You can turn it on in Settings.</Footnote>
  return (
    <Card>
      <Heading>{displayName}</Heading>
      <Paragraph>Add this session and the next ones as workouts, with their time and reps?</Paragraph>
      {refusalBanner}
      <BorderedButton label="Turn on sync" isBusy={isPending} onPress={() => enableSync(session.id)} />
      <LinkButton label="Not now" onPress={markAnswered} />
    </Card>
  )
}
