import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'

import { runBestEffort } from '@/mobile/services/best-effort'
import { describeError } from '@/mobile/text/error-text'
import { useServices } from '@/mobile/ui/data/services-context'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'

export const HealthAccessError = ({ error }: { error: unknown }): ReactNode => {
  const { healthStore } = useServices()
  const settingsAction = { label: t`Open settings`, onPress: () => runBestEffort(healthStore.openSettings) }
  return Boolean(error) && <ErrorBanner message={describeError(error)} action={settingsAction} />
}
