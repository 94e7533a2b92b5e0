import { t } from '@lingui/core/macro'
import { useEffect, useEffectEvent, type ReactElement } from 'react'

import { PRODUCT_IDS } from '@/mobile/domain/entitlement/entitlement'
import { getRenewalTerms } from '@/mobile/text/legal-text'
import { RestoreOutcome } from '@/mobile/ui/components/billing/billing-banners'
import { useRestorePurchases } from '@/mobile/ui/data/use-billing'
import { useStartSession } from '@/mobile/ui/data/use-start-session'
import { useToday } from '@/mobile/ui/data/use-today'
import { LinkButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { RichParagraph } from '@/mobile/ui/ds/typography'
import type { RootScreenProps } from '@/mobile/ui/navigation/routes'

import { AchievementCard } from './achievement-card'
import { ConfirmPurchasePage } from './confirm-purchase-page'
import { PurchasePage } from './purchase-page'

export const PaywallScreen = ({ route, navigation }: RootScreenProps<'Paywall'>): ReactElement => {
  const { proStatus } = useToday().access
  const { startSession } = useStartSession()
  const { restorePurchases, isRestoring, restoreResult } = useRestorePurchases()

  // Pro can become active through a purchase, a restore or a later entitlement refresh.
  const leavePaywall = useEffectEvent(() =>
    route.params.intent === 'workout' ? startSession('plan') : navigation.goBack()
  )
  useEffect(() => {
    if (proStatus === 'active') leavePaywall()
  }, [proStatus])

  if (proStatus === 'unconfirmed') return <ConfirmPurchasePage onBack={navigation.goBack} />
  const introduction = (
    <>
      <PageHeader
        title="Upfold Pro"
        subtitle={proStatus === 'expired' ? t`Your subscription has ended` : t`Keep the plan going`}
        onBack={navigation.goBack}
        action={<LinkButton keepsCase label={t`Restore purchases`} isBusy={isRestoring} onPress={restorePurchases} />}
      />
      <RestoreOutcome {...restoreResult} />
      <AchievementCard />
      <RichParagraph text={t`Pro unlocks **every workout on the way to 200**. History, stats and tests stay free.`} />
    </>
  )
  return proStatus === 'active' ? (
    <Page>
      {introduction}
      <SuccessBanner message={t`Pro is active.`} />
    </Page>
  ) : (
    <PurchasePage productIds={PRODUCT_IDS} terms={getRenewalTerms()}>
      {introduction}
    </PurchasePage>
  )
}
