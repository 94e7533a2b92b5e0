import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'

import { useToday } from '@/mobile/ui/data/use-today'
import { resetStackToScreen } from '@/mobile/ui/navigation/routes'

import { ExtraSetDialog } from './extra-set-dialog'

/** Today's entry to an extra set. It works in every state of the plan, and resumes an extra set that is under way. */
export const useExtraSet = (): { openExtraSet: () => void; extraSetDialog: ReactNode } => {
  const { activeSession } = useToday()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  // The dialog can open the counting check, which it would cover while mounted.
  const isFocused = useIsFocused()
  const extraSet = activeSession?.kind === 'extraSet' ? activeSession : null
  return {
    openExtraSet: () => (extraSet ? resetStackToScreen('Workout', { sessionId: extraSet.id }) : setIsDialogOpen(true)),
    extraSetDialog: isDialogOpen && isFocused && (
      <ExtraSetDialog runningSession={extraSet ? null : activeSession} onClose={() => setIsDialogOpen(false)} />
    ),
  }
}
