import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { describeAccess } from '@/mobile/text/product-text'
import { PendingPurchaseBanner, RenewalBanner, RestoreOutcome } from '@/mobile/ui/components/billing/billing-banners'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useBillingStatus, useManageSubscription, useRestorePurchases } from '@/mobile/ui/data/use-billing'
import { useToday } from '@/mobile/ui/data/use-today'
import { BorderedButton } from '@/mobile/ui/ds/buttons'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Emphasis } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

export const ProSection = (): ReactElement => {
  const navigation = useRootNavigation()
  const { access } = useToday()
  const { restorePurchases, isRestoring, restoreResult } = useRestorePurchases()
  const { pendingProduct, isSubscriptionRenewing } = useBillingStatus()
  const isActive = access.proStatus === 'active'
  const isLifetime = access.product === 'lifetime'
  return (
    <SettingsSection title="Upfold Pro">
      <Emphasis color={isActive ? 'success' : 'textMuted'}>{describeAccess(access)}</Emphasis>
      {pendingProduct && <PendingPurchaseBanner productId={pendingProduct} />}
      {isActive && isLifetime && isSubscriptionRenewing && <RenewalBanner />}
      {isActive && !isLifetime && (
        <ActionRow
          label={t`Switch to Lifetime`}
          description={t`One payment instead of a subscription`}
          onPress={() => navigation.navigate('Lifetime')}
        />
      )}
      {!isActive && (
        <BorderedButton
          label={access.proStatus === 'unconfirmed' ? t`Confirm purchase` : t`Get Pro`}
          onPress={() => navigation.navigate('Paywall', { intent: 'upgrade' })}
        />
      )}
      <ActionRow label={t`Restore purchases`} isBusy={isRestoring} onPress={restorePurchases} />
      <RestoreOutcome {...restoreResult} />
      <ActionRow {...useManageSubscription()} />
    </SettingsSection>
  )
}
