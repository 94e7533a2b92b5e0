import { minutesInDay, minutesInHour } from 'date-fns/constants'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { formatShortWeekday, formatTime, formatWeekday } from '@/mobile/text/locale-format'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { MultiSelectGroup, Stepper } from '@/mobile/ui/ds/controls'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Numeral } from '@/mobile/ui/ds/typography'

const MINUTE_STEP = 5

/** 1 January 2024 was a Monday, so its day of the month is the ISO weekday. */
const createSampleDate = (weekday: number, minuteOfDay = 0): Date => new Date(2024, 0, weekday, 0, minuteOfDay)

export const ReminderSchedule = (): ReactElement => {
  const { reminderWeekdays, reminderMinuteOfDay } = useSettings()
  const updateSettings = useUpdateSettings()
  const weekdayOptions = [1, 2, 3, 4, 5, 6, 7].map(value => ({
    value,
    label: formatShortWeekday(createSampleDate(value)),
    spokenLabel: formatWeekday(createSampleDate(value)),
  }))
  const shiftTime = (minutes: number): void =>
    updateSettings({ reminderMinuteOfDay: (reminderMinuteOfDay + minutes + minutesInDay) % minutesInDay })
  return (
    <>
      <MultiSelectGroup
        label="Reminder days"
        options={weekdayOptions}
        value={reminderWeekdays}
        onChange={weekdays => updateSettings({ reminderWeekdays: weekdays })}
      />
      {reminderWeekdays.length === 0 && (
        <Footnote color="accentText">Choose at least one day to get reminders.</Footnote>
      )}
      <View>
        <SpreadRow>
          <Emphasis>Remind me at</Emphasis>
          <Numeral accessibilityLiveRegion="polite" color="accentText">
            {formatTime(createSampleDate(1, reminderMinuteOfDay))}
          </Numeral>
        </SpreadRow>
        <Stepper
          decrementLabel="An hour earlier"
          incrementLabel="An hour later"
          onStep={direction => shiftTime(direction * minutesInHour)}
        >
          <Footnote isCentered>Hour</Footnote>
        </Stepper>
        <Stepper
          decrementLabel={`${MINUTE_STEP} minutes earlier`}
          incrementLabel={`${MINUTE_STEP} minutes later`}
          onStep={direction => shiftTime(direction * MINUTE_STEP)}
        >
          <Footnote isCentered>Minutes</Footnote>
        </Stepper>
      </View>
    </>
  )
}
