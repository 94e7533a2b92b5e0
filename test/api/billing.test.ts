import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { suspendNextCall } from '@/test/support/suspend-call'
import { getRejectionCode, openPlacedApp, passDays, type TestApp } from '@/test/support/test-app'

let app: TestApp

const getProStatus = async () => (await app.getOverview()).access.proStatus
const refreshEntitlement = () => app.client.billing.refreshEntitlement.mutate()
const restorePurchases = () => app.client.billing.restorePurchases.mutate()
const listProducts = () => app.client.billing.listProducts.query()

beforeEach(async () => {
  vi.useFakeTimers()
  app = await openPlacedApp()
  await passDays(app, 3)
})
afterEach(() => void vi.useRealTimers())

it('rejects a fourth workout without Pro, but not a test or the history', async () => {
  await expectRejectionWithoutWrites(app, 'proRequired', () => app.startSession())
  await app.enterTest(30)
  expect(await app.listHistory()).toHaveLength(5)
  expect(await listProducts()).toEqual(await app.billing.getProducts())
})

it('buys once on a double press against slow billing, and unlocks the plan', async () => {
  app.billing.setMode('slow')
  const purchases = Promise.all([app.buyPro(), app.buyPro()])
  expect(await getProStatus()).toBe('none')
  await vi.advanceTimersByTimeAsync(3000)
  expect(await purchases).toEqual(['success', 'success'])
  expect(app.billing.getPurchaseCallCount()).toBe(1)
  await app.performWorkout()
  expect((await app.getOverview()).access).toMatchObject({ product: 'lifetime', freeWorkoutsLeft: 0 })
})

it('rejects another product while a purchase is in progress', async () => {
  app.billing.setMode('slow')
  const purchase = app.buyPro()
  await expectRejectionWithoutWrites(app, 'purchaseInProgress', () =>
    app.client.billing.purchaseProduct.mutate({ productId: 'monthly' })
  )
  await vi.advanceTimersByTimeAsync(3000)
  expect(await purchase).toBe('success')
  expect((await app.getOverview()).access.product).toBe('lifetime')
})

it.each([
  ['cancel', 'cancelled'],
  ['refused', 'refused'],
  ['pending', 'pending'],
] as const)('grants nothing in mode %s until a purchase is approved', async (mode, expectedStatus) => {
  app.billing.setMode(mode)
  expect(await app.buyPro()).toBe(expectedStatus)
  await expectRejectionWithoutWrites(app, 'proRequired', () => app.startSession())
  app.billing.approvePendingPurchase()
  await refreshEntitlement()
  expect(await getProStatus()).toBe(mode === 'pending' ? 'active' : 'none')
})

it('keeps Pro on day 6 with billing unreachable, and asks to confirm it on day 8', async () => {
  await app.buyPro()
  app.billing.setMode('unreachable')
  app.clock.advanceTime({ days: 6 })
  for (const sendRequest of [refreshEntitlement, restorePurchases, listProducts, app.buyPro]) {
    await expectRejectionWithoutWrites(app, 'billingUnreachable', sendRequest)
  }
  expect(await getProStatus()).toBe('active')
  app.clock.advanceTime({ days: 2 })
  expect(await getProStatus()).toBe('unconfirmed')
  await expectRejectionWithoutWrites(app, 'proRequired', () => app.startSession())
  app.billing.setMode('success')
  await refreshEntitlement()
  expect(await getProStatus()).toBe('active')
})

it('times out on a billing call that never settles', async () => {
  suspendNextCall(app.billing, 'getProducts')
  const errorCode = getRejectionCode(listProducts())
  await vi.advanceTimersByTimeAsync(60_000)
  expect(await errorCode).toBe('billingUnreachable')
})

it.each([
  { method: 'restore', sendRequest: restorePurchases, timeoutMs: 30_000 },
  { method: 'purchase', sendRequest: () => app.buyPro(), timeoutMs: 300_000 },
] as const)('times out on $method, and still saves its late response', async ({ method, sendRequest, timeoutMs }) => {
  app.billing.grantProduct('lifetime')
  const { suspended, resumeCall } = suspendNextCall(app.billing, method)
  const errorCode = getRejectionCode(sendRequest())
  await suspended
  await vi.advanceTimersByTimeAsync(timeoutMs)
  expect(await errorCode).toBe('billingUnreachable')
  expect(await getProStatus()).toBe('none')
  resumeCall()
  await vi.advanceTimersByTimeAsync(0)
  expect(await getProStatus()).toBe('active')
})

it('restores a purchase at once, and returns isRestored false when there is none', async () => {
  expect(await restorePurchases()).toEqual({ isRestored: false })
  app.billing.grantProduct('yearly')
  expect(await restorePurchases()).toEqual({ isRestored: true })
  expect(await getProStatus()).toBe('active')
})

it('lets a workout finish when the subscription expires during it', async () => {
  await app.client.billing.purchaseProduct.mutate({ productId: 'monthly' })
  const sessionId = await app.startSession()
  app.billing.expireSubscription()
  await refreshEntitlement()
  expect(await passDays(app, 1)).toEqual([sessionId])
  expect(await getProStatus()).toBe('expired')
  await expectRejectionWithoutWrites(app, 'proRequired', () => app.startSession())
})

it.each([
  { method: 'getEntitlement', sendRequest: refreshEntitlement, isSubscribed: false },
  { method: 'getEntitlement', sendRequest: refreshEntitlement, isSubscribed: true },
  { method: 'restore', sendRequest: restorePurchases, isSubscribed: false },
] as const)(
  'keeps a purchase made before a late response to $method',
  async ({ method, sendRequest, isSubscribed }) => {
    if (isSubscribed) app.billing.grantProduct('monthly')
    const { suspended, resumeCall } = suspendNextCall(app.billing, method, 'afterEffect')
    const request = sendRequest()
    await suspended
    await app.buyPro()
    resumeCall()
    await request
    expect((await app.getOverview()).access).toMatchObject({ proStatus: 'active', product: 'lifetime' })
  }
)
