import type { ReactElement } from 'react'

import { DestructiveDialog } from '@/mobile/ui/ds/modals'
import { Paragraph } from '@/mobile/ui/ds/typography'

import { useWorkoutController, useWorkoutState } from './controller-context'

/** Confirms quitting a running session, or giving up on a closed one that cannot be stored. */
export const ExitDialog = ({ onCancel }: { onCancel: () => void }): ReactElement | null => {
  const { quitSession, discardWrites } = useWorkoutController()
  const isInProgress = useWorkoutState(({ session }) => session.status === 'inProgress')
  const isSaveFailing = useWorkoutState(({ saveError }) => saveError !== null)
  if (isInProgress) {
    return (
      <DestructiveDialog title="Quit this session?" confirmLabel="Quit" onConfirm={quitSession} onCancel={onCancel}>
        <Paragraph>Your reps so far are kept in your history, but the session won’t count as completed.</Paragraph>
      </DestructiveDialog>
    )
  }
  return isSaveFailing ? (
    <DestructiveDialog title="Leave without saving?" confirmLabel="Leave" onConfirm={discardWrites} onCancel={onCancel}>
      <Paragraph>
        Your latest reps aren’t saved yet. If you stay, Upfold keeps trying. If you leave, they are lost.
      </Paragraph>
    </DestructiveDialog>
  ) : null
}
