import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import type { TestKind } from '@/mobile/domain/session/session-kinds'
import { RepEntryDialog } from '@/mobile/ui/components/rep-entry-dialog'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { resetStackToScreen } from '@/mobile/ui/navigation/routes'

export const TypedResultDialog = ({ kind, onClose }: { kind: TestKind; onClose: () => void }): ReactElement => {
  const [sessionId] = useState(useServices().appHost.generateUuid)
  const entry = useMutation(
    useApi().workout.enterTestResult.mutationOptions({
      ...NO_ERROR_TOAST,
      onSuccess: params => {
        onClose()
        resetStackToScreen('Summary', params)
      },
    })
  )
  return (
    <RepEntryDialog
      title={t`Your result`}
      prompt={t`How many sit-ups can you do in a row?`}
      isBusy={entry.isPending}
      error={entry.error}
      onSave={reps => entry.mutate({ sessionId, kind, reps })}
      onCancel={onClose}
    />
  )
}
