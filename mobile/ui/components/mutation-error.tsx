import type { ReactNode } from 'react'

import { describeError } from '@/mobile/text/error-text'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'

/** For a mutation with `NO_ERROR_TOAST`. A toast would be hidden behind a dialog. */
export const MutationError = ({ error }: { error: unknown }): ReactNode =>
  Boolean(error) && <ErrorBanner message={describeError(error)} />
