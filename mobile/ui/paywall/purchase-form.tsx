import { t } from '@lingui/core/macro'
import { useState, type ReactElement } from 'react'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import { getProductTexts } from '@/mobile/text/product-text'
import { PendingPurchaseBanner } from '@/mobile/ui/components/billing/billing-banners'
import { MutationError } from '@/mobile/ui/components/query-gate'
import { useBillingStatus } from '@/mobile/ui/data/use-billing'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Stack } from '@/mobile/ui/ds/layout'
import { ErrorBanner, InfoBanner, Spinner } from '@/mobile/ui/ds/surfaces'

import { ProductOption } from './product-option'
import { useProducts } from './use-products'
import { usePurchase, type PurchaseAttempt } from './use-purchase'

const PurchaseOutcome = ({ attempt }: { attempt: PurchaseAttempt }): ReactElement => {
  if (attempt.data === 'cancelled')
    return <InfoBanner message={t`The purchase was cancelled. You haven’t been charged.`} />
  if (attempt.data === 'refused') {
    return (
      <ErrorBanner title={t`The store declined the purchase`} message={t`Check your payment method and try again.`} />
    )
  }
  return <MutationError error={attempt.error} />
}

export const PurchaseForm = ({ productIds }: { productIds: readonly ProductId[] }): ReactElement => {
  const products = useProducts(productIds)
  const { attempt, dismissAttempt, buyProduct } = usePurchase()
  const { pendingProduct } = useBillingStatus()
  const [selectedId, setSelectedId] = useState(attempt?.variables?.productId ?? 'yearly')
  const [arePricesRequested, setPricesRequested] = useState(false)
  const isBuying = attempt?.status === 'pending'
  const productId = isBuying
    ? attempt.variables?.productId
    : (products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0])?.id
  // The App Store never reports a declined request, so waiting must not be the only option.
  const isWaiting = pendingProduct !== null && !arePricesRequested && !isBuying

  const selectProduct = (id: ProductId): void => {
    dismissAttempt()
    setSelectedId(id)
  }
  const buySelection = (): void => {
    setPricesRequested(false)
    if (productId) buyProduct(productId)
  }

  const outcome = attempt && <PurchaseOutcome attempt={attempt} />
  if (isWaiting) {
    return (
      <>
        <PendingPurchaseBanner productId={pendingProduct} />
        {outcome}
        <BorderedButton label={t`Show prices`} onPress={() => setPricesRequested(true)} />
      </>
    )
  }
  return (
    <>
      {pendingProduct && <PendingPurchaseBanner productId={pendingProduct} />}
      {products.isPending && <Spinner label={t`Loading prices`} />}
      {products.isError && (
        <ErrorBanner
          title={t`Prices unavailable`}
          message={t`The store can’t be reached. Check your connection.`}
          action={{ label: t`Retry`, onPress: products.refetch }}
        />
      )}
      {products.data && (
        <Stack gap="sm" role="radiogroup" aria-label={t`Ways to pay`}>
          {products.data.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              monthlyProduct={products.data.find(({ id }) => id === 'monthly')}
              isSelected={product.id === productId}
              isLocked={isBuying}
              onSelect={() => selectProduct(product.id)}
            />
          ))}
        </Stack>
      )}
      {outcome}
      <FilledButton
        label={productId ? getProductTexts()[productId].buyLabel : t`Buy`}
        isDisabled={!productId}
        isBusy={isBuying}
        onPress={buySelection}
      />
    </>
  )
}
