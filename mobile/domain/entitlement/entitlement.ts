import { millisecondsInWeek } from 'date-fns/constants'

export const FREE_WORKOUT_LIMIT = 3
const CACHE_LIFETIME_MS = millisecondsInWeek

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

/** Only `active` grants Pro. `expiresAt` is informational: null on Android, and past during a grace period. */
export type BillingEntitlement = {
  product: ProductId | 'none'
  active: boolean
  expiresAt: number | null
  originalTransactionId: string | null
}

export type Entitlement = BillingEntitlement & { lastCheckedAt: number }

/** `unconfirmed` is a purchase that was active at the last billing response, more than 7 days ago. */
type ProStatus = 'active' | 'unconfirmed' | 'expired' | 'none'

export type Access = {
  proStatus: ProStatus
  product: Entitlement['product']
  expiresAt: number | null
  freeWorkoutsLeft: number
  canStartPlanSession: boolean
}

const getProStatus = (entitlement: Entitlement | null, now: number): ProStatus => {
  if (entitlement === null || entitlement.product === 'none') return 'none'
  if (!entitlement.active) return 'expired'
  return now - entitlement.lastCheckedAt <= CACHE_LIFETIME_MS ? 'active' : 'unconfirmed'
}

export const getAccess = (entitlement: Entitlement | null, freeWorkoutsUsed: number, now: number): Access => {
  const proStatus = getProStatus(entitlement, now)
  const freeWorkoutsLeft = FREE_WORKOUT_LIMIT - freeWorkoutsUsed
  return {
    proStatus,
    product: entitlement?.product ?? 'none',
    expiresAt: entitlement?.expiresAt ?? null,
    freeWorkoutsLeft,
    canStartPlanSession: proStatus === 'active' || freeWorkoutsLeft > 0,
  }
}

export const consumeFreeWorkout = (freeWorkoutsUsed: number): number =>
  Math.min(FREE_WORKOUT_LIMIT, freeWorkoutsUsed + 1)
