import type { BillingEntitlement, ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { Price } from '@/mobile/domain/entitlement/yearly-value'

/** `formattedPrice` is the store's own text, for display only. */
export type Product = Price & { id: ProductId; formattedPrice: string }

/** `pending` is a purchase that awaits approval or payment, such as Ask to Buy. */
export type PurchaseResult =
  { status: 'success'; entitlement: BillingEntitlement } | { status: 'pending' | 'cancelled' | 'refused' }

export type BillingStatus = {
  /** The product of a purchase that is still `pending`. */
  pendingProduct: ProductId | null
  /** Can be true beside a lifetime entitlement, since buying one cancels nothing. */
  isSubscriptionRenewing: boolean
}

export const EMPTY_BILLING_STATUS: BillingStatus = { pendingProduct: null, isSubscriptionRenewing: false }

/** Every call to the store rejects when it is unreachable. */
export type Billing = {
  getProducts: () => Promise<Product[]>
  purchase: (product: ProductId) => Promise<PurchaseResult>
  restore: () => Promise<BillingEntitlement>
  getEntitlement: () => Promise<BillingEntitlement>
  openSubscriptionSettings: () => Promise<void>
  /** Answers from the device, without a network. */
  getStatus: () => Promise<BillingStatus>
  /** Calls `listener` when a purchase changes outside `purchase`, as on approval. Returns the function that unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void
}
