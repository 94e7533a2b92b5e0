import { Fragment, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatCount, formatNumber } from '@/mobile/text/locale-format'
import { usePalette } from '@/mobile/theme/palette-context'

import { ChartLabel } from './chart-label'
import { getBucketFormat, type PeriodReport } from './period-text'

const CHART_HEIGHT = 160
const BASELINE_Y = 138
const MAX_BAR_HEIGHT = 118
const MIN_BAR_HEIGHT = 3
const BAR_WIDTH_FRACTION = 0.64
/** A label centred nearer than this to an edge, in percent of the width, is aligned to that edge instead. */
const EDGE_MARGIN_PER_CHARACTER = 1.5

const getLabelPlacement = (
  centerPercent: number,
  text: string
): { x: string; textAnchor: 'start' | 'middle' | 'end' } => {
  const margin = text.length * EDGE_MARGIN_PER_CHARACTER
  if (centerPercent < margin) return { x: '0%', textAnchor: 'start' }
  return centerPercent > 100 - margin
    ? { x: '100%', textAnchor: 'end' }
    : { x: `${centerPercent}%`, textAnchor: 'middle' }
}

/** A week labels every bar with its reps; longer periods label the highest. */
export const RepsChart = ({ report }: { report: PeriodReport }): ReactElement => {
  const palette = usePalette()
  const { buckets } = report
  const { formatName, formatTick, maxTickCount } = getBucketFormat(report)
  const maxReps = Math.max(1, ...buckets.map(({ reps }) => reps))
  const peakIndex = buckets.findIndex(({ reps }) => reps === maxReps)
  const slotPercent = 100 / buckets.length
  const tickStep = Math.ceil(buckets.length / maxTickCount)
  return (
    <View>
      <View aria-hidden>
        <Svg width="100%" height={CHART_HEIGHT}>
          {buckets.map(({ date, reps }, index) => {
            const center = (index + 0.5) * slotPercent
            const height = Math.max(MIN_BAR_HEIGHT, (reps / maxReps) * MAX_BAR_HEIGHT)
            const valueText = reps > 0 && (report.type === 'week' || index === peakIndex) ? formatNumber(reps) : null
            const tickText = index % tickStep === 0 ? formatTick(parseLocalDate(date)) : null
            return (
              <Fragment key={date}>
                <Rect
                  x={`${center - (slotPercent * BAR_WIDTH_FRACTION) / 2}%`}
                  y={BASELINE_Y - height}
                  width={`${slotPercent * BAR_WIDTH_FRACTION}%`}
                  height={height}
                  rx={2}
                  fill={reps > 0 ? palette.accent : palette.track}
                  stroke={reps > 0 ? palette.accentGraphic : undefined}
                />
                {valueText && (
                  <ChartLabel
                    {...getLabelPlacement(center, valueText)}
                    y={BASELINE_Y - height - 6}
                    text={valueText}
                    color="text"
                  />
                )}
                {tickText && (
                  <ChartLabel
                    {...getLabelPlacement(center, tickText)}
                    y={CHART_HEIGHT - 4}
                    text={tickText}
                    color={date === report.today ? 'accentText' : 'textMuted'}
                  />
                )}
              </Fragment>
            )
          })}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.slots]}>
        {buckets.map(({ date, reps }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatName(parseLocalDate(date))}, ${formatCount(reps, 'rep')}`}
            style={styles.slot}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ slots: { flexDirection: 'row' }, slot: { flex: 1 } })
