import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { getPrivacySections, getTermsSections, type LegalSection } from '@/mobile/text/legal-text'
import { Page, PageHeader, Stack } from '@/mobile/ui/ds/layout'
import { Heading, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

type LegalPageProps = { title: string; subtitle: string; sections: LegalSection[] }

const LegalPage = ({ title, subtitle, sections }: LegalPageProps): ReactElement => (
  <Page>
    <PageHeader title={title} subtitle={subtitle} onBack={useRootNavigation().goBack} />
    {sections.map(({ heading, body }) => (
      <Stack key={heading} gap="xs">
        <Heading>{heading}</Heading>
        <Paragraph>{body}</Paragraph>
      </Stack>
    ))}
  </Page>
)

export const TermsScreen = (): ReactElement => (
  <LegalPage title={t`Terms of use`} subtitle={t`What we agree on`} sections={getTermsSections()} />
)

export const PrivacyScreen = (): ReactElement => (
  <LegalPage title={t`Privacy`} subtitle={t`What happens to your data`} sections={getPrivacySections()} />
)
