import type { ReactElement } from 'react'

import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'

import { useWorkoutController, useWorkoutState } from './controller-context'
import { RepCounter } from './rep-counter'
import { selectRepCount } from './state/workout-store'
import { WorkoutStage } from './workout-stage'

const UndoButton = (): ReactElement => (
  <BorderedButton
    label="Undo"
    isDisabled={useWorkoutState(state => selectRepCount(state) === 0)}
    onPress={useWorkoutController().undoRep}
  />
)

const FinishButton = (): ReactElement => (
  <FilledButton
    label={useWorkoutState(({ session }) => (session.type === 'test' ? 'Finish test' : 'Finish set'))}
    isBusy={useWorkoutState(({ session }) => session.status !== 'inProgress')}
    onPress={useWorkoutController().finishSet}
  />
)

export const SetView = (): ReactElement => (
  <WorkoutStage leftButton={<UndoButton />} rightButton={<FinishButton />}>
    <RepCounter />
  </WorkoutStage>
)
