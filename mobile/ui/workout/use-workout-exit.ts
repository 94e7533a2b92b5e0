import { plural, t } from '@lingui/core/macro'
import { usePreventRemove } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { getTotalReps } from '@/mobile/domain/session/session'
import { refreshQueries } from '@/mobile/ui/data/query-client'
import { showSuccessToast } from '@/mobile/ui/ds/surfaces'
import { resetStackToScreen, useRootNavigation } from '@/mobile/ui/navigation/routes'

import { useWorkout, useWorkoutState } from './workout-context'

/** Turns every back navigation into a request to quit, and leaves the screen once the closed session is stored. */
export const useWorkoutExit = (): void => {
  const navigation = useRootNavigation()
  const queryClient = useQueryClient()
  const { store, sendEvent } = useWorkout()
  const exitReason = useWorkoutState(state => state.exitReason)

  usePreventRemove(exitReason === null, () => sendEvent({ type: 'BackPressed' }))

  const leaveWorkout = useEffectEvent(async () => {
    await refreshQueries(queryClient)
    if (!navigation.isFocused()) return
    const { session } = store.getState()
    if (exitReason === 'completed') return resetStackToScreen('Summary', { sessionId: session.id })
    navigation.popToTop()
    const totalReps = getTotalReps(session)
    if (exitReason === 'abandoned' && totalReps > 0) {
      showSuccessToast(
        t`Session ended early. ${plural(totalReps, { one: '# rep saved to your history.', other: '# reps saved to your history.' })}`
      )
    }
  })
  useEffect(() => {
    if (exitReason) void leaveWorkout()
  }, [exitReason])
}
