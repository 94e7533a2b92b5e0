import { match } from 'ts-pattern'

import type { Forecast, TargetForecast } from '@/mobile/domain/progress/forecast'

import { formatCount, formatNumber } from './locale-format'

const WEEKS_PER_MONTH = 4.35
/** A range that starts sooner is given in weeks. */
const MIN_WEEKS_FOR_MONTHS = 14

/** "3–7 weeks", "5–14 months", "20 months or more" or "More than 3 years". Rounding only widens the range. */
export const formatForecastRange = ({ minWeeks, maxWeeks }: TargetForecast): string => {
  if (minWeeks === null) return 'More than 3 years'
  const [unit, unitWeeks] = minWeeks < MIN_WEEKS_FOR_MONTHS ? ['week', 1] : ['month', WEEKS_PER_MONTH]
  const minCount = Math.floor(minWeeks / unitWeeks)
  return maxWeeks === null
    ? `${formatCount(minCount, unit)} or more`
    : `${formatNumber(minCount)}–${formatCount(Math.ceil(maxWeeks / unitWeeks), unit)}`
}

/** What the forecast rests on, or why there is none. */
export const describeForecastBasis = (forecast: Forecast): string =>
  match(forecast)
    .with({ status: 'goalReached' }, () => 'You have done 200 in a row.')
    .with({ status: 'noResults' }, () => 'Your estimate appears after your next workout or test.')
    .with({ status: 'flat' }, () => 'Your results are holding steady. An estimate returns when they rise.')
    .with({ isProvisional: true }, () => 'A rough first estimate, for three workouts a week. It narrows as you train.')
    .with({ isProvisional: false }, () => 'An estimate from your recent results, not a promise.')
    .exhaustive()
