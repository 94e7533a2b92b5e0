import { plural, t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { getTotalReps } from '@/mobile/domain/session/session'
import { formatSessionTitle } from '@/mobile/text/session-text'
import { DefaultCountModePicker } from '@/mobile/ui/components/count-mode/count-mode-picker'
import { MutationError } from '@/mobile/ui/components/mutation-error'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import type { TodayOverview } from '@/mobile/ui/data/use-today'
import { DangerButton, FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Dialog } from '@/mobile/ui/ds/modals'
import { InfoBanner } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'
import { resetStackToScreen } from '@/mobile/ui/navigation/routes'

/** Only one session runs at a time, so starting ends `sessionToQuit`. */
type ExtraSetDialogProps = { sessionToQuit: TodayOverview['activeSession']; onClose: () => void }

export const ExtraSetDialog = ({ sessionToQuit, onClose }: ExtraSetDialogProps): ReactElement => {
  const { workout } = useApiClient()
  const { clock } = useServices()
  const { mutate, isPending, error } = useMutation({
    ...NO_ERROR_TOAST,
    mutationFn: async () => {
      if (sessionToQuit) {
        await workout.sendCommand.mutate({
          sessionId: sessionToQuit.id,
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
  const StartButton = sessionToQuit ? DangerButton : FilledButton
  return (
    <Dialog title={t`Extra set`} onClose={onClose}>
      <Paragraph>{t`One set, as many or as few as you like. It’s free, and it counts for your totals and your best set.`}</Paragraph>
      <DefaultCountModePicker />
      {sessionToQuit && (
        <InfoBanner
          title={t`${{ sessionTitle: formatSessionTitle(sessionToQuit) }} is under way`}
          message={plural(
            { reps: getTotalReps(sessionToQuit) },
            {
              one: 'An extra set ends it early. Your history keeps its # rep.',
              other: 'An extra set ends it early. Your history keeps its # reps.',
            }
          )}
        />
      )}
      <MutationError error={error} />
      <StartButton
        label={sessionToQuit ? t`End it and start` : t`Start extra set`}
        isBusy={isPending}
        onPress={mutate}
      />
      <LinkButton label={t`Cancel`} onPress={onClose} />
    </Dialog>
  )
}
