import { plural, t } from '@lingui/core/macro'
import { match } from 'ts-pattern'

import type { Forecast, TargetForecast } from '@/mobile/domain/progress/forecast'

const WEEKS_PER_MONTH = 4.35
/** A range that starts sooner is given in weeks. */
const MIN_WEEKS_FOR_MONTHS = 14

/** "3–7 weeks", "5–14 months", "20 months or more" or "More than 3 years". Rounding only widens the range. */
export const formatForecastRange = ({ minWeeks, maxWeeks }: TargetForecast): string => {
  if (minWeeks === null) return t`More than 3 years`
  const isInWeeks = minWeeks < MIN_WEEKS_FOR_MONTHS
  const unitWeeks = isInWeeks ? 1 : WEEKS_PER_MONTH
  const minCount = Math.floor(minWeeks / unitWeeks)
  if (maxWeeks === null) {
    return isInWeeks
      ? plural(minCount, { one: '# week or more', other: '# weeks or more' })
      : plural(minCount, { one: '# month or more', other: '# months or more' })
  }
  const maxCount = Math.ceil(maxWeeks / unitWeeks)
  return isInWeeks
    ? plural(maxCount, { one: `${minCount}–# week`, other: `${minCount}–# weeks` })
    : plural(maxCount, { one: `${minCount}–# month`, other: `${minCount}–# months` })
}

/** The basis of the forecast, or why there is none. */
export const describeForecastBasis = (forecast: Forecast): string =>
  match(forecast)
    .with({ status: 'goalReached' }, () => t`You have done 200 in a row.`)
    .with({ status: 'noResults' }, () => t`Your estimate appears after your next workout or test.`)
    .with({ status: 'flat' }, () => t`Your results are holding steady. An estimate returns when they rise.`)
    .with({ isProvisional: true }, () => t`A rough first estimate, for three workouts a week. It narrows as you train.`)
    .with({ isProvisional: false }, () => t`An estimate from your recent results, not a promise.`)
    .exhaustive()
