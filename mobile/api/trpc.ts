import { initTRPC } from '@trpc/server'

import type { Database } from '@/mobile/db/database'
import { AppError, findAppError, type ErrorCode } from '@/mobile/domain/app-error'
import type { ProductId } from '@/mobile/domain/entitlement/entitlement'
import type { PurchaseResult } from '@/mobile/services/billing/billing'

import type { DeviceEffects } from './effects/device-effects'
import type { CopyScheduler } from './recovery/copy-scheduler'
import type { DeviceCopies } from './recovery/device-copies'
import type { ApiRuntime } from './unit-of-work'

export type ApiContext = ApiRuntime & {
  /** Unlike `runUnitOfWork`, it does not report damage to the UI. */
  database: Database
  copies: DeviceCopies
  copyScheduler: CopyScheduler
  effects: DeviceEffects
  /** The purchase in progress. A second request for its product awaits the same `status`. */
  activePurchase: { current: { productId: ProductId; status: Promise<PurchaseResult['status']> } | null }
}

type ProcedureMeta = {
  /** Set on a mutation that runs on every rep: only the live activity follows it, after a delay. */
  isHighFrequency?: boolean
}

/** Faults of the app or the device. Every other code is an expected domain error. */
const REPORTED_ERROR_CODES: ErrorCode[] = ['unexpected', 'invalidInput', 'storageFailed', 'databaseCorrupt']

const trpc = initTRPC.context<ApiContext>().meta<ProcedureMeta>().create({ allowOutsideOfServer: true })

export const createRouter = trpc.router

/** Rejects with an `AppError` in the `cause` chain. After a mutation, device effects follow the database. */
export const baseProcedure = trpc.procedure.use(async ({ ctx, meta, path, type, next }) => {
  const result = await next()
  // After a failure too: the refresh verifies the file, whose damage may be the cause.
  if (type === 'mutation' ? !meta?.isHighFrequency : !result.ok) ctx.copyScheduler.requestRefresh()
  if (!result.ok) {
    const fallbackCode = result.error.code === 'BAD_REQUEST' ? 'invalidInput' : 'unexpected'
    const appError = findAppError(result.error) ?? new AppError(fallbackCode, `${path} failed`, { cause: result.error })
    if (REPORTED_ERROR_CODES.includes(appError.code)) ctx.services.crashReporter.reportError(result.error, path)
    throw appError
  }
  if (meta?.isHighFrequency) ctx.effects.scheduleActivityUpdate()
  else if (type === 'mutation') ctx.effects.reconcileAll()
  return result
})

/** Runs the whole procedure in one transaction, as `ctx.work`. It must not wait for a device service. */
export const transactionProcedure = baseProcedure.use(({ ctx, next }) =>
  ctx.runUnitOfWork(async work => {
    const result = await next({ ctx: { work } })
    if (!result.ok) throw result.error
    return result
  })
)
