import { t } from '@lingui/core/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/mobile/theme/tokens'
import { QueryFallback } from '@/mobile/ui/components/query-gate'
import { useApi, useApiClient } from '@/mobile/ui/data/api-context'
import { useSettings } from '@/mobile/ui/data/use-settings'
import { Page, PageFrame, PageHeader } from '@/mobile/ui/ds/layout'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'
import { loadBriefing } from '@/mobile/workout/load-briefing'
import { reduceWorkout } from '@/mobile/workout/reduce-workout'
import { createWorkoutState, type WorkoutInput } from '@/mobile/workout/workout-state'

import { CameraPanel } from './camera-panel'
import { CountingCheck } from './counting-check'
import { RestView } from './rest-view'
import { SetView } from './set-view'
import { useRuntime, useVisibilityEvents } from './use-runtime'
import { useWorkoutExit } from './use-workout-exit'
import { useWorkout, useWorkoutState, WorkoutContext } from './workout-context'
import { WorkoutDialogs } from './workout-dialogs'
import { WorkoutFrame } from './workout-frame'
import { WorkoutNotices } from './workout-notices'
import { WorkoutTopBar } from './workout-top-bar'

const WorkoutCamera = (): ReactElement | null => {
  const runtime = useWorkout()
  const isRunning = useWorkoutState(({ devices }) => devices.sourceMode === 'camera')
  const isTracking = useWorkoutState(({ source }) => source.isTracking)
  return isRunning ? (
    <View style={styles.camera}>
      <CameraPanel runtime={runtime} isTracking={isTracking} />
    </View>
  ) : null
}

const WorkoutLayout = (): ReactElement => {
  useVisibilityEvents(useWorkout().sendEvent)
  const isResting = useWorkoutState(({ session }) => session.rest !== null)
  return (
    <PageFrame>
      <WorkoutFrame>
        <WorkoutTopBar />
        <WorkoutNotices />
        <WorkoutCamera />
        {isResting ? <RestView /> : <SetView />}
      </WorkoutFrame>
      <WorkoutDialogs />
    </PageFrame>
  )
}

/** A counting check replaces the layout, and so takes the sensors over from the workout. */
const WorkoutContent = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const checkedMode = useWorkoutState(({ dialog }) => (dialog?.type === 'countingCheck' ? dialog.mode : null))
  useWorkoutExit()
  return checkedMode ? (
    <CountingCheck initialMode={checkedMode} onClose={countMode => sendEvent({ type: 'CountModeChosen', countMode })} />
  ) : (
    <WorkoutLayout />
  )
}

const RunningWorkout = (briefing: Omit<WorkoutInput, 'settings'>): ReactElement => {
  const settings = useSettings()
  return (
    <WorkoutContext value={useRuntime(reduceWorkout, () => createWorkoutState({ ...briefing, settings }))}>
      <WorkoutContent />
    </WorkoutContext>
  )
}

export const WorkoutScreen = ({ route, navigation }: RootScreenProps<'Workout'>): ReactElement => {
  const { sessionId } = route.params
  const client = useApiClient()
  // The session is read once; from then on the workout store is ahead of the database.
  const query = useQuery({
    queryKey: useApi().workout.getBriefing.queryKey({ sessionId }),
    queryFn: () => loadBriefing(client, sessionId),
    staleTime: 'static',
    gcTime: 0,
  })
  if (query.data) return <RunningWorkout key={sessionId} {...query.data} />
  return (
    <Page>
      {query.isError && <PageHeader title={t`Workout`} subtitle="Upfold" onBack={navigation.goBack} />}
      <QueryFallback query={query} />
    </Page>
  )
}

const styles = StyleSheet.create({
  // The preview shrinks to zero height before a notice shrinks.
  camera: { flexBasis: 260, flexShrink: 1000, marginHorizontal: SPACING.xl, marginVertical: SPACING.xs },
})
