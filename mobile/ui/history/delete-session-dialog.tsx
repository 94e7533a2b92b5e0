import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { getTotalReps } from '@/mobile/domain/session/session'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatFullDate } from '@/mobile/text/locale-format'
import { formatPlanSource, formatPlanTitle } from '@/mobile/text/plan-text'
import { formatReps } from '@/mobile/text/session-text'
import { MutationDialog } from '@/mobile/ui/components/mutation-dialog'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSessionReport } from '@/mobile/ui/data/use-session-report'
import { Emphasis, Paragraph } from '@/mobile/ui/ds/typography'

type DeleteSessionDialogProps = { sessionId: string; onClose: () => void; onDeleted?: () => void }

export const DeleteSessionDialog = ({ sessionId, onClose, onDeleted }: DeleteSessionDialogProps): ReactElement => {
  const { healthStore } = useServices()
  const reportQuery = useSessionReport(sessionId)
  return (
    <MutationDialog
      title={t`Delete this session?`}
      confirmLabel={t`Delete`}
      mutationOptions={useApi().history.deleteSession.mutationOptions()}
      variables={{ sessionId }}
      onClose={onClose}
      onDone={onDeleted}
    >
      <QueryGate query={reportQuery}>
        {({ session, badgeCodes, planAfterDeletion }) => (
          <>
            <Emphasis>
              {formatFullDate(parseLocalDate(session.localDate))} · {formatReps(getTotalReps(session))}
            </Emphasis>
            <Paragraph>
              {[
                t`Your stats, streak and level are recalculated.`,
                badgeCodes.includes('goal200')
                  ? t`The “200 in a row” badge stays only if another set reached 200. Other badges stay.`
                  : t`Badges stay.`,
                planAfterDeletion &&
                  t`Your plan goes back to ${{ planDay: formatPlanTitle(planAfterDeletion) }} (${{ planSource: formatPlanSource(planAfterDeletion) }}).`,
                session.health.state !== 'off' && t`It’s also removed from ${{ healthApp: healthStore.displayName }}.`,
              ]
                .filter(Boolean)
                .join(' ')}
            </Paragraph>
          </>
        )}
      </QueryGate>
    </MutationDialog>
  )
}
