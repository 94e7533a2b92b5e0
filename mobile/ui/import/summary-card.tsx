import { plural } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { WorkoutSummary } from '@/mobile/domain/import/file-workout'
import { formatNumber } from '@/mobile/text/locale-format'
import { TEXT_SIZES } from '@/mobile/theme/tokens'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Divider, HighlightCard } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, HeroNumeral, Overline } from '@/mobile/ui/ds/typography'

import { formatDateRange } from './import-text'

export const SummaryCard = ({ label, summary }: { label: string; summary: WorkoutSummary }): ReactElement => (
  <HighlightCard>
    <View accessible role="group" aria-label={`${label}, ${formatNumber(summary.totalReps)}`}>
      <Overline color="accentText">{label}</Overline>
      <HeroNumeral numberOfLines={1} adjustsFontSizeToFit style={styles.total}>
        {formatNumber(summary.totalReps)}
      </HeroNumeral>
    </View>
    <Divider />
    <SpreadRow>
      <Emphasis>{plural({ workoutCount: summary.sessionCount }, { one: '# workout', other: '# workouts' })}</Emphasis>
      <Footnote>{formatDateRange(summary)}</Footnote>
    </SpreadRow>
  </HighlightCard>
)

// Smaller than the default, to fit a total of six digits.
const styles = StyleSheet.create({ total: TEXT_SIZES.display })
