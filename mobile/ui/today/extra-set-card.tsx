import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { useToday } from '@/mobile/ui/data/use-today'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Card } from '@/mobile/ui/ds/surfaces'
import { resetStackToScreen } from '@/mobile/ui/navigation/routes'

import { ExtraSetDialog } from './extra-set-dialog'

/** Today's entry to an extra set. It works in every state of the plan, and resumes an extra set that is under way. */
export const ExtraSetCard = (): ReactElement => {
  const { activeSession } = useToday()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  // The dialog can open the counting check, which it would cover while mounted.
  const isFocused = useIsFocused()
  const extraSet = activeSession?.kind === 'extraSet' ? activeSession : null
  return (
    <Card>
      <ActionRow
        label={t`Extra set`}
        description={t`Any number of reps, outside your plan`}
        onPress={() => (extraSet ? resetStackToScreen('Workout', { sessionId: extraSet.id }) : setIsDialogOpen(true))}
      />
      {isDialogOpen && isFocused && (
        <ExtraSetDialog runningSession={extraSet ? null : activeSession} onClose={() => setIsDialogOpen(false)} />
      )}
    </Card>
  )
}
