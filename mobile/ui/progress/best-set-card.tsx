import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Line } from 'react-native-svg'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { getElementAt } from '@/mobile/domain/arrays'
import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatDate } from '@/mobile/text/locale-format'
import { usePalette } from '@/mobile/theme/palette-context'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Numeral } from '@/mobile/ui/ds/typography'

import { ChartLabel } from './chart-label'

type BestSetProps = { points: ApiOutputs['progress']['getAchievements']['bestSets']; bestSetReps: number }

const CHART_HEIGHT = 170
const BASELINE_Y = 148
const PLOT_HEIGHT = 128
const SIDE_MARGIN_PERCENT = 2

const BestSetChart = ({ points, bestSetReps }: BestSetProps): ReactElement => {
  const palette = usePalette()
  const [first, last] = [getElementAt(points, 0), getElementAt(points, -1)]
  const [firstDate, lastDate] = [formatDate(parseLocalDate(first.date)), formatDate(parseLocalDate(last.date))]
  const spanMs = Math.max(1, Date.parse(last.date) - Date.parse(first.date))
  const getX = (date: string): string =>
    `${SIDE_MARGIN_PERCENT + ((Date.parse(date) - Date.parse(first.date)) / spanMs) * (100 - 2 * SIDE_MARGIN_PERCENT)}%`
  const getY = (reps: number): number => BASELINE_Y - (reps / Math.max(GOAL_REPS, bestSetReps)) * PLOT_HEIGHT
  const goalY = getY(GOAL_REPS)
  return (
    <View
      accessible
      role="img"
      aria-label={`Best set over time: ${first.reps} on ${firstDate}, ${last.reps} on ${lastDate}. The goal is ${GOAL_REPS}`}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line x1="0" x2="100%" y1={BASELINE_Y} y2={BASELINE_Y} stroke={palette.track} />
        <Line x1="0" x2="100%" y1={goalY} y2={goalY} stroke={palette.success} strokeDasharray="5 5" />
        <ChartLabel x="0" y={goalY - 6} textAnchor="start" text={`Goal ${GOAL_REPS}`} color="success" />
        {points.slice(1).map(({ date, reps }, index) => {
          const previous = getElementAt(points, index)
          return (
            <Line
              key={date}
              x1={getX(previous.date)}
              y1={getY(previous.reps)}
              x2={getX(date)}
              y2={getY(reps)}
              stroke={palette.accentGraphic}
              strokeWidth={3}
              strokeLinecap="round"
            />
          )
        })}
        <Circle cx={getX(last.date)} cy={getY(last.reps)} r={4.5} fill={palette.accentGraphic} />
        <ChartLabel x="0" y={CHART_HEIGHT - 4} textAnchor="start" text={firstDate} />
        {points.length > 1 && <ChartLabel x="100%" y={CHART_HEIGHT - 4} textAnchor="end" text={lastDate} />}
      </Svg>
    </View>
  )
}

export const BestSetCard = (props: BestSetProps): ReactElement => (
  <Card>
    <SpreadRow>
      <Heading>Best set</Heading>
      <Numeral color="accentText">{props.bestSetReps} in a row</Numeral>
    </SpreadRow>
    {props.points.length > 0 ? (
      <BestSetChart {...props} />
    ) : (
      <Footnote>Your first rep starts the line to {GOAL_REPS}.</Footnote>
    )}
  </Card>
)
