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
            label={`Time to ${forecast.milestone.reps}`}
            value={formatForecastRange(forecast.milestone)}
            color="accentText"
            isHalfWidth
          />
        )}
        <Statistic label={`Time to ${forecast.goal.reps}`} value={formatForecastRange(forecast.goal)} isHalfWidth />
      </StatisticGrid>
    )}
    <Footnote>{describeForecastBasis(forecast)}</Footnote>
  </Stack>
)
