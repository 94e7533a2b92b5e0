import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { ENGLISH } from '@/mobile/domain/counting/voice/languages/english'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { BorderedButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Dialog } from '@/mobile/ui/ds/modals'
import { ErrorBanner, InfoBanner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Paragraph } from '@/mobile/ui/ds/typography'

import { CONSENT_NOT_SAVED_TEXT, useNetworkSpeechConsent } from './use-network-speech-consent'

type SpeechConsentDialogProps = {
  /** Voice counting can be started again: the model was downloaded, or the trainee allowed the network recogniser. */
  onReady: () => void
  onClose: () => void
}

const ModelDownloadOffer = ({ onReady }: Pick<SpeechConsentDialogProps, 'onReady'>): ReactElement => {
  const { speechRecognizer } = useServices()
  const download = useMutation({ mutationFn: () => speechRecognizer.downloadModel(ENGLISH.locales), ...NO_ERROR_TOAST })
  if (download.data === 'pending') {
    return (
      <InfoBanner
        title="Download requested"
        message="Your phone may wait for Wi-Fi. Count by tap for now, and choose Voice again once it has finished."
      />
    )
  }
  return (
    <>
      <Paragraph>Download your phone’s speech pack once, and your voice stays on this phone.</Paragraph>
      {download.isError && <ErrorBanner message="The download failed. Check your connection and try again." />}
      <FilledButton
        label={download.isPending ? 'Downloading…' : 'Download speech pack'}
        isBusy={download.isPending}
        onPress={() => download.mutate(undefined, { onSuccess: status => status === 'installed' && onReady() })}
      />
    </>
  )
}

/** Answers the failure 'speechConsentRequired'. */
export const SpeechConsentDialog = ({ onReady, onClose }: SpeechConsentDialogProps): ReactElement => {
  const canDownloadModel = useServices().speechRecognizer.canDownloadModel()
  const consent = useNetworkSpeechConsent()
  return (
    <Dialog title={canDownloadModel ? 'Set up voice counting' : 'Count by voice online?'} onClose={onClose}>
      {canDownloadModel ? (
        <ModelDownloadOffer onReady={onReady} />
      ) : (
        <Paragraph>This phone can’t recognise your counting by itself.</Paragraph>
      )}
      <Paragraph>
        Online counting sends what the microphone hears during a workout to your phone’s speech provider, such as Apple
        or Google.
      </Paragraph>
      <Footnote>Upfold keeps no audio. You can turn online counting off again in Settings.</Footnote>
      {consent.isError && <ErrorBanner message={CONSENT_NOT_SAVED_TEXT} />}
      <BorderedButton
        label="Allow online counting"
        isBusy={consent.isPending}
        onPress={() => consent.mutate(true, { onSuccess: () => onReady() })}
      />
      <LinkButton label="Count by tap" onPress={onClose} />
    </Dialog>
  )
}
