import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { EFFORTS, type Effort } from '@/mobile/domain/plan/fitted-sets'
import type { Session } from '@/mobile/domain/session/session'
import { SPACING } from '@/mobile/theme/tokens'
import { HealthAccessError } from '@/mobile/ui/components/health/health-access-error'
import { ReminderTime, ReminderTimeStepper, TrainingDayPicker } from '@/mobile/ui/components/plan/training-schedule'
import { useApi } from '@/mobile/ui/data/api-context'
import { useServices } from '@/mobile/ui/data/services-context'
import { useFlag } from '@/mobile/ui/data/use-flag'
import { useHealthOptIn } from '@/mobile/ui/data/use-health-opt-in'
import { useNotificationPermission } from '@/mobile/ui/data/use-notification-permission'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { BorderedButton, IconButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Fill, Row, Stack, WrappingColumns } from '@/mobile/ui/ds/layout'
import { Card, HighlightCard } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Paragraph } from '@/mobile/ui/ds/typography'

const REMINDER_STEP_MINUTES = 30

const getEffortLabel = (effort: Effort): string =>
  ({ tooEasy: t`Too easy`, right: t`Just right`, tooHard: t`Too hard` })[effort]

export const EffortQuestion = ({ session }: { session: Session }): ReactElement => {
  const { mutate } = useMutation(useApi().plan.rateEffort.mutationOptions())
  return (
    <Card>
      <Heading>{t`How did that feel?`}</Heading>
      <RadioGroup
        label={t`How did that feel?`}
        options={EFFORTS.map(value => ({ value, label: getEffortLabel(value) }))}
        value={session.effort}
        onChange={effort => effort && mutate({ sessionId: session.id, effort })}
      />
      <Footnote>{t`This is optional. It adjusts your next sets.`}</Footnote>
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
      <Stack gap="sm">
        <Row>
          <Fill>
            <Heading isScaleCapped>{t`When will you train?`}</Heading>
            <Footnote>{t`Three days a week build your streak.`}</Footnote>
          </Fill>
          <View style={styles.dismiss}>
            <IconButton glyph={X} label={t`No reminder`} onPress={markAnswered} />
          </View>
        </Row>
        <TrainingDayPicker />
        <Row gap="sm" style={styles.reminder}>
          <View style={styles.time}>
            <ReminderTimeStepper stepMinutes={REMINDER_STEP_MINUTES}>
              <ReminderTime />
            </ReminderTimeStepper>
          </View>
          <View style={styles.confirmation}>
            <BorderedButton
              label={t`Remind me`}
              isDisabled={reminderWeekdays.length === 0}
              onPress={() => requestPermission(() => updateSettings({ remindersEnabled: true }))}
            />
          </View>
        </Row>
      </Stack>
    </HighlightCard>
  )
}

export const HealthQuestion = ({ session }: { session: Session }): ReactElement => {
  const { displayName } = useServices().healthStore
  const { enableSync, isPending, accessError } = useHealthOptIn()
  const { setFlag: markAnswered } = useFlag('healthOfferAnswered')
  return (
    <HighlightCard>
      <Heading>{t`Save to ${displayName}?`}</Heading>
      <Paragraph>{t`Upfold can add this workout and the next ones, with their time and reps.`}</Paragraph>
      <HealthAccessError error={accessError} />
      <WrappingColumns>
        <BorderedButton label={t`Turn on sync`} isBusy={isPending} onPress={() => enableSync(session.id)} />
        <LinkButton label={t`Not now`} onPress={markAnswered} />
      </WrappingColumns>
    </HighlightCard>
  )
}

const styles = StyleSheet.create({
  dismiss: { alignSelf: 'flex-start', margin: -SPACING.md },
  reminder: { flexWrap: 'wrap' },
  time: { flexGrow: 1, flexBasis: 200, marginLeft: -SPACING.sm },
  confirmation: { flexGrow: 4, maxWidth: '100%' },
})
