import { t } from '@lingui/core/macro'
import { useState, type ReactElement } from 'react'

import { pastWorkoutSchema } from '@/mobile/domain/import/past-workout'
import { getSetReps } from '@/mobile/domain/session/session'
import { QueryFallback } from '@/mobile/ui/components/query-gate'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSessionReport } from '@/mobile/ui/data/use-session-report'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { PastWorkoutForm } from './past-workout-form'

export const AddWorkoutScreen = ({ route }: RootScreenProps<'AddWorkout'>): ReactElement => {
  const [id] = useState(useServices().appHost.generateUuid)
  // A link can carry any text.
  const initialDate = pastWorkoutSchema.shape.localDate.safeParse(route.params?.localDate).data ?? null
  return <PastWorkoutForm title={t`Add a past workout`} id={id} initialDate={initialDate} initialReps={[]} />
}

export const EditWorkoutScreen = ({ route, navigation }: RootScreenProps<'EditWorkout'>): ReactElement => {
  const query = useSessionReport(route.params.sessionId)
  const title = t`Edit workout`
  if (!query.data) {
    return (
      <Page>
        <PageHeader title={title} subtitle={t`From your history`} onBack={navigation.goBack} />
        <QueryFallback query={query} />
      </Page>
    )
  }
  const { session } = query.data
  const initialReps = getSetReps(session).filter(reps => reps > 0)
  return <PastWorkoutForm title={title} id={session.id} initialDate={session.localDate} initialReps={initialReps} />
}
