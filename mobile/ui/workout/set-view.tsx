import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { selectRepCount } from '@/mobile/workout/workout-state'

import { RepCounter } from './rep-counter'
import { useWorkout, useWorkoutState } from './workout-context'
import { WorkoutStage } from './workout-stage'

const UndoButton = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const isDisabled = useWorkoutState(state => selectRepCount(state) === 0)
  return (
    <BorderedButton
      isCondensed
      label={t({ message: 'Undo', context: 'rep', comment: 'Button that removes one rep. At most 10 characters.' })}
      isDisabled={isDisabled}
      onPress={() => sendEvent({ type: 'UndoPressed' })}
    />
  )
}

const FinishButton = (): ReactElement => {
  const { sendEvent } = useWorkout()
  const isTest = useWorkoutState(({ session }) => getKindRules(session).isTest)
  return (
    <FilledButton
      isCondensed
      label={isTest ? t`Finish test` : t`Finish set`}
      isBusy={useWorkoutState(({ session }) => session.status !== 'inProgress')}
      onPress={() => sendEvent({ type: 'FinishPressed' })}
    />
  )
}

export const SetView = (): ReactElement => (
  <WorkoutStage leftButton={<UndoButton />} rightButton={<FinishButton />}>
    <RepCounter />
  </WorkoutStage>
)
