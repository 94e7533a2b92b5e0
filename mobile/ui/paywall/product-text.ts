import type { Access, ProductId } from '@/mobile/domain/entitlement/entitlement'
import { computeYearlyValue, type Price } from '@/mobile/domain/entitlement/yearly-value'
import { formatCount, formatCurrency, formatDate } from '@/mobile/text/locale-format'

export const PRODUCT_TEXTS: Record<ProductId, { name: string; terms: string }> = {
  monthly: { name: 'Monthly', terms: 'Renews every month' },
  yearly: { name: 'Yearly', terms: 'Renews every year' },
  lifetime: { name: 'Lifetime', terms: 'One payment, yours for good' },
}

export const describeYearlyValue = (
  yearly: Price,
  monthly: Price | undefined
): { monthlyCost: string; saving: string | null } => {
  const { monthlyAmount, savingPercent } = computeYearlyValue(yearly, monthly)
  return {
    monthlyCost: `About ${formatCurrency(monthlyAmount, yearly.currencyCode)} a month`,
    saving: savingPercent === null ? null : `${savingPercent}% less than paying monthly`,
  }
}

export const describeAccess = ({ proStatus, product, expiresAt, freeWorkoutsLeft }: Access): string => {
  if (proStatus === 'active' && product !== 'none') {
    return `Pro is active: ${PRODUCT_TEXTS[product].name}${expiresAt === null ? '' : `, paid until ${formatDate(expiresAt)}`}`
  }
  if (freeWorkoutsLeft > 0) return `${formatCount(freeWorkoutsLeft, 'free workout')} left`
  if (proStatus === 'unconfirmed') return 'Connect once to confirm your purchase'
  return proStatus === 'expired' ? 'Your Pro subscription has ended' : 'No free workouts left'
}
