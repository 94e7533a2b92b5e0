import { t } from '@lingui/core/macro'
import type { ReactElement, ReactNode } from 'react'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { ErrorBanner, InfoBanner } from '@/mobile/ui/ds/surfaces'

import { getProductTexts } from './product-text'
import type { PurchaseAttempt } from './use-purchase'

export const PendingPurchaseBanner = ({ productId }: { productId: ProductId }): ReactElement => (
  <InfoBanner
    title={t`Waiting for approval`}
    message={t`${{ productName: getProductTexts()[productId].name }} starts as soon as the purchase is approved. You don’t need to buy it again.`}
  />
)

export const RenewalBanner = (): ReactElement => (
  <InfoBanner
    title={t`Your subscription still renews`}
    message={t`You own Lifetime now. Cancel the subscription, so that you aren’t charged again.`}
  />
)

export const PurchaseOutcome = ({ attempt }: { attempt: PurchaseAttempt }): ReactNode => {
  if (attempt.data === 'cancelled')
    return <InfoBanner message={t`The purchase was cancelled. You haven’t been charged.`} />
  if (attempt.data === 'refused') {
    return (
      <ErrorBanner title={t`The store declined the purchase`} message={t`Check your payment method and try again.`} />
    )
  }
  return <MutationError error={attempt.error} />
}
