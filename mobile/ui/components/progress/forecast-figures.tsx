import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Forecast, TargetForecast } from '@/mobile/domain/progress/forecast'
import { describeForecastBasis, formatForecastRange } from '@/mobile/text/forecast-text'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Paragraph } from '@/mobile/ui/ds/typography'

const TargetRow = ({ target }: { target: TargetForecast }): ReactElement => {
  const label = t({
    message: `Time to ${{ reps: target.reps }}`,
    comment: 'Beside the time until a set of this many reps.',
  })
  const rangeText = formatForecastRange(target)
  return (
    <SpreadRow accessible role="group" aria-label={`${label}, ${rangeText}`}>
      <Paragraph>{label}</Paragraph>
      <Emphasis>{rangeText}</Emphasis>
    </SpreadRow>
  )
}

/** The estimated time to the next milestone and to the goal, with its basis or the reason for its absence. */
export const ForecastFigures = ({ forecast }: { forecast: Forecast }): ReactElement => (
  <Stack gap="xs">
    {forecast.status === 'projected' && (
      <View>
        {forecast.milestone.reps < forecast.goal.reps && <TargetRow target={forecast.milestone} />}
        <TargetRow target={forecast.goal} />
      </View>
    )}
    <Footnote>{describeForecastBasis(forecast)}</Footnote>
  </Stack>
)
