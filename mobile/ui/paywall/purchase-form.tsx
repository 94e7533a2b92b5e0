import { useMutation, useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { Product } from '@/mobile/services/billing/billing'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { MutationError } from '@/mobile/ui/data/query-gate'
import { FilledButton, Touchable } from '@/mobile/ui/ds/buttons'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { ErrorBanner, InfoBanner, Spinner } from '@/mobile/ui/ds/surfaces'
import { Footnote, Numeral } from '@/mobile/ui/ds/typography'

import { PRODUCT_TEXTS } from './product-text'

type ProductOptionProps = { product: Product; isSelected: boolean; onSelect: () => void }

const ProductOption = ({ product, isSelected, onSelect }: ProductOptionProps): ReactElement => {
  const styles = useStyles()
  const { name, terms } = PRODUCT_TEXTS[product.id]
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${product.formattedPrice}, ${terms}`}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <SpreadRow>
        <Numeral>{name}</Numeral>
        <Numeral color={isSelected ? 'accentText' : 'text'}>{product.formattedPrice}</Numeral>
      </SpreadRow>
      <Footnote>{terms}</Footnote>
    </Touchable>
  )
}

export const PurchaseForm = (): ReactElement => {
  const { billing } = useApi()
  const products = useQuery(billing.listProducts.queryOptions(undefined, { staleTime: 'static', gcTime: 0 }))
  const purchase = useMutation(billing.purchaseProduct.mutationOptions(NO_ERROR_TOAST))
  const [selectedId, setSelectedId] = useState<ProductId>('yearly')
  const selected = products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0]
  return (
    <>
      {products.isPending && <Spinner label="Loading prices" />}
      {products.isError && (
        <ErrorBanner
          title="Prices unavailable"
          message="The store can’t be reached. Check your connection."
          action={{ label: 'Retry', onPress: products.refetch }}
        />
      )}
      {products.data && (
        <Stack gap="sm" role="radiogroup" aria-label="Pro plans">
          {products.data.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selected}
              onSelect={() => setSelectedId(product.id)}
            />
          ))}
        </Stack>
      )}
      {purchase.data === 'pending' && (
        <InfoBanner title="Waiting for approval" message="Pro starts as soon as the purchase is approved." />
      )}
      {purchase.data === 'refused' && (
        <ErrorBanner title="The store declined the purchase" message="Check your payment method and try again." />
      )}
      <MutationError error={purchase.error} />
      <FilledButton
        label={selected ? `Buy ${PRODUCT_TEXTS[selected.id].name}` : 'Buy'}
        isDisabled={!selected}
        isBusy={purchase.isPending}
        onPress={() => selected && purchase.mutate({ productId: selected.id })}
      />
    </>
  )
}

const useStyles = createStyleHook(palette => ({
  option: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedOption: { borderColor: palette.accentGraphic, backgroundColor: palette.accentSurface },
}))
