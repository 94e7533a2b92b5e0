import { t } from '@lingui/core/macro'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'

import { MutationError } from '@/mobile/ui/components/mutation-error'
import { useEntitlementRefresh } from '@/mobile/ui/data/use-billing'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { HighlightCard } from '@/mobile/ui/ds/surfaces'
import { Footnote, Icon, Paragraph } from '@/mobile/ui/ds/typography'

import { AchievementCard } from './achievement-card'

/** Shown instead of the prices to a buyer whose cached entitlement has expired. */
export const ConfirmPurchasePage = ({ onBack }: { onBack: () => void }): ReactElement => {
  const refresh = useEntitlementRefresh()
  return (
    <Page footer={<FilledButton label={t`Check now`} isBusy={refresh.isPending} onPress={refresh.mutate} />}>
      <PageHeader title={t`Connect once to confirm your purchase`} subtitle="Upfold Pro" onBack={onBack} />
      <HighlightCard>
        <Icon glyph={WifiOff} color="accentGraphic" size={32} />
        <Paragraph>{t`Upfold hasn’t reached the store for over a week. Go online for a moment, and your plan carries on.`}</Paragraph>
        <Footnote>{t`Tests and extra sets are always free.`}</Footnote>
      </HighlightCard>
      <MutationError error={refresh.error} />
      <AchievementCard />
    </Page>
  )
}
