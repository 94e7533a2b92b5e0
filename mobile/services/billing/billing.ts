import type { BillingEntitlement, ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { Price } from '@/mobile/domain/entitlement/yearly-value'

/** `formattedPrice` comes from the App Store or Google Play, and is for display only. */
export type Product = Price & { id: ProductId; formattedPrice: string }

/** `pending` is a purchase that awaits approval or payment, such as Ask to Buy. */
export type PurchaseResult =
  { status: 'success'; entitlement: BillingEntitlement } | { status: 'pending' | 'cancelled' | 'refused' }

export type BillingStatus = {
  /** The product of a purchase that is still `pending`. */
  pendingProduct: ProductId | null
  /** Can be true with a lifetime entitlement, since buying one cancels nothing. */
  isSubscriptionRenewing: boolean
}

export const EMPTY_BILLING_STATUS: BillingStatus = { pendingProduct: null, isSubscriptionRenewing: false }

/** A call that needs the App Store or Google Play rejects when that is unreachable. */
export type Billing = {
  getProducts: () => Promise<Product[]>
  purchase: (product: ProductId) => Promise<PurchaseResult>
  restore: () => Promise<BillingEntitlement>
  getEntitlement: () => Promise<BillingEntitlement>
  openSubscriptionSettings: () => Promise<void>
  /** Reads the device's own state, and needs no network. */
  getStatus: () => Promise<BillingStatus>
  /** Calls `listener` on a change outside `purchase`, such as an approval. The returned function unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void
}
