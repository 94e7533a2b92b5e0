import { usePreventRemove } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'

import { getTotalReps } from '@/mobile/domain/session/session'
import { formatCount } from '@/mobile/text/locale-format'
import { refreshQueries } from '@/mobile/ui/data/query-client'
import { showSuccessToast } from '@/mobile/ui/ds/surfaces'
import { showAboveHome, useRootNavigation } from '@/mobile/ui/root/routes'

import { useWorkoutController, useWorkoutState } from './controller-context'
import { selectIsTouchLocked } from './state/workout-store'

type WorkoutExit = { isQuitRequested: boolean; setQuitRequested: (isRequested: boolean) => void }

/** Turns every way back into a request to quit, and leaves the screen once the closed session is stored. */
export const useWorkoutExit = (): WorkoutExit => {
  const navigation = useRootNavigation()
  const queryClient = useQueryClient()
  const { store } = useWorkoutController()
  const exitReason = useWorkoutState(state => state.exitReason)
  const [isQuitRequested, setQuitRequested] = useState(false)

  usePreventRemove(exitReason === null, () => setQuitRequested(!selectIsTouchLocked(store.getState())))

  const leaveWorkout = useEffectEvent(async () => {
    await refreshQueries(queryClient)
    if (!navigation.isFocused()) return
    const { session } = store.getState()
    if (exitReason === 'completed') return showAboveHome('Summary', { sessionId: session.id })
    navigation.popToTop()
    const totalReps = getTotalReps(session)
    if (exitReason === 'abandoned' && totalReps > 0) {
      showSuccessToast(`Session ended early. ${formatCount(totalReps, 'rep')} saved to your history.`)
    }
  })
  useEffect(() => {
    if (exitReason) void leaveWorkout()
  }, [exitReason])

  return { isQuitRequested, setQuitRequested }
}
