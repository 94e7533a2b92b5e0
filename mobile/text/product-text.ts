import { plural, t } from '@lingui/core/macro'

import type { Access, ProductId } from '@/mobile/domain/entitlement/entitlement'
import { computeYearlyValue, type Price } from '@/mobile/domain/entitlement/yearly-value'

import { formatCurrency, formatDate } from './locale-format'

export const getProductTexts = (): Record<ProductId, { name: string; terms: string; buyLabel: string }> => ({
  monthly: {
    name: t({ message: 'Monthly', comment: 'The name of a subscription.' }),
    terms: t`Renews every month`,
    buyLabel: t`Buy Monthly`,
  },
  yearly: {
    name: t({ message: 'Yearly', comment: 'The name of a subscription.' }),
    terms: t`Renews every year`,
    buyLabel: t`Buy Yearly`,
  },
  lifetime: {
    name: t({ message: 'Lifetime', comment: 'The name of the one-time purchase.' }),
    terms: t`One payment, yours for good`,
    buyLabel: t`Buy Lifetime`,
  },
})

/** What `productId` costs, and how often. `price` is formatted by the billing service. */
export const describeCharge = (productId: ProductId, price: string): string =>
  ({
    monthly: t`${price} a month, until you cancel`,
    yearly: t`${price} a year, until you cancel`,
    lifetime: t`${price}, paid once`,
  })[productId]

export const describeYearlyValue = (
  yearly: Price,
  monthly: Price | undefined
): { monthlyCost: string; saving: string | null } => {
  const { monthlyAmount, savingPercent } = computeYearlyValue(yearly, monthly)
  return {
    monthlyCost: t`About ${{ price: formatCurrency(monthlyAmount, yearly.currencyCode) }} a month`,
    saving: savingPercent === null ? null : t`${savingPercent}% less than paying monthly`,
  }
}

export const describeAccess = ({ proStatus, product, expiresAt, freeWorkoutsLeft }: Access): string => {
  if (proStatus === 'active' && product !== 'none') {
    const productName = getProductTexts()[product].name
    return expiresAt === null
      ? t`Pro is active: ${productName}`
      : t`Pro is active: ${productName}, paid until ${{ date: formatDate(expiresAt) }}`
  }
  if (freeWorkoutsLeft > 0)
    return plural(freeWorkoutsLeft, { one: '# free workout left', other: '# free workouts left' })
  if (proStatus === 'unconfirmed') return t`Connect once to confirm your purchase`
  return proStatus === 'expired' ? t`Your Pro subscription has ended` : t`No free workouts left`
}
