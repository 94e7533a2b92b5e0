import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { getTotalReps } from '@/mobile/domain/session/session'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatCount, formatFullDate } from '@/mobile/text/locale-format'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { MutationError, QueryGate } from '@/mobile/ui/data/query-gate'
import { useServices } from '@/mobile/ui/data/services-context'
import { DestructiveDialog } from '@/mobile/ui/ds/modals'
import { Emphasis, Paragraph } from '@/mobile/ui/ds/typography'
import { useSessionReport } from '@/mobile/ui/summary/use-session-report'

type DeleteSessionDialogProps = { sessionId: string; onClose: () => void; onDeleted?: () => void }

export const DeleteSessionDialog = ({ sessionId, onClose, onDeleted }: DeleteSessionDialogProps): ReactElement => {
  const { healthStore } = useServices()
  const reportQuery = useSessionReport(sessionId)
  const deletion = useMutation(useApi().history.deleteSession.mutationOptions(NO_ERROR_TOAST))
  const handleDeleted = (): void => {
    onClose()
    onDeleted?.()
  }
  return (
    <DestructiveDialog
      title="Delete this session?"
      confirmLabel="Delete"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate({ sessionId }, { onSuccess: handleDeleted })}
      onCancel={onClose}
    >
      <QueryGate query={reportQuery}>
        {({ session, deletionRevertsPlan }) => (
          <>
            <Emphasis>
              {formatFullDate(parseLocalDate(session.localDate))} · {formatCount(getTotalReps(session), 'rep')}
            </Emphasis>
            <Paragraph>
              Your stats, streak and level are recalculated. Badges stay.
              {deletionRevertsPlan && ` Your plan goes back to ${formatSessionTitle(session)}.`}
              {session.health.state !== 'off' && ` It’s also removed from ${healthStore.displayName}.`}
            </Paragraph>
          </>
        )}
      </QueryGate>
      <MutationError error={deletion.error} />
    </DestructiveDialog>
  )
}
