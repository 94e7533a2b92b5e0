import { plural, t } from '@lingui/core/macro'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg'

import { getElementAt } from '@/mobile/domain/arrays'
import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import type { BestSetPlot, PlotPoint } from '@/mobile/domain/progress/best-set-plot'
import { parseLocalDate, type LocalDate } from '@/mobile/domain/time/local-date'
import { formatDate, formatDayAndMonth, formatYear } from '@/mobile/text/locale-format'
import { usePalette } from '@/mobile/theme/palette-context'

import { ChartLabel } from './chart-label'

const CHART_HEIGHT = 176
const PLOT = { top: 22, bottom: 152, left: 32, rightInset: 8 }
const LABEL_HEIGHT = 14
/** Markers that are closer than this horizontally would merge. */
const MIN_MARKER_SPACING = 8
/** A date further from today is labeled with its year. */
const MAX_DAY_LABEL_DISTANCE_DAYS = 330

type ChartProps = { plot: BestSetPlot; today: LocalDate }
type LayerProps = { plot: BestSetPlot; scaleX: (x: number) => number }

const scaleY = (y: number): number => PLOT.bottom - y * (PLOT.bottom - PLOT.top)

const formatPoints = (points: PlotPoint[], scaleX: LayerProps['scaleX']): string =>
  points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')

const formatTarget = (reps: number): string =>
  reps === GOAL_REPS
    ? t`Goal: ${reps}`
    : t({ message: `Next milestone: ${reps}`, comment: 'A chart label. At most 22 characters.' })

const formatAxisDate = (localDate: LocalDate, today: LocalDate): string => {
  const date = parseLocalDate(localDate)
  const distanceDays = Math.abs(differenceInCalendarDays(date, parseLocalDate(today)))
  return distanceDays > MAX_DAY_LABEL_DISTANCE_DAYS ? formatYear(date) : formatDayAndMonth(date)
}

const describePlot = ({ points, target }: BestSetPlot): string => {
  const [first, last] = [getElementAt(points, 0), getElementAt(points, -1)]
  const firstDate = formatDate(parseLocalDate(first.date))
  const summary = t`Best set over time: ${{ firstReps: first.reps }} on ${firstDate}, and ${{ bestReps: last.reps }} now.`
  return `${summary} ${formatTarget(target.reps)}`
}

const Axes = ({ plot: { points, todayX, target, band }, today, scaleX }: LayerProps & ChartProps): ReactElement => {
  const palette = usePalette()
  const [first, last] = [getElementAt(points, 0), getElementAt(points, -1)]
  const [firstY, lastY, targetY] = [scaleY(first.y), scaleY(last.y), scaleY(target.y)]
  const [valueX, dateY] = [PLOT.left - 10, CHART_HEIGHT - 4]
  const isReached = last.reps >= target.reps
  return (
    <>
      <Line x1={PLOT.left} x2={scaleX(1)} y1={PLOT.bottom} y2={PLOT.bottom} stroke={palette.track} />
      <Line x1={PLOT.left} x2={scaleX(todayX)} y1={lastY} y2={lastY} stroke={palette.track} />
      <Line x1={scaleX(todayX)} x2={scaleX(todayX)} y1={lastY} y2={PLOT.bottom + 4} stroke={palette.outline} />
      <Line
        x1={PLOT.left}
        x2={scaleX(1)}
        y1={targetY}
        y2={targetY}
        stroke={isReached ? palette.success : palette.outline}
        strokeDasharray="4 4"
      />
      <ChartLabel
        x={PLOT.left}
        y={targetY - 9}
        textAnchor="start"
        text={formatTarget(target.reps)}
        color={isReached ? 'success' : 'text'}
      />
      <ChartLabel x={valueX} y={lastY + 4} textAnchor="end" text={String(last.reps)} color="accentText" />
      {firstY - lastY >= LABEL_HEIGHT && (
        <ChartLabel x={valueX} y={firstY + 4} textAnchor="end" text={String(first.reps)} />
      )}
      {first.date < today && <ChartLabel x={PLOT.left} y={dateY} text={formatAxisDate(first.date, today)} />}
      <ChartLabel x={scaleX(todayX)} y={dateY} textAnchor={band ? 'middle' : 'end'} text={t`Today`} color="text" />
      {band && <ChartLabel x={scaleX(1)} y={dateY} textAnchor="end" text={formatAxisDate(band.endDate, today)} />}
    </>
  )
}

/** Widens from today's best set to the earliest and the latest arrival at the target. */
const ForecastBand = ({
  plot: { points, todayX, target },
  band,
  scaleX,
}: LayerProps & { band: NonNullable<BestSetPlot['band']> }): ReactElement => {
  const { accent } = usePalette()
  const origin = { x: todayX, y: getElementAt(points, -1).y }
  const arrivals = [band.startX, 1].map(x => ({ x, y: target.y }))
  const outline = [origin, ...arrivals, ...(band.isOpenEnded ? [{ ...origin, x: 1 }] : [])]
  return (
    <>
      <Polygon
        points={formatPoints(outline, scaleX)}
        fill={accent}
        fillOpacity={0.24}
        stroke={accent}
        strokeDasharray="2 4"
      />
      <Polyline points={formatPoints(arrivals, scaleX)} stroke={accent} strokeWidth={2} strokeLinecap="round" />
      <ChartLabel
        x={scaleX(1)}
        y={scaleY(target.y) - 9}
        textAnchor="end"
        text={t({ message: 'Estimate', comment: 'Noun. A chart label of at most 11 characters.' })}
        color="accentText"
      />
    </>
  )
}

/** Marks the distance to the target. Omitted when its label would not fit. */
const TargetGap = ({ plot: { points, todayX, target }, scaleX }: LayerProps): ReactElement | null => {
  const { accent } = usePalette()
  const last = getElementAt(points, -1)
  const [x, lastY, targetY] = [scaleX(todayX), scaleY(last.y), scaleY(target.y)]
  if (lastY - targetY < LABEL_HEIGHT) return null
  return (
    <>
      <Line x1={x} x2={x} y1={lastY} y2={targetY} stroke={accent} strokeDasharray="2 4" />
      <Circle cx={x} cy={targetY} r={3} fill={accent} />
      <ChartLabel
        x={x - 10}
        y={(lastY + targetY) / 2 + 4}
        textAnchor="end"
        color="accentText"
        text={plural({ reps: target.reps - last.reps }, { one: '# rep to go', other: '# reps to go' })}
      />
    </>
  )
}

const RecordLine = ({ plot: { points, todayX }, scaleX }: LayerProps): ReactElement => {
  const { accent, accentGraphic, card } = usePalette()
  const current = { x: todayX, y: getElementAt(points, -1).y }
  const line = [...points, current]
  const markers = points.filter(
    ({ x }, index) => index === 0 || scaleX(x) - scaleX(getElementAt(points, index - 1).x) >= MIN_MARKER_SPACING
  )
  return (
    <>
      <Defs>
        <LinearGradient id="bestSetArea" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.3} />
          <Stop offset="1" stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={formatPoints([{ x: 0, y: 0 }, ...line, { x: todayX, y: 0 }], scaleX)} fill="url(#bestSetArea)" />
      <Polyline
        points={formatPoints(line, scaleX)}
        fill="none"
        stroke={accentGraphic}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {markers.map(({ x, y, reps }) => (
        <Circle key={reps} cx={scaleX(x)} cy={scaleY(y)} r={3} fill={accentGraphic} />
      ))}
      <Circle cx={scaleX(current.x)} cy={scaleY(current.y)} r={5} fill={card} stroke={accentGraphic} strokeWidth={3} />
    </>
  )
}

export const BestSetChart = ({ plot, today }: ChartProps): ReactElement => {
  const [width, setWidth] = useState(0)
  const scaleX = (x: number): number => PLOT.left + x * (width - PLOT.left - PLOT.rightInset)
  return (
    // A hidden tab reports a width of 0.
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <View accessible role="img" aria-label={describePlot(plot)}>
          <Svg width="100%" height={CHART_HEIGHT}>
            <Axes plot={plot} today={today} scaleX={scaleX} />
            {plot.band ? (
              <ForecastBand plot={plot} band={plot.band} scaleX={scaleX} />
            ) : (
              <TargetGap plot={plot} scaleX={scaleX} />
            )}
            <RecordLine plot={plot} scaleX={scaleX} />
          </Svg>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } })
