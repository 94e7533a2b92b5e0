import pTimeout from 'p-timeout'
import { z } from 'zod/v3'

import { findEntitlement } from '@/mobile/db/entitlement.dao'
import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { PRODUCT_IDS, type BillingEntitlement, type ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { PurchaseResult } from '@/mobile/services/billing/billing'

import { baseProcedure, createRouter } from '../trpc'
import type { ApiRuntime } from '../unit-of-work'
import { cacheEntitlement } from '../use-cases/start-conditions'

/** Applies to the calls that show no purchase sheet. */
const QUERY_TIMEOUT_MS = 15_000
/** These leave time to sign in, and to add a payment method. */
const RESTORE_TIMEOUT_MS = 30_000
const PURCHASE_TIMEOUT_MS = 300_000

/** `operation` runs on after the timeout, so a late response is still cached. */
const withTimeout = <Result>(operation: Promise<Result>, milliseconds: number): Promise<Result> =>
  pTimeout(operation, {
    milliseconds,
    message: new AppError('billingUnreachable', `the billing service did not respond within ${milliseconds} ms`),
  })

const queryBilling = <Result>(request: Promise<Result>): Promise<Result> =>
  withTimeout(request.catch(rethrowAs('billingUnreachable')), QUERY_TIMEOUT_MS)

const purchaseProduct = async (runtime: ApiRuntime, productId: ProductId): Promise<PurchaseResult['status']> => {
  const result = await runtime.services.billing.purchase(productId).catch(rethrowAs('billingUnreachable'))
  if (result.status === 'success') await runtime.runUnitOfWork(work => cacheEntitlement(work, result.entitlement))
  return result.status
}

/** Caches the response to `request`, unless it is older than an active entitlement that was stored in the meantime. */
const syncEntitlement = async (
  runtime: ApiRuntime,
  request: () => Promise<BillingEntitlement>
): Promise<BillingEntitlement> => {
  const cachedAtRequest = await runtime.runUnitOfWork(({ transaction }) => findEntitlement(transaction))
  const response = await request()
  return runtime.runUnitOfWork(async work => {
    const cached = await findEntitlement(work.transaction)
    if (cached?.active && JSON.stringify(cached) !== JSON.stringify(cachedAtRequest)) return cached
    await cacheEntitlement(work, response)
    return response
  })
}

export const billingRouter = createRouter({
  listProducts: baseProcedure.query(async ({ ctx }) => {
    const products = await queryBilling(ctx.services.billing.getProducts())
    if (products.length === 0) throw new AppError('billingUnreachable', 'getProducts returned no product')
    return products
  }),

  purchaseProduct: baseProcedure.input(z.object({ productId: z.enum(PRODUCT_IDS) })).mutation(({ ctx, input }) => {
    const { productId } = input
    const purchase = (ctx.activePurchase.current ??= {
      productId,
      status: withTimeout(purchaseProduct(ctx, productId), PURCHASE_TIMEOUT_MS).finally(() => {
        ctx.activePurchase.current = null
      }),
    })
    if (purchase.productId !== productId) {
      throw new AppError('purchaseInProgress', `productId "${productId}" conflicts with "${purchase.productId}"`)
    }
    return purchase.status
  }),

  restorePurchases: baseProcedure.mutation(async ({ ctx }) => {
    const restore = syncEntitlement(ctx, () => ctx.services.billing.restore().catch(rethrowAs('billingUnreachable')))
    const { active } = await withTimeout(restore, RESTORE_TIMEOUT_MS)
    return { isRestored: active }
  }),

  /** Rejects with `billingUnreachable` and keeps the cached state when the billing service does not respond. */
  refreshEntitlement: baseProcedure.mutation(async ({ ctx }) => {
    await syncEntitlement(ctx, () => queryBilling(ctx.services.billing.getEntitlement()))
  }),
})
