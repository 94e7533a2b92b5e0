import { Fragment, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatNumber } from '@/mobile/text/locale-format'
import { usePalette } from '@/mobile/theme/palette-context'
import { FONT_FAMILIES, RADII, SPACING } from '@/mobile/theme/tokens'
import { Stack } from '@/mobile/ui/ds/layout'
import { FadeIn } from '@/mobile/ui/ds/motion'
import { Footnote } from '@/mobile/ui/ds/typography'

import { BarSelector } from './bar-selector'
import { ChartLabel } from './chart-label'
import { describeBucket, describePeak, getBucketFormat, type PeriodReport } from './period-text'

const CHART_HEIGHT = 160
const BASELINE_Y = 138
const MAX_BAR_HEIGHT = 118
const MIN_BAR_HEIGHT = 3
const BAR_WIDTH_FRACTION = 0.64
const UNSELECTED_OPACITY = 0.25
/** A label centered nearer than this to an edge, in percent of the width, is aligned to that edge instead. */
const EDGE_MARGIN_PERCENT_PER_CHARACTER = 1.5

const getBarHeight = (reps: number, maxReps: number): number =>
  Math.max(MIN_BAR_HEIGHT, (reps / maxReps) * MAX_BAR_HEIGHT)

const getLabelPlacement = (
  centerPercent: number,
  text: string
): { x: string; textAnchor: 'start' | 'middle' | 'end' } => {
  const margin = text.length * EDGE_MARGIN_PERCENT_PER_CHARACTER
  if (centerPercent < margin) return { x: '0%', textAnchor: 'start' }
  return centerPercent > 100 - margin
    ? { x: '100%', textAnchor: 'end' }
    : { x: `${centerPercent}%`, textAnchor: 'middle' }
}

type BarsProps = { report: PeriodReport; maxReps: number; labeledIndex: number; selectedIndex: number | null }

/** A week labels every bar that has reps; longer periods label only the bar at `labeledIndex`. */
const Bars = ({ report, maxReps, labeledIndex, selectedIndex }: BarsProps): ReactElement => {
  const palette = usePalette()
  const { buckets } = report
  const { formatTick, maxTickCount } = getBucketFormat(report)
  const slotPercent = 100 / buckets.length
  const tickStep = Math.ceil(buckets.length / maxTickCount)
  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {selectedIndex !== null && (
        <Rect
          x={`${selectedIndex * slotPercent}%`}
          width={`${slotPercent}%`}
          height={BASELINE_Y + 4}
          rx={RADII.control}
          fill={palette.border}
        />
      )}
      {buckets.map(({ date, reps }, index) => {
        const height = getBarHeight(reps, maxReps)
        return (
          <Rect
            key={date}
            x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * slotPercent}%`}
            y={BASELINE_Y - height}
            width={`${slotPercent * BAR_WIDTH_FRACTION}%`}
            height={height}
            rx={2}
            fill={reps > 0 ? palette.accent : palette.track}
            fillOpacity={reps > 0 && index !== (selectedIndex ?? index) ? UNSELECTED_OPACITY : 1}
            stroke={reps > 0 ? palette.accentGraphic : undefined}
          />
        )
      })}
      {buckets.map(({ date, reps }, index) => {
        const center = (index + 0.5) * slotPercent
        const valueText = index === labeledIndex || (report.type === 'week' && reps > 0) ? formatNumber(reps) : null
        // A label that is wider than its slot stays above the highest bar.
        const valueY = BASELINE_Y - (report.type === 'week' ? getBarHeight(reps, maxReps) : MAX_BAR_HEIGHT) - 6
        const tickText = index % tickStep === 0 ? formatTick(parseLocalDate(date)) : null
        return (
          <Fragment key={date}>
            {valueText && (
              <ChartLabel {...getLabelPlacement(center, valueText)} y={valueY} text={valueText} color="text" />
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
  )
}

/** Names the highest bar until one is pressed. The text is above the bars, where a finger does not cover it. */
export const RepsChart = ({ report }: { report: PeriodReport }): ReactElement => {
  const { buckets } = report
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const selectedBucket = selectedIndex === null ? undefined : buckets[selectedIndex]
  const maxReps = Math.max(1, ...buckets.map(({ reps }) => reps))
  const peakIndex = buckets.findIndex(({ reps }) => reps === maxReps)
  const barLabels = useMemo(() => report.buckets.map(bucket => describeBucket(report, bucket)), [report])
  return (
    <Stack gap="sm">
      <Footnote
        color={selectedBucket ? 'accentText' : 'textMuted'}
        style={[styles.caption, selectedBucket && styles.selectedCaption]}
      >
        {selectedBucket ? describeBucket(report, selectedBucket) : describePeak(report, buckets[peakIndex])}
      </Footnote>
      <View>
        <FadeIn aria-hidden>
          <Bars
            report={report}
            maxReps={maxReps}
            labeledIndex={selectedIndex ?? peakIndex}
            selectedIndex={selectedIndex}
          />
        </FadeIn>
        <BarSelector labels={barLabels} onSelect={setSelectedIndex} />
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  caption: { marginTop: -SPACING.md },
  selectedCaption: { fontFamily: FONT_FAMILIES.strong },
})
