import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'

import { describeError, getErrorCode } from '@/mobile/text/error-text'
import { ErrorBanner, Spinner } from '@/mobile/ui/ds/surfaces'

type QueryGateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  children: (data: Data) => ReactNode
}

/** Shows the loading or error state of `query` until it has data, and a warning above data that failed to refresh. */
export const QueryGate = <Data,>({ query, children }: QueryGateProps<Data>): ReactNode => {
  const { data, error } = query
  const renderError = (title: string): ReactNode => (
    <ErrorBanner
      title={title}
      message={describeError(error)}
      action={{ label: t`Retry`, onPress: () => query.refetch() }}
    />
  )
  if (data === undefined) return error ? renderError(t`This couldn’t be loaded`) : <Spinner label={t`Loading`} />
  // A deleted session stays as it was while its screen closes.
  const isOutdated = Boolean(error) && getErrorCode(error) !== 'sessionNotFound'
  return (
    <>
      {isOutdated && renderError(t`This may be out of date`)}
      {children(data)}
    </>
  )
}

/** For a mutation with `NO_ERROR_TOAST`. A toast would be hidden behind a dialog. */
export const MutationError = ({ error }: { error: unknown }): ReactNode =>
  Boolean(error) && <ErrorBanner message={describeError(error)} />
