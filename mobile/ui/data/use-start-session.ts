import { useMutation } from '@tanstack/react-query'

import { getErrorCode } from '@/mobile/domain/app-error'
import type { SessionRequest } from '@/mobile/domain/plan/eligibility'
import { describeError } from '@/mobile/text/error-text'
import { showErrorToast } from '@/mobile/ui/ds/surfaces'
import { resetStackToScreen, useRootNavigation } from '@/mobile/ui/navigation/routes'

import { useApi } from './api-context'
import { NO_ERROR_TOAST } from './query-client'

/** Opens the workout, or the paywall when the API rejects with `proRequired`. */
export const useStartSession = (): { startSession: (request: SessionRequest) => void; isStarting: boolean } => {
  const navigation = useRootNavigation()
  const { mutate, isPending } = useMutation(
    useApi().workout.startSession.mutationOptions({
      ...NO_ERROR_TOAST,
      onSuccess: params => resetStackToScreen('Workout', params),
      onError: error => {
        if (getErrorCode(error) === 'proRequired') navigation.navigate('Paywall', { intent: 'workout' })
        else showErrorToast(describeError(error))
      },
    })
  )
  return { startSession: request => mutate({ request }), isStarting: isPending }
}
