import { expect, it } from 'vitest'

import { computeYearlyValue } from '@/mobile/domain/entitlement/yearly-value'

const createPrice = (amount, currencyCode = 'USD') => ({ amountMicros: Math.round(amount * 1e6), currencyCode })

it.each([
  ['rounds down', createPrice(14.99), createPrice(2.99), 58],
  ['keeps an exact percentage', createPrice(4800, 'JPY'), createPrice(500, 'JPY'), 20],
  ['is absent below 1%', createPrice(35.8), createPrice(2.99), null],
  ['is absent when Yearly costs more', createPrice(39.99), createPrice(2.99), null],
  ['is absent across currencies', createPrice(14.99), createPrice(500, 'JPY'), null],
  ['is absent without Monthly', createPrice(14.99), undefined, null],
])('the saving %s', (_, yearly, monthly, expectedPercent) => {
  expect(computeYearlyValue(yearly, monthly).savingPercent).toBe(expectedPercent)
})

it('spreads the yearly price over twelve months', () => {
  expect(computeYearlyValue(createPrice(4800, 'JPY'), undefined).monthlyAmount).toBe(400)
})
