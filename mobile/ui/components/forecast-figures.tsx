import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import type { Forecast } from '@/mobile/domain/progress/forecast'
import { describeForecastBasis, formatForecastRange } from '@/mobile/text/forecast-text'
import { Stack } from '@/mobile/ui/ds/layout'
import { Statistic, StatisticGrid } from '@/mobile/ui/ds/surfaces'
import { Footnote } from '@/mobile/ui/ds/typography'

/** The estimated time to the next milestone and to the goal, with its basis or the reason for its absence. */
export const ForecastFigures = ({ forecast }: { forecast: Forecast }): ReactElement => (
  <Stack gap="xs">
    {forecast.status === 'projected' && (
      <StatisticGrid>
        {forecast.milestone.reps < forecast.goal.reps && (
          <Statistic
            label={t({
              message: `Time to ${{ reps: forecast.milestone.reps }}`,
              comment: 'Above the time until a set of this many reps. At most 16 characters.',
            })}
            value={formatForecastRange(forecast.milestone)}
            color="accentText"
            isHalfWidth
          />
        )}
        <Statistic
          label={t({
            message: `Time to ${{ reps: forecast.goal.reps }}`,
            comment: 'Above the time until a set of this many reps. At most 16 characters.',
          })}
          value={formatForecastRange(forecast.goal)}
          isHalfWidth
        />
      </StatisticGrid>
    )}
    <Footnote>{describeForecastBasis(forecast)}</Footnote>
  </Stack>
)
