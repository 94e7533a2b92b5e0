import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { EFFORTS, type Effort } from '@/mobile/domain/plan/fitted-sets'
import type { Session } from '@/mobile/domain/session/session'
import { ReminderTime, ReminderTimeStepper, TrainingDayPicker } from '@/mobile/ui/components/training-schedule'
import { useHealthOptIn } from '@/mobile/ui/components/use-health-opt-in'
import { useApi } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import { useFlag } from '@/mobile/ui/data/use-flag'
import { useNotificationPermission } from '@/mobile/ui/data/use-notification-permission'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { BorderedButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Card, HighlightCard } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Paragraph } from '@/mobile/ui/ds/typography'

const EFFORT_LABELS: Record<Effort, string> = { tooEasy: 'Too easy', right: 'Just right', tooHard: 'Too hard' }
const EFFORT_OPTIONS = EFFORTS.map(value => ({ value, label: EFFORT_LABELS[value] }))
const REMINDER_STEP_MINUTES = 30

export const EffortQuestion = ({ session }: { session: Session }): ReactElement => {
  const { mutate } = useMutation(useApi().plan.rateEffort.mutationOptions())
  return (
    <Card>
      <Heading>How did that feel?</Heading>
      <RadioGroup
        label="How did that feel?"
        options={EFFORT_OPTIONS}
        value={session.effort}
        onChange={effort => effort && mutate({ sessionId: session.id, effort })}
      />
      <Footnote>This is optional. It adjusts your next sets.</Footnote>
    </Card>
  )
}

/** The days and the time are stored as they change, so leaving without an answer keeps them. */
export const ScheduleQuestion = (): ReactElement => {
  const { reminderWeekdays } = useSettings()
  const updateSettings = useUpdateSettings()
  const { requestPermission } = useNotificationPermission()
  const { setFlag: markAnswered } = useFlag('scheduleOfferAnswered')
  return (
    <HighlightCard>
      <Heading>When will you train?</Heading>
      <TrainingDayPicker />
      <Footnote>Three days a week build your streak.</Footnote>
      <ReminderTimeStepper stepMinutes={REMINDER_STEP_MINUTES}>
        <ReminderTime />
      </ReminderTimeStepper>
      <BorderedButton
        label="Remind me"
        isDisabled={reminderWeekdays.length === 0}
        onPress={() => requestPermission(() => updateSettings({ remindersEnabled: true }))}
      />
      <LinkButton label="No reminder" onPress={markAnswered} />
    </HighlightCard>
  )
}

export const HealthQuestion = ({ session }: { session: Session }): ReactElement => {
  const { displayName } = useServices().healthStore
  const { enableSync, isPending, refusalBanner } = useHealthOptIn()
  const { setFlag: markAnswered } = useFlag('healthOfferAnswered')
  return (
    <HighlightCard>
      <Heading>Save to {displayName}?</Heading>
      <Paragraph>Upfold can add this workout and the next ones, with their time and reps.</Paragraph>
      {refusalBanner}
      <BorderedButton label="Turn on sync" isBusy={isPending} onPress={() => enableSync(session.id)} />
      <LinkButton label="Not now" onPress={markAnswered} />
    </HighlightCard>
  )
}
