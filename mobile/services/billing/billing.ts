import type { ProductId, StoreEntitlement } from '@/mobile/domain/entitlement/entitlement'

export type Product = { id: ProductId; formattedPrice: string }

/** `pending` is a purchase that awaits approval or payment, such as Ask to Buy. */
export type PurchaseResult =
  { status: 'success'; entitlement: StoreEntitlement } | { status: 'pending' | 'cancelled' | 'refused' }

/** Every function rejects when the store is unreachable. */
export type Billing = {
  getProducts: () => Promise<Product[]>
  purchase: (product: ProductId) => Promise<PurchaseResult>
  restore: () => Promise<StoreEntitlement>
  getEntitlement: () => Promise<StoreEntitlement>
  openSubscriptionSettings: () => Promise<void>
}
