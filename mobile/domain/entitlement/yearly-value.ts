import { monthsInYear } from 'date-fns/constants'

const MICROS_PER_UNIT = 1_000_000

/** `amountMicros` is an integer, in millionths of the unit of the ISO 4217 currency `currencyCode`. */
export type Price = { amountMicros: number; currencyCode: string }

export type YearlyValue = {
  /** In currency units, unrounded. */
  monthlyAmount: number
  /** Against twelve monthly payments, rounded down. Null without a saving, or without a price to compare with. */
  savingPercent: number | null
}

export const computeYearlyValue = (yearly: Price, monthly: Price | undefined): YearlyValue => {
  const twelveMonthsMicros = monthly?.currencyCode === yearly.currencyCode ? monthly.amountMicros * monthsInYear : 0
  const savedMicros = twelveMonthsMicros - yearly.amountMicros
  const savingPercent = savedMicros > 0 ? Math.floor((100 * savedMicros) / twelveMonthsMicros) : 0
  return {
    monthlyAmount: yearly.amountMicros / monthsInYear / MICROS_PER_UNIT,
    savingPercent: savingPercent > 0 ? savingPercent : null,
  }
}
