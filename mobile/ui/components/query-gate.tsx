import { t } from '@lingui/core/macro'
import type { ReactElement, ReactNode } from 'react'

import { getErrorCode } from '@/mobile/domain/app-error'
import { describeError } from '@/mobile/text/error-text'
import { ErrorBanner, Spinner } from '@/mobile/ui/ds/surfaces'

type QueryState = { error: unknown; refetch: () => unknown }

const QueryError = ({ title, query }: { title: string; query: QueryState }): ReactElement => (
  <ErrorBanner
    title={title}
    message={describeError(query.error)}
    action={{ label: t`Retry`, onPress: () => query.refetch() }}
  />
)

/** The loading or error state of a query that has no data. */
export const QueryFallback = ({ query }: { query: QueryState }): ReactElement =>
  query.error ? <QueryError title={t`This couldn’t be loaded`} query={query} /> : <Spinner label={t`Loading`} />

type QueryGateProps<Data> = { query: QueryState & { data: Data | undefined }; children: (data: Data) => ReactNode }

/** Shows `QueryFallback` until `query` has data, and a warning above data that failed to refresh. */
export const QueryGate = <Data,>({ query, children }: QueryGateProps<Data>): ReactElement => {
  const { data, error } = query
  if (data === undefined) return <QueryFallback query={query} />
  // A deleted session stays as it was while its screen closes.
  const isOutdated = Boolean(error) && getErrorCode(error) !== 'sessionNotFound'
  return (
    <>
      {isOutdated && <QueryError title={t`This may be out of date`} query={query} />}
      {children(data)}
    </>
  )
}
