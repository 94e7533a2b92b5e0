import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { RenewalBanner } from '@/mobile/ui/components/billing/billing-banners'
import { useBillingStatus, useManageSubscription } from '@/mobile/ui/data/use-billing'
import { useToday } from '@/mobile/ui/data/use-today'
import { FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { InfoBanner, SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { LegalLinks } from './legal-links'
import { PurchaseForm } from './purchase-form'

/** Sells Lifetime to a subscriber. No app store lets an app cancel a subscription, so this links to their settings. */
export const LifetimeScreen = ({ navigation }: RootScreenProps<'Lifetime'>): ReactElement => {
  const { product, proStatus } = useToday().access
  const { isSubscriptionRenewing } = useBillingStatus()
  const manageProps = useManageSubscription()
  const header = <PageHeader title={t`Switch to Lifetime`} subtitle="Upfold Pro" onBack={navigation.goBack} />

  if (product === 'lifetime' && proStatus !== 'expired') {
    const DoneButton = isSubscriptionRenewing ? LinkButton : FilledButton
    return (
      <Page>
        {header}
        <SuccessBanner title={t`Lifetime is yours`} message={t`Pro stays active for good.`} />
        {isSubscriptionRenewing && <RenewalBanner />}
        {isSubscriptionRenewing && <FilledButton {...manageProps} />}
        <DoneButton label={t`Done`} onPress={navigation.goBack} />
      </Page>
    )
  }
  return (
    <Page>
      {header}
      <Paragraph>{t`Pay once and keep Pro, with nothing to renew.`}</Paragraph>
      <InfoBanner
        title={t`Lifetime doesn’t cancel your subscription`}
        message={t`Only you can cancel it, in the store. Upfold takes you there after the purchase.`}
      />
      <PurchaseForm productIds={['lifetime']} />
      <LegalLinks />
    </Page>
  )
}
