import { t } from '@lingui/core/macro'
import { useState, type ReactElement } from 'react'

import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatFullDate } from '@/mobile/text/locale-format'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { HealthStatus } from '@/mobile/ui/components/health/health-status'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { ResultCards, SingleSetAwardsCard } from '@/mobile/ui/components/session-report/result-card'
import { useSessionReport } from '@/mobile/ui/data/use-session-report'
import { BorderedButton, DangerButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { DeleteSessionDialog } from './delete-session-dialog'

export const SessionDetailScreen = ({ route, navigation }: RootScreenProps<'SessionDetail'>): ReactElement => {
  const { sessionId } = route.params
  const query = useSessionReport(sessionId)
  const [isDeleting, setIsDeleting] = useState(false)
  const session = query.data?.session
  return (
    <Page>
      <PageHeader
        title={session ? formatSessionTitle(session) : t`Session`}
        subtitle={session ? formatFullDate(parseLocalDate(session.localDate)) : t`From your history`}
        onBack={navigation.goBack}
      />
      <QueryGate query={query}>
        {report => (
          <>
            <ResultCards report={report} />
            <SingleSetAwardsCard report={report} />
            <HealthStatus session={report.session} />
            {getKindRules(report.session).setFormat === 'entered' && (
              <BorderedButton
                label={t`Edit date or sets`}
                onPress={() => navigation.navigate('EditWorkout', { sessionId })}
              />
            )}
            <DangerButton label={t`Delete session`} onPress={() => setIsDeleting(true)} />
          </>
        )}
      </QueryGate>
      {isDeleting && (
        <DeleteSessionDialog sessionId={sessionId} onClose={() => setIsDeleting(false)} onDeleted={navigation.goBack} />
      )}
    </Page>
  )
}
