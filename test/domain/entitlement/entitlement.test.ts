import { millisecondsInDay } from 'date-fns/constants'
import { expect, it } from 'vitest'

import { consumeFreeWorkout, getAccess, type Entitlement } from '@/mobile/domain/entitlement/entitlement'

const MONTHLY: Entitlement = {
  product: 'monthly',
  active: true,
  expiresAt: 1,
  originalTransactionId: '1',
  lastCheckedAt: 0,
}

it('allows three free workouts', () => {
  expect([0, 2, 3].map(usedCount => getAccess(null, usedCount, 0).canStartPlanSession)).toEqual([true, true, false])
  expect([0, 2, 3].map(consumeFreeWorkout)).toEqual([1, 3, 3])
})

it.each([
  { dayCount: 6, proStatus: 'active', canStartPlanSession: true },
  { dayCount: 7, proStatus: 'active', canStartPlanSession: true },
  { dayCount: 8, proStatus: 'unconfirmed', canStartPlanSession: false },
])('is $proStatus $dayCount days after the last check', ({ dayCount, ...expected }) => {
  expect(getAccess(MONTHLY, 3, dayCount * millisecondsInDay)).toMatchObject(expected)
})

it('is expired when the entitlement is not active', () => {
  expect(getAccess({ ...MONTHLY, active: false }, 3, 0)).toMatchObject({
    proStatus: 'expired',
    canStartPlanSession: false,
  })
})
