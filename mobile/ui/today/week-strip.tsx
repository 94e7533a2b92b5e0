import { plural, t } from '@lingui/core/macro'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { match } from 'ts-pattern'

import type { WeekDay } from '@/mobile/domain/progress/week-days'
import { parseLocalDate } from '@/mobile/domain/time/local-date'
import { formatWeekday, formatWeekdayInitial } from '@/mobile/text/locale-format'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { Icon, Overline } from '@/mobile/ui/ds/typography'

const MARK_SIZE = 28

const describeDay = ({ localDate, status, totalReps, isToday }: WeekDay): string => {
  const dayName = isToday ? t`Today` : formatWeekday(parseLocalDate(localDate))
  return match(status)
    .with('done', () =>
      plural(totalReps, { one: `${dayName}, workout done, # rep`, other: `${dayName}, workout done, # reps` })
    )
    .with('planned', () => t`${dayName}, workout planned`)
    .with('active', () =>
      plural(totalReps, { one: `${dayName}, no workout, # other rep`, other: `${dayName}, no workout, # other reps` })
    )
    .with('empty', () => t`${dayName}, no workout`)
    .exhaustive()
}

export const WeekStrip = ({ days }: { days: readonly WeekDay[] }): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.strip}>
      {days.map(day => (
        <View
          key={day.localDate}
          accessible
          role="img"
          aria-label={describeDay(day)}
          style={[styles.day, day.isToday && styles.today]}
        >
          <Overline color={day.isToday ? 'accentText' : 'textMuted'} style={styles.initial}>
            {formatWeekdayInitial(parseLocalDate(day.localDate))}
          </Overline>
          <View style={[styles.mark, day.status === 'done' && styles.done, day.status === 'planned' && styles.planned]}>
            {day.status === 'done' && <Icon glyph={Check} color="onAccent" size={18} />}
            {day.status !== 'done' && day.totalReps > 0 && <View style={[styles.activeDot, styles.done]} />}
            {day.status === 'empty' && <View style={styles.emptyDot} />}
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.xs, paddingBottom: 6, borderRadius: RADII.card },
  today: { backgroundColor: palette.accentSurface },
  initial: { letterSpacing: 0 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  done: { borderWidth: 1, borderColor: palette.accentGraphic, backgroundColor: palette.accent },
  planned: { borderWidth: 2, borderColor: palette.accentGraphic },
  activeDot: { width: 10, height: 10, borderRadius: RADII.pill },
  emptyDot: { width: 4, height: 4, borderRadius: RADII.pill, backgroundColor: palette.outline },
}))
