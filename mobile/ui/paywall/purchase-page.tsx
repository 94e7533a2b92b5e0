import { t } from '@lingui/core/macro'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { Product } from '@/mobile/services/billing/billing'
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

/** Null unless `attempt` has failed or was canceled. */
const renderOutcomeBanner = (attempt: PurchaseAttempt): ReactElement | null => {
  if (attempt.data === 'cancelled')
    return <InfoBanner message={t`The purchase was cancelled. You haven’t been charged.`} />
  if (attempt.data === 'refused') {
    return (
      <ErrorBanner title={t`The store declined the purchase`} message={t`Check your payment method and try again.`} />
    )
  }
  return attempt.status === 'error' ? <MutationError error={attempt.error} /> : null
}

type PurchasePageProps = PropsWithChildren<{ productIds: readonly ProductId[]; terms: string }>

/** `children`, the products and `terms` scroll. Buy stays in view, with its price and the last attempt's outcome. */
export const PurchasePage = ({ productIds, terms, children }: PurchasePageProps): ReactElement => {
  const products = useProducts(productIds)
  const { attempt, dismissAttempt, buyProduct } = usePurchase()
  const { pendingProduct } = useBillingStatus()
  const [selectedId, setSelectedId] = useState(attempt?.variables?.productId ?? 'yearly')
  const [arePricesRequested, setArePricesRequested] = useState(false)
  const findProduct = (id?: ProductId): Product | undefined => products.data?.find(product => product.id === id)
  const isBuying = attempt?.status === 'pending'
  const productId = isBuying ? attempt.variables?.productId : (findProduct(selectedId) ?? products.data?.[0])?.id
  const selectedProduct = findProduct(productId)
  // The App Store never reports a declined request, so waiting must not be the only option.
  const isWaiting = pendingProduct !== null && !arePricesRequested && !isBuying

  const selectProduct = (id: ProductId): void => {
    dismissAttempt()
    setSelectedId(id)
  }
  const buySelection = (): void => {
    setArePricesRequested(false)
    if (productId) buyProduct(productId)
  }

  const outcomeBanner = attempt && renderOutcomeBanner(attempt)
  const footer = (
    <>
      {outcomeBanner && (
        <ScrollView tabIndex={0} style={styles.outcome}>
          {outcomeBanner}
        </ScrollView>
      )}
      {!isWaiting && selectedProduct && (
        <Footnote isCentered color="text">
          {describeCharge(selectedProduct.id, selectedProduct.formattedPrice)}
        </Footnote>
      )}
      {isWaiting ? (
        <BorderedButton label={t`Show prices`} onPress={() => setArePricesRequested(true)} />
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
              monthlyProduct={findProduct('monthly')}
              isSelected={product.id === productId}
              isDisabled={isBuying}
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
