import type { Access, ProductId } from '@/mobile/domain/entitlement/entitlement'
import { formatCount, formatDate } from '@/mobile/text/locale-format'

export const PRODUCT_TEXTS: Record<ProductId, { name: string; terms: string }> = {
  monthly: { name: 'Monthly', terms: 'Renews every month' },
  yearly: { name: 'Yearly', terms: 'Renews every year' },
  lifetime: { name: 'Lifetime', terms: 'One payment, yours for good' },
}

export const describeAccess = ({ proStatus, product, expiresAt, freeWorkoutsLeft }: Access): string => {
  if (proStatus === 'active' && product !== 'none') {
    return `Pro is active: ${PRODUCT_TEXTS[product].name}${expiresAt === null ? '' : `, paid until ${formatDate(expiresAt)}`}`
  }
  if (freeWorkoutsLeft > 0) return `${formatCount(freeWorkoutsLeft, 'free workout')} left`
  if (proStatus === 'unconfirmed') return 'Connect once to confirm your purchase'
  return proStatus === 'expired' ? 'Your Pro subscription has ended' : 'No free workouts left'
}
