import type { ReactElement } from 'react'

import { getTotalReps } from '@/mobile/domain/session/session'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatCount, formatFullDate } from '@/mobile/text/locale-format'
import { formatPlanSource, formatPlanTitle } from '@/mobile/ui/components/plan-text'
import { useApi } from '@/mobile/ui/data/api-context'
import { MutationDialog } from '@/mobile/ui/data/mutation-dialog'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { useServices } from '@/mobile/ui/data/services-context'
import { Emphasis, Paragraph } from '@/mobile/ui/ds/typography'
import { useSessionReport } from '@/mobile/ui/summary/use-session-report'

type DeleteSessionDialogProps = { sessionId: string; onClose: () => void; onDeleted?: () => void }

export const DeleteSessionDialog = ({ sessionId, onClose, onDeleted }: DeleteSessionDialogProps): ReactElement => {
  const { healthStore } = useServices()
  const reportQuery = useSessionReport(sessionId)
  return (
    <MutationDialog
      title="Delete this session?"
      confirmLabel="Delete"
      mutationOptions={useApi().history.deleteSession.mutationOptions()}
      variables={{ sessionId }}
      onClose={onClose}
      onDone={onDeleted}
    >
      <QueryGate query={reportQuery}>
        {({ session, badgeCodes, planAfterDeletion }) => (
          <>
            <Emphasis>
              {formatFullDate(parseLocalDate(session.localDate))} · {formatCount(getTotalReps(session), 'rep')}
            </Emphasis>
            <Paragraph>
              Your stats, streak and level are recalculated.
              {badgeCodes.includes('goal200')
                ? ' The “200 in a row” badge stays only if another set reached 200. Other badges stay.'
                : ' Badges stay.'}
              {planAfterDeletion &&
                ` Your plan goes back to ${formatPlanTitle(planAfterDeletion)} (${formatPlanSource(planAfterDeletion)}).`}
              {session.health.state !== 'off' && ` It’s also removed from ${healthStore.displayName}.`}
            </Paragraph>
          </>
        )}
      </QueryGate>
    </MutationDialog>
  )
}
