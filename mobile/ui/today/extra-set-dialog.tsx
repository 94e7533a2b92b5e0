import { plural, t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { getTotalReps } from '@/mobile/domain/session/session'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { DefaultCountModePicker } from '@/mobile/ui/components/count-mode/count-mode-picker'
import { MutationError } from '@/mobile/ui/components/query-gate'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import type { TodayOverview } from '@/mobile/ui/data/use-today'
import { DangerButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Dialog } from '@/mobile/ui/ds/modals'
import { InfoBanner } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'
import { resetStackToScreen } from '@/mobile/ui/navigation/routes'

/** Only one session runs at a time, so starting ends `runningSession`. */
type ExtraSetDialogProps = { runningSession: TodayOverview['activeSession']; onClose: () => void }

export const ExtraSetDialog = ({ runningSession, onClose }: ExtraSetDialogProps): ReactElement => {
  const { workout } = useApiClient()
  const { clock } = useServices()
  const { mutate, isPending, error } = useMutation({
    ...NO_ERROR_TOAST,
    mutationFn: async () => {
      if (runningSession) {
        await workout.sendCommand.mutate({
          sessionId: runningSession.id,
          occurredAt: clock.getTime(),
          command: { type: 'quit' },
        })
      }
      return workout.startSession.mutate({ request: 'extraSet' })
    },
    onSuccess: params => {
      onClose()
      resetStackToScreen('Workout', params)
    },
  })
  const StartButton = runningSession ? DangerButton : FilledButton
  return (
    <Dialog title={t`Extra set`} onClose={onClose}>
      <Paragraph>{t`One set, as many or as few as you like. It’s free, and it counts for your totals and your best set.`}</Paragraph>
      <DefaultCountModePicker />
      {runningSession && (
        <InfoBanner
          title={t`${{ sessionTitle: formatSessionTitle(runningSession) }} is under way`}
          message={plural(
            { reps: getTotalReps(runningSession) },
            {
              one: 'An extra set ends it early. Your history keeps its # rep.',
              other: 'An extra set ends it early. Your history keeps its # reps.',
            }
          )}
        />
      )}
      <MutationError error={error} />
      <StartButton
        label={runningSession ? t`End it and start` : t`Start extra set`}
        isBusy={isPending}
        onPress={mutate}
      />
      <LinkButton label={t`Cancel`} onPress={onClose} />
    </Dialog>
  )
}
