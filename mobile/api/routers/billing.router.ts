import pTimeout from 'p-timeout'
import { z } from 'zod'

import { findEntitlement, saveEntitlement } from '@/mobile/db/entitlement.dao'
import { AppError, rethrowAs } from '@/mobile/domain/app-error'
import { PRODUCT_IDS, type ProductId, type StoreEntitlement } from '@/mobile/domain/entitlement/entitlement'
import type { PurchaseResult } from '@/mobile/services/billing/billing'

import { baseProcedure, createRouter, transactionProcedure } from '../trpc'
import type { ApiRuntime, UnitOfWork } from '../unit-of-work'
import { loadAccess, loadProfile } from '../use-cases/loaders'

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

const serializeEntitlement = async ({ transaction }: UnitOfWork): Promise<string> =>
  JSON.stringify(await findEntitlement(transaction))

export const billingRouter = createRouter({
  getAccess: transactionProcedure.query(async ({ ctx: { work } }) => loadAccess(work, await loadProfile(work))),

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
    const answer = await ctx.services.billing.restore().catch(rethrowAs('storeUnreachable'))
    await ctx.runUnitOfWork(work => saveStoreAnswer(work, answer))
    return { isRestored: answer.active }
  }),

  /** Rejects with `storeUnreachable` and keeps the cached state when the store does not answer. */
  refreshEntitlement: baseProcedure.mutation(async ({ ctx }) => {
    const entitlementAtRequest = await ctx.runUnitOfWork(serializeEntitlement)
    const answer = await queryStore(ctx.services.billing.getEntitlement())
    await ctx.runUnitOfWork(async work => {
      // A slow negative answer must not undo a purchase that completed in the meantime.
      if (answer.active || (await serializeEntitlement(work)) === entitlementAtRequest) {
        await saveStoreAnswer(work, answer)
      }
    })
  }),
})
