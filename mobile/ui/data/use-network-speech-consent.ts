import { t } from '@lingui/core/macro'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { NO_ERROR_TOAST } from './query-client'
import { useServices } from './services-context'

export const getConsentNotSavedText = (): string =>
  t`Your choice wasn’t saved. Free some storage on your phone and try again.`

/** Gives (true) or withdraws (false) the consent. Unlike a prompt's flag, it takes effect only once it is stored. */
export const useNetworkSpeechConsent = (): UseMutationResult<void, Error, boolean> => {
  const { flagStorage } = useServices()
  return useMutation({
    mutationFn: (isAllowed: boolean) =>
      isAllowed ? flagStorage.setFlag('networkSpeechAllowed') : flagStorage.clearFlag('networkSpeechAllowed'),
    ...NO_ERROR_TOAST,
  })
}
