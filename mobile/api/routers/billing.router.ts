import pTimeout from 'p-timeout'
import { z } from 'zod/v3'

import { findEntitlement, saveEntitlement } from '@/mobile/db/entitlement.dao'
import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { PRODUCT_IDS, type ProductId, type StoreEntitlement } from '@/mobile/domain/entitlement/entitlement'
import type { PurchaseResult } from '@/mobile/services/billing/billing'

import { baseProcedure, createRouter } from '../trpc'
import type { ApiRuntime, UnitOfWork } from '../unit-of-work'

/** Applies to the calls that show no store sheet. */
const STORE_TIMEOUT_MS = 15_000

const queryStore = <Result>(request: Promise<Result>): Promise<Result> =>
  pTimeout(request, { milliseconds: STORE_TIMEOUT_MS }).catch(rethrowAs('storeUnreachable'))

const saveStoreAnswer = ({ transaction, now }: UnitOfWork, answer: StoreEntitlement): Promise<void> =>
  saveEntitlement(transaction, { ...answer, lastCheckedAt: now })

const purchaseProduct = async (runtime: ApiRuntime, productId: ProductId): Promise<PurchaseResult['status']> => {
  const result = await runtime.services.billing.purchase(productId).catch(rethrowAs('storeUnreachable'))
  if (result.status === 'success') await runtime.runUnitOfWork(work => saveStoreAnswer(work, result.entitlement))
  return result.status
}

/** Caches the store's answer, unless it is older than an active entitlement that was stored in the meantime. */
const syncEntitlement = async (
  runtime: ApiRuntime,
  request: () => Promise<StoreEntitlement>
): Promise<StoreEntitlement> => {
  const cachedAtRequest = await runtime.runUnitOfWork(({ transaction }) => findEntitlement(transaction))
  const answer = await request()
  return runtime.runUnitOfWork(async work => {
    const cached = await findEntitlement(work.transaction)
    if (cached?.active && JSON.stringify(cached) !== JSON.stringify(cachedAtRequest)) return cached
    await saveStoreAnswer(work, answer)
    return answer
  })
}

export const billingRouter = createRouter({
  listProducts: baseProcedure.query(async ({ ctx }) => {
    const products = await queryStore(ctx.services.billing.getProducts())
    if (products.length === 0) throw new AppError('storeUnreachable', 'getProducts returned no product')
    return products
  }),

  purchaseProduct: baseProcedure.input(z.object({ productId: z.enum(PRODUCT_IDS) })).mutation(({ ctx, input }) => {
    ctx.activePurchase.current ??= purchaseProduct(ctx, input.productId).finally(() => {
      ctx.activePurchase.current = null
    })
    return ctx.activePurchase.current
  }),

  restorePurchases: baseProcedure.mutation(async ({ ctx }) => {
    const { active } = await syncEntitlement(ctx, () =>
      ctx.services.billing.restore().catch(rethrowAs('storeUnreachable'))
    )
    return { isRestored: active }
  }),

  /** Rejects with `storeUnreachable` and keeps the cached state when the store does not answer. */
  refreshEntitlement: baseProcedure.mutation(async ({ ctx }) => {
    await syncEntitlement(ctx, () => queryStore(ctx.services.billing.getEntitlement()))
  }),
})
