import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { formatFullDate } from '@/mobile/text/locale-format'
import { formatReps } from '@/mobile/text/session-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { FONT_FAMILIES, RADII, TEXT_SIZES } from '@/mobile/theme/tokens'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { Footnote, Icon } from '@/mobile/ui/ds/typography'

import { getHistoryMarks } from '../history-marks'

export type CalendarDay = ApiOutputs['history']['listCalendarDays'][number]

type DayCellProps = {
  date: Date
  /** Undefined for a day without sessions. */
  day: CalendarDay | undefined
  isToday: boolean
  isFuture: boolean
  isSelected: boolean
  onPress: () => void
}

/** Four digits fit in a cell at the largest text size. */
const formatCellReps = (reps: number): string =>
  reps < 10_000
    ? String(reps)
    : t({
        message: `${{ thousands: Math.floor(reps / 1000) }}k`,
        comment: 'Thousands of reps in a calendar cell. One letter.',
      })

export const DayCell = ({ date, day, isToday, isFuture, isSelected, onPress }: DayCellProps): ReactElement => {
  const styles = useStyles()
  const marks = [day?.hasTest && getHistoryMarks().test, day?.hasRecord && getHistoryMarks().record].filter(
    mark => !!mark
  )
  const labels = [formatFullDate(date), day && formatReps(day.totalReps), ...marks.map(({ label }) => label)]
  const dateColor = day ? 'text' : 'textMuted'
  const accentColor = isSelected ? 'onAccent' : 'accentText'
  return (
    <Touchable
      role="radio"
      aria-label={labels.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, day && styles.trained, isToday && styles.today, isSelected && styles.selected]}>
        <Footnote color={isSelected ? 'onAccent' : dateColor}>{date.getDate()}</Footnote>
        {day && (
          <Footnote color={accentColor} style={styles.reps}>
            {formatCellReps(day.totalReps)}
          </Footnote>
        )}
        <View style={styles.marks}>
          {marks.map(({ glyph, label }) => (
            <Icon key={label} glyph={glyph} color={accentColor} size={12} />
          ))}
        </View>
      </View>
    </Touchable>
  )
}

const useStyles = createStyleHook(palette => ({
  // Seven columns share the screen's width, which at 320 px is less than seven minimum targets.
  target: { flex: 1, minWidth: 0 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 54,
    margin: 1.5,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  trained: { backgroundColor: palette.accentSurface },
  today: { borderColor: palette.accentGraphic },
  selected: { backgroundColor: palette.accent, borderColor: palette.accentGraphic },
  reps: { fontFamily: FONT_FAMILIES.display, fontSize: TEXT_SIZES.small.fontSize, lineHeight: 17 },
  marks: { flexDirection: 'row', gap: 2, paddingBottom: 2 },
}))
