import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { match } from 'ts-pattern'

import { getElementAt } from '@/mobile/domain/arrays'
import { getTotalReps } from '@/mobile/domain/session/session'
import { CountModePicker } from '@/mobile/ui/components/count-mode/count-mode-picker'
import { SetCorrectionDialog } from '@/mobile/ui/components/rep-entry-dialog'
import { BorderedButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { DestructiveDialog, Dialog } from '@/mobile/ui/ds/modals'
import { Paragraph } from '@/mobile/ui/ds/typography'
import { selectCountMode, selectRepCount } from '@/mobile/workout/workout-state'

import { useWorkout, useWorkoutState } from './workout-context'

type DialogProps = { onClose: () => void }

/** Confirms quitting a running session, or discarding a closed one that cannot be stored. */
const ExitDialog = ({ onClose }: DialogProps): ReactElement | null => {
  const { sendEvent } = useWorkout()
  const isInProgress = useWorkoutState(({ session }) => session.status === 'inProgress')
  const saveFailure = useWorkoutState(state => state.saveFailure)
  if (isInProgress) {
    return (
      <DestructiveDialog
        title={t`Quit this session?`}
        confirmLabel={t`Quit`}
        onConfirm={() => sendEvent({ type: 'QuitConfirmed' })}
        onCancel={onClose}
      >
        <Paragraph>{t`Your reps so far are kept in your history, but the session won’t count as completed.`}</Paragraph>
      </DestructiveDialog>
    )
  }
  return (
    saveFailure && (
      <DestructiveDialog
        title={t`Leave without saving?`}
        confirmLabel={t`Leave`}
        onConfirm={() => sendEvent({ type: 'DiscardConfirmed' })}
        onCancel={onClose}
      >
        <Paragraph>
          {saveFailure.isRetrying
            ? t`Your latest reps aren’t saved yet. If you stay, Upfold keeps trying. If you leave, they are lost.`
            : t`Your latest reps can’t be saved. You can enter them again in History.`}
        </Paragraph>
      </DestructiveDialog>
    )
  )
}

const EmptyFinishDialog = ({ onClose }: DialogProps): ReactElement => {
  const { sendEvent } = useWorkout()
  const hasReps = useWorkoutState(({ session }) => getTotalReps(session) > 0)
  return (
    <DestructiveDialog
      title={t`Finish with 0 reps?`}
      confirmLabel={t`Finish workout`}
      onConfirm={() => sendEvent({ type: 'FinishPressed' })}
      onCancel={onClose}
    >
      <Paragraph>
        {hasReps
          ? t`Your last set has no reps yet. If you finish now, the day isn’t passed.`
          : t`No reps have been counted yet. If you finish now, the workout doesn’t count.`}
      </Paragraph>
    </DestructiveDialog>
  )
}

const CountModeDialog = ({ onClose }: DialogProps): ReactElement => {
  const { sendEvent } = useWorkout()
  return (
    <Dialog title={t`Count by`} onClose={onClose}>
      <CountModePicker
        value={useWorkoutState(selectCountMode)}
        onChange={countMode => sendEvent({ type: 'CountModeChosen', countMode })}
      />
      <LinkButton label={t`Close`} onPress={onClose} />
    </Dialog>
  )
}

const ChangeSetDialog = ({ setIndex, onClose }: DialogProps & { setIndex: number }): ReactElement => {
  const { sendEvent } = useWorkout()
  const reps = useWorkoutState(({ session }) => getElementAt(session.sets, setIndex).actualReps)
  const canReopen = useWorkoutState(
    state => state.session.currentSetIndex === setIndex + 1 && selectRepCount(state) === 0
  )
  return (
    <SetCorrectionDialog
      setNumber={setIndex + 1}
      initialReps={reps}
      onSave={correctedReps => sendEvent({ type: 'CorrectionSaved', reps: correctedReps })}
      onCancel={onClose}
    >
      {canReopen && <BorderedButton label={t`Back to set`} onPress={() => sendEvent({ type: 'ReopenPressed' })} />}
    </SetCorrectionDialog>
  )
}

export const WorkoutDialogs = (): ReactElement | null => {
  const { sendEvent } = useWorkout()
  const closeDialog = (): void => sendEvent({ type: 'DialogClosed' })
  return match(useWorkoutState(state => state.dialog))
    .with({ type: 'quit' }, () => <ExitDialog onClose={closeDialog} />)
    .with({ type: 'emptyFinish' }, () => <EmptyFinishDialog onClose={closeDialog} />)
    .with({ type: 'countMode' }, () => <CountModeDialog onClose={closeDialog} />)
    .with({ type: 'changeSet' }, ({ setIndex }) => <ChangeSetDialog setIndex={setIndex} onClose={closeDialog} />)
    .with({ type: 'countingCheck' }, null, () => null)
    .exhaustive()
}
