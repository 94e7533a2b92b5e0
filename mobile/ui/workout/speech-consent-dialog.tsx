import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { createRecognitionRequest } from '@/mobile/services/speech-recognizer/voice-session'
import { getActiveLocale } from '@/mobile/text/active-locale'
import { getCountingLanguageName } from '@/mobile/text/voice-text'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { getConsentNotSavedText, useNetworkSpeechConsent } from '@/mobile/ui/data/use-network-speech-consent'
import { BorderedButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Dialog } from '@/mobile/ui/ds/modals'
import { ErrorBanner, InfoBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Paragraph } from '@/mobile/ui/ds/typography'

type SpeechConsentDialogProps = {
  /** Voice counting can be started again: the model was downloaded, or the trainee allowed the network recognizer. */
  onReady: () => void
  onClose: () => void
}

const ModelDownloadOffer = ({ onReady }: Pick<SpeechConsentDialogProps, 'onReady'>): ReactElement => {
  const { speechRecognizer } = useServices()
  const download = useMutation({
    mutationFn: () => speechRecognizer.downloadModel(createRecognitionRequest(getActiveLocale()).locales),
    ...NO_ERROR_TOAST,
  })
  if (download.data === 'pending') {
    return (
      <InfoBanner
        title={t`Download requested`}
        message={t`Your phone may wait for Wi-Fi. Count by tap for now, and choose Voice again once it has finished.`}
      />
    )
  }
  return (
    <>
      <Paragraph>{t`To count in ${{ language: getCountingLanguageName() }}, download your phone’s speech pack once. Your voice then stays on this phone.`}</Paragraph>
      {download.isError && <ErrorBanner message={t`The download failed. Check your connection and try again.`} />}
      <FilledButton
        label={download.isPending ? t`Downloading…` : t`Download speech pack`}
        isBusy={download.isPending}
        onPress={() => download.mutate(undefined, { onSuccess: status => status === 'installed' && onReady() })}
      />
    </>
  )
}

/** Handles the counting failure 'speechConsentRequired'. */
export const SpeechConsentDialog = ({ onReady, onClose }: SpeechConsentDialogProps): ReactElement => {
  const canDownloadModel = useServices().speechRecognizer.canDownloadModel()
  const consent = useNetworkSpeechConsent()
  return (
    <Dialog title={canDownloadModel ? t`Set up voice counting` : t`Count by voice online?`} onClose={onClose}>
      {canDownloadModel ? (
        <ModelDownloadOffer onReady={onReady} />
      ) : (
        <Paragraph>{t`This phone can’t recognise counting in ${{ language: getCountingLanguageName() }} by itself.`}</Paragraph>
      )}
      <Paragraph>{t`Online counting sends what the microphone hears during a workout to your phone’s speech provider, such as Apple or Google.`}</Paragraph>
      <Footnote>{t`Upfold keeps no audio. You can turn online counting off again in Settings.`}</Footnote>
      {consent.isError && <ErrorBanner message={getConsentNotSavedText()} />}
      <BorderedButton
        label={t`Allow online counting`}
        isBusy={consent.isPending}
        onPress={() => consent.mutate(true, { onSuccess: () => onReady() })}
      />
      <LinkButton label={t`Count by tap`} onPress={onClose} />
    </Dialog>
  )
}
