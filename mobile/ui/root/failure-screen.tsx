import { t } from '@lingui/core/macro'
import { useEffect, type ReactElement } from 'react'

import { describeError } from '@/mobile/text/error-text'
import { LogoMark } from '@/mobile/ui/art/logo-mark'
import { useServices } from '@/mobile/ui/data/services-context'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'

type FailureScreenProps = { title: string; error: unknown; onRetry: () => void }

export const FailureScreen = ({ title, error, onRetry }: FailureScreenProps): ReactElement => {
  const { appHost } = useServices()
  useEffect(() => {
    appHost.hideSplashScreen()
  }, [appHost])
  return (
    <Page footer={<FilledButton label={t`Retry`} onPress={onRetry} />}>
      <LogoMark size={56} />
      <PageHeader title={title} subtitle="Upfold" />
      <ErrorBanner message={describeError(error)} />
      <Paragraph>{t`Nothing has been changed or deleted.`}</Paragraph>
    </Page>
  )
}
