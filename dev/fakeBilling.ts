import { addMonths } from 'date-fns/addMonths'

import type { BillingEntitlement, ProductId } from '@/mobile/domain/entitlement/entitlement'
import { EMPTY_BILLING_STATUS, type Billing, type BillingStatus, type Product } from '@/mobile/services/billing/billing'
import type { Clock } from '@/mobile/services/clock/clock'

import { SLOW_DELAY_MS } from './fault-injector'
import { createMemoryCell, type StorageCell } from './storage-cell'

export const BILLING_MODES = ['success', 'cancel', 'slow', 'unreachable', 'refused', 'pending', 'hanging'] as const
type BillingMode = (typeof BILLING_MODES)[number]

type Purchase = { product: ProductId; purchasedAt: number; isExpired: boolean }

export type BillingAccount = BillingStatus & { mode: BillingMode; purchase: Purchase | null }

export const EMPTY_BILLING_ACCOUNT: BillingAccount = { mode: 'success', purchase: null, ...EMPTY_BILLING_STATUS }

export type FakeBilling = Billing & {
  getAccount: () => BillingAccount
  getPurchaseCallCount: () => number
  setMode: (mode: BillingMode) => void
  /** Records a purchase made outside the app. */
  grantProduct: (product: ProductId) => void
  approvePendingPurchase: () => void
  declinePendingPurchase: () => void
  /** Ends the subscription. A lifetime purchase stays active. */
  expireSubscription: () => void
  resetAccount: () => void
}

const PERIOD_MONTHS = { monthly: 1, yearly: 12 }

const PRODUCTS: Product[] = [
  { id: 'monthly', formattedPrice: '$2.99', amountMicros: 2_990_000, currencyCode: 'USD' },
  { id: 'yearly', formattedPrice: '$14.99', amountMicros: 14_990_000, currencyCode: 'USD' },
  { id: 'lifetime', formattedPrice: '$29.99', amountMicros: 29_990_000, currencyCode: 'USD' },
]

/** A subscription renews until `expireSubscription` is called. */
const getRenewalTime = ({ product, purchasedAt }: Purchase, now: number): number | null => {
  if (product === 'lifetime') return null
  let renewalTime = purchasedAt
  do renewalTime = addMonths(renewalTime, PERIOD_MONTHS[product]).getTime()
  while (renewalTime <= now)
  return renewalTime
}

/** Stands in for the App Store or Google Play. `accountCell` outlives the app's own data, as an account there does. */
export const createFakeBilling = (
  clock: Clock,
  accountCell: StorageCell<BillingAccount> = createMemoryCell(EMPTY_BILLING_ACCOUNT)
): FakeBilling => {
  let purchaseCallCount = 0
  const changeListeners = new Set<() => void>()
  const getAccount = accountCell.getValue
  const updateAccount = (changes: Partial<BillingAccount>): void =>
    accountCell.setValue({ ...getAccount(), ...changes })

  const grantProduct = (product: ProductId): void =>
    updateAccount({
      purchase: { product, purchasedAt: clock.getTime(), isExpired: false },
      pendingProduct: null,
      isSubscriptionRenewing: product !== 'lifetime' || getAccount().isSubscriptionRenewing,
    })

  const settlePendingPurchase = (isApproved: boolean): void => {
    const { pendingProduct } = getAccount()
    if (!pendingProduct) return
    if (isApproved) grantProduct(pendingProduct)
    else updateAccount({ pendingProduct: null })
    for (const notifyListener of changeListeners) notifyListener()
  }

  const connectToBilling = async (): Promise<void> => {
    const { mode } = getAccount()
    if (mode === 'unreachable') throw new Error('billing mode is "unreachable"')
    if (mode === 'hanging') await new Promise(() => {})
    if (mode === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS))
  }

  const readEntitlement = (): BillingEntitlement => {
    const { purchase } = getAccount()
    if (!purchase) return { product: 'none', active: false, expiresAt: null, originalTransactionId: null }
    return {
      product: purchase.product,
      active: !purchase.isExpired,
      expiresAt: purchase.isExpired ? clock.getTime() : getRenewalTime(purchase, clock.getTime()),
      originalTransactionId: String(purchase.purchasedAt),
    }
  }

  const getEntitlement = async (): Promise<BillingEntitlement> => {
    await connectToBilling()
    return readEntitlement()
  }

  return {
    getProducts: async () => {
      await connectToBilling()
      return PRODUCTS
    },
    purchase: async product => {
      purchaseCallCount += 1
      await connectToBilling()
      const { mode } = getAccount()
      if (mode === 'cancel') return { status: 'cancelled' }
      if (mode === 'pending') updateAccount({ pendingProduct: product })
      if (mode === 'pending' || mode === 'refused') return { status: mode }
      grantProduct(product)
      return { status: 'success', entitlement: readEntitlement() }
    },
    restore: getEntitlement,
    getEntitlement,
    openSubscriptionSettings: connectToBilling,
    getStatus: () => {
      const { pendingProduct, isSubscriptionRenewing } = getAccount()
      return Promise.resolve({ pendingProduct, isSubscriptionRenewing })
    },
    subscribeToChanges: listener => {
      changeListeners.add(listener)
      return () => changeListeners.delete(listener)
    },
    getAccount,
    getPurchaseCallCount: () => purchaseCallCount,
    setMode: mode => updateAccount({ mode }),
    grantProduct,
    resetAccount: () => updateAccount(EMPTY_BILLING_ACCOUNT),
    approvePendingPurchase: () => settlePendingPurchase(true),
    declinePendingPurchase: () => settlePendingPurchase(false),
    expireSubscription: () => {
      const { purchase } = getAccount()
      updateAccount({ isSubscriptionRenewing: false })
      if (purchase && purchase.product !== 'lifetime') updateAccount({ purchase: { ...purchase, isExpired: true } })
    },
  }
}
