import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Product } from '@/mobile/services/billing/billing'
import { describeYearlyValue, getProductTexts } from '@/mobile/text/product-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { Fill, Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { Footnote, Icon, Numeral, StrongFootnote } from '@/mobile/ui/ds/typography'

type ProductOptionProps = {
  product: Product
  /** The base of Yearly's saving. */
  monthlyProduct: Product | undefined
  isSelected: boolean
  isDisabled: boolean
  onSelect: () => void
}

export const ProductOption = ({
  product,
  monthlyProduct,
  isSelected,
  isDisabled,
  onSelect,
}: ProductOptionProps): ReactElement => {
  const styles = useStyles()
  const { name, terms } = getProductTexts()[product.id]
  const valueText = product.id === 'yearly' ? describeYearlyValue(product, monthlyProduct) : null
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, product.formattedPrice, terms, valueText?.monthlyCost, valueText?.saving]
        .filter(Boolean)
        .join(', ')}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Row>
        <Icon glyph={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentGraphic' : 'outline'} size={22} />
        <Fill>
          <SpreadRow>
            <Numeral>{name}</Numeral>
            <Numeral color={isSelected ? 'accentText' : 'text'}>{product.formattedPrice}</Numeral>
          </SpreadRow>
          <SpreadRow>
            <Footnote>{terms}</Footnote>
            {valueText && <Footnote color="text">{valueText.monthlyCost}</Footnote>}
          </SpreadRow>
          {valueText?.saving && (
            <View style={styles.saving}>
              <StrongFootnote color="onAccent">{valueText.saving}</StrongFootnote>
            </View>
          )}
        </Fill>
      </Row>
    </Touchable>
  )
}

const useStyles = createStyleHook(palette => ({
  option: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  saving: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.accent,
  },
  selectedOption: { borderColor: palette.accentGraphic, backgroundColor: palette.accentSurface },
}))
