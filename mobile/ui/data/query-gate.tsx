import type { ReactNode } from 'react'

import { ErrorBanner, Spinner } from '@/mobile/ui/ds/surfaces'

import { describeError } from './error-text'

type QueryGateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  children: (data: Data) => ReactNode
}

/** Shows the loading or error state of `query` until it has data. */
export const QueryGate = <Data,>({ query, children }: QueryGateProps<Data>): ReactNode => {
  if (query.data !== undefined) return children(query.data)
  if (!query.error) return <Spinner label="Loading" />
  return (
    <ErrorBanner
      title="This couldn’t be loaded"
      message={describeError(query.error)}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  )
}

/** For a mutation with `NO_ERROR_TOAST`. A toast would be hidden behind a dialog. */
export const MutationError = ({ error }: { error: unknown }): ReactNode =>
  Boolean(error) && <ErrorBanner message={describeError(error)} />
