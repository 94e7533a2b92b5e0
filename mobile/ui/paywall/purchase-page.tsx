import { t } from '@lingui/core/macro'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import { describeCharge, getProductTexts } from '@/mobile/text/product-text'
import { PendingPurchaseBanner } from '@/mobile/ui/components/billing/billing-banners'
import { MutationError } from '@/mobile/ui/components/mutation-error'
import { useBillingStatus } from '@/mobile/ui/data/use-billing'
import { BorderedButton, FilledButton } from '@/mobile/ui/ds/buttons'
import { Page, Stack } from '@/mobile/ui/ds/layout'
import { ErrorBanner, InfoBanner, Spinner } from '@/mobile/ui/ds/surfaces'
import { Footnote } from '@/mobile/ui/ds/typography'

import { LegalLinks } from './legal-links'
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

type PurchasePageProps = PropsWithChildren<{ productIds: readonly ProductId[]; terms: string }>

/** `children`, the products and `terms` scroll. Buy stays in view, with its price and the last attempt's outcome. */
export const PurchasePage = ({ productIds, terms, children }: PurchasePageProps): ReactElement => {
  const products = useProducts(productIds)
  const { attempt, dismissAttempt, buyProduct } = usePurchase()
  const { pendingProduct } = useBillingStatus()
  const [selectedId, setSelectedId] = useState(attempt?.variables?.productId ?? 'yearly')
  const [arePricesRequested, setPricesRequested] = useState(false)
  const isBuying = attempt?.status === 'pending'
  const productId = isBuying
    ? attempt.variables?.productId
    : (products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0])?.id
  const selectedProduct = products.data?.find(({ id }) => id === productId)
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

  const hasOutcome =
    attempt && (attempt.status === 'error' || attempt.data === 'cancelled' || attempt.data === 'refused')
  const footer = (
    <>
      {hasOutcome && (
        <ScrollView tabIndex={0} style={styles.outcome}>
          <PurchaseOutcome attempt={attempt} />
        </ScrollView>
      )}
      {!isWaiting && selectedProduct && (
        <Footnote isCentered color="text">
          {describeCharge(selectedProduct.id, selectedProduct.formattedPrice)}
        </Footnote>
      )}
      {isWaiting ? (
        <BorderedButton label={t`Show prices`} onPress={() => setPricesRequested(true)} />
      ) : (
        <FilledButton
          label={productId ? getProductTexts()[productId].buyLabel : t`Buy`}
          isDisabled={!productId}
          isBusy={isBuying}
          onPress={buySelection}
        />
      )}
    </>
  )
  const productList = (
    <>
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
    </>
  )
  return (
    <Page footer={footer}>
      {children}
      {pendingProduct && <PendingPurchaseBanner productId={pendingProduct} />}
      {!isWaiting && productList}
      <Footnote>{terms}</Footnote>
      <LegalLinks />
    </Page>
  )
}

const styles = StyleSheet.create({
  // At a large text size, an unbounded message would leave the page no height.
  outcome: { flexGrow: 0, maxHeight: 140 },
})
