import { plural, t } from '@lingui/core/macro'
import { minutesInDay, minutesInHour } from 'date-fns/constants'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import { formatTime } from '@/mobile/text/locale-format'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { Stepper } from '@/mobile/ui/ds/controls'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Numeral } from '@/mobile/ui/ds/typography'

import { WeekdayPicker } from './weekday-picker'

const MINUTE_STEP = 5

/** The weekdays that Today shows as planned, and on which reminders come. */
export const TrainingDayPicker = (): ReactElement => {
  const { reminderWeekdays } = useSettings()
  const updateSettings = useUpdateSettings()
  return (
    <>
      <WeekdayPicker
        label={t`Training days`}
        value={reminderWeekdays}
        onChange={weekdays => updateSettings({ reminderWeekdays: weekdays })}
      />
      {reminderWeekdays.length === 0 && (
        <Footnote color="accentText">{t`Choose at least one day to get reminders.`}</Footnote>
      )}
    </>
  )
}

export const ReminderTime = (): ReactElement => (
  <Numeral isCentered accessibilityLiveRegion="polite" color="accentText">
    {formatTime(new Date(2024, 0, 1, 0, useSettings().reminderMinuteOfDay))}
  </Numeral>
)

export const ReminderTimeStepper = ({
  stepMinutes,
  children,
}: PropsWithChildren<{ stepMinutes: number }>): ReactElement => {
  const { reminderMinuteOfDay } = useSettings()
  const updateSettings = useUpdateSettings()
  const isHourStep = stepMinutes === minutesInHour
  const shiftTime = (minutes: number): void =>
    updateSettings({ reminderMinuteOfDay: (reminderMinuteOfDay + minutes + minutesInDay) % minutesInDay })
  return (
    <Stepper
      decrementLabel={
        isHourStep ? t`An hour earlier` : plural(stepMinutes, { one: '# minute earlier', other: '# minutes earlier' })
      }
      incrementLabel={
        isHourStep ? t`An hour later` : plural(stepMinutes, { one: '# minute later', other: '# minutes later' })
      }
      onStep={direction => shiftTime(direction * stepMinutes)}
    >
      {children}
    </Stepper>
  )
}

export const ReminderTimePicker = (): ReactElement => (
  <View>
    <SpreadRow>
      <Emphasis>{t`Remind me at`}</Emphasis>
      <ReminderTime />
    </SpreadRow>
    <ReminderTimeStepper stepMinutes={minutesInHour}>
      <Footnote isCentered>{t`Hour`}</Footnote>
    </ReminderTimeStepper>
    <ReminderTimeStepper stepMinutes={MINUTE_STEP}>
      <Footnote isCentered>{t`Minutes`}</Footnote>
    </ReminderTimeStepper>
  </View>
)
