import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import { getProductTexts } from '@/mobile/text/product-text'
import { MutationError } from '@/mobile/ui/components/mutation-error'
import type { RestoreResult } from '@/mobile/ui/data/use-billing'
import { InfoBanner } from '@/mobile/ui/ds/surfaces'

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

export const RestoreOutcome = ({ isPurchaseMissing, error }: RestoreResult): ReactElement =>
  isPurchaseMissing ? (
    <InfoBanner message={t`No active purchase was found for this store account.`} />
  ) : (
    <MutationError error={error} />
  )
