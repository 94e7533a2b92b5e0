import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import type { Session } from '@/mobile/domain/session/session'
import { SetCorrectionDialog } from '@/mobile/ui/components/rep-entry-dialog'
import { useApi } from '@/mobile/ui/data/api-context'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { Page, PageFrame, PageHeader } from '@/mobile/ui/ds/layout'
import type { RootScreenProps } from '@/mobile/ui/root/routes'

import { CameraPanel } from './camera-panel'
import { ControllerContext, useRunningWorkout, useWorkoutController, useWorkoutState } from './controller-context'
import { ExitDialog } from './exit-dialog'
import { RestView } from './rest-view'
import { SetView } from './set-view'
import { TouchLock } from './touch-lock'
import { useWorkoutExit } from './use-workout-exit'
import { WorkoutFrame } from './workout-frame'
import { WorkoutNotices } from './workout-notices'
import { WorkoutTopBar } from './workout-top-bar'

const WorkoutLayout = (): ReactElement => {
  const { store, correctSet } = useWorkoutController()
  const [correctedSetIndex, setCorrectedSetIndex] = useState<number | null>(null)
  const { isQuitRequested, setQuitRequested } = useWorkoutExit()
  const isResting = useWorkoutState(({ session }) => session.rest !== null)
  return (
    <PageFrame>
      <WorkoutFrame>
        <WorkoutTopBar onQuit={() => setQuitRequested(true)} />
        <WorkoutNotices />
        <CameraPanel />
        {isResting ? <RestView onCorrectSet={setCorrectedSetIndex} /> : <SetView />}
      </WorkoutFrame>
      <TouchLock />
      {/* Outside the rest view, so that the end of the rest does not discard what is being typed. */}
      {correctedSetIndex !== null && (
        <SetCorrectionDialog
          setName={`set ${correctedSetIndex + 1}`}
          initialReps={store.getState().session.sets[correctedSetIndex]?.actualReps}
          onSave={reps => {
            correctSet(correctedSetIndex, reps)
            setCorrectedSetIndex(null)
          }}
          onCancel={() => setCorrectedSetIndex(null)}
        />
      )}
      {isQuitRequested && <ExitDialog onCancel={() => setQuitRequested(false)} />}
    </PageFrame>
  )
}

const RunningWorkout = ({ session }: { session: Session }): ReactElement => (
  <ControllerContext value={useRunningWorkout(session)}>
    <WorkoutLayout />
  </ControllerContext>
)

export const WorkoutScreen = ({ route, navigation }: RootScreenProps<'Workout'>): ReactElement => {
  const { sessionId } = route.params
  // The session is read once; from then on the workout store is ahead of the database.
  const query = useQuery(useApi().workout.getSession.queryOptions({ sessionId }, { staleTime: 'static', gcTime: 0 }))
  if (query.data) return <RunningWorkout key={sessionId} session={query.data} />
  return (
    <Page>
      {query.isError && <PageHeader title="Workout" subtitle="Upfold" onBack={navigation.goBack} />}
      <QueryGate query={query}>{() => null}</QueryGate>
    </Page>
  )
}
