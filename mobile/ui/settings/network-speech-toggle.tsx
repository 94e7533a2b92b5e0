import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { useFlag } from '@/mobile/ui/data/use-flag'
import { getConsentNotSavedText, useNetworkSpeechConsent } from '@/mobile/ui/data/use-network-speech-consent'
import { ToggleRow } from '@/mobile/ui/ds/controls'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'

export const NetworkSpeechToggle = (): ReactElement => {
  const { isSet: isAllowed } = useFlag('networkSpeechAllowed')
  const consent = useNetworkSpeechConsent()
  return (
    <>
      <ToggleRow
        label={t`Online voice counting`}
        description={t`If this phone can’t recognise speech by itself, it may send the audio to its speech provider, such as Apple or Google`}
        value={isAllowed === true}
        onChange={consent.mutate}
      />
      {consent.isError && <ErrorBanner message={getConsentNotSavedText()} />}
    </>
  )
}
