import type { ReactElement } from 'react'
import { View } from 'react-native'

import { formatWeekday, formatWeekdayInitial } from '@/mobile/text/locale-format'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { MIN_TARGET_SIZE, RADII } from '@/mobile/theme/tokens'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { StrongFootnote } from '@/mobile/ui/ds/typography'

const WORKDAYS = [1, 2, 3, 4, 5]
const WEEKEND_DAYS = [6, 7]
const MARK_SIZE = 38
/** How far the targets reach into the card's padding, so that seven fit on a screen of 390 px. */
const PADDING_OVERLAP = 10

/** `value` holds ISO weekdays in ascending order. */
type WeekdayPickerProps = { label: string; value: number[]; onChange: (weekdays: number[]) => void }

/** One row of seven days. Where their targets do not fit, the weekend takes a second row. Place it in a card. */
export const WeekdayPicker = ({ label, value, onChange }: WeekdayPickerProps): ReactElement => {
  const styles = useStyles()
  const renderDay = (weekday: number): ReactElement => {
    // 1 January 2024 was a Monday.
    const date = new Date(2024, 0, weekday)
    const isChecked = value.includes(weekday)
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={formatWeekday(date)}
        aria-checked={isChecked}
        onPress={() =>
          onChange(isChecked ? value.filter(day => day !== weekday) : [...value, weekday].sort((a, b) => a - b))
        }
        style={styles.day}
      >
        <View style={[styles.mark, isChecked && styles.checkedMark]}>
          <StrongFootnote color={isChecked ? 'onAccent' : 'textMuted'}>{formatWeekdayInitial(date)}</StrongFootnote>
        </View>
      </Touchable>
    )
  }
  return (
    <View role="group" aria-label={label} style={styles.week}>
      <View style={styles.workdays}>{WORKDAYS.map(renderDay)}</View>
      <View style={styles.weekend}>{WEEKEND_DAYS.map(renderDay)}</View>
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -PADDING_OVERLAP },
  workdays: { flexDirection: 'row', flexGrow: WORKDAYS.length, flexBasis: WORKDAYS.length * MIN_TARGET_SIZE },
  weekend: {
    flexDirection: 'row',
    flexGrow: WEEKEND_DAYS.length,
    flexBasis: WEEKEND_DAYS.length * MIN_TARGET_SIZE,
    maxWidth: `${(100 * WEEKEND_DAYS.length) / WORKDAYS.length}%`,
  },
  day: { flex: 1, alignItems: 'center' },
  mark: {
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  checkedMark: { borderColor: palette.accentGraphic, backgroundColor: palette.accent },
}))
