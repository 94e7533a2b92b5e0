import type { ReactElement } from 'react'

import type { Product } from '@/mobile/services/billing/billing'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Footnote, Numeral } from '@/mobile/ui/ds/typography'

import { PRODUCT_TEXTS } from './product-text'

type ProductOptionProps = { product: Product; isSelected: boolean; isLocked: boolean; onSelect: () => void }

export const ProductOption = ({ product, isSelected, isLocked, onSelect }: ProductOptionProps): ReactElement => {
  const styles = useStyles()
  const { name, terms } = PRODUCT_TEXTS[product.id]
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${product.formattedPrice}, ${terms}`}
      disabled={isLocked}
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
