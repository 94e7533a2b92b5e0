import type { ReactElement } from 'react'

import type { ApiOutputs } from '@/mobile/api/app-router'
import type { PickedFile } from '@/mobile/services/file-exchange/file-exchange'
import { formatCount, formatDate } from '@/mobile/text/locale-format'
import { formatPlanTitle } from '@/mobile/ui/components/plan-text'
import { useApi } from '@/mobile/ui/data/api-context'
import { MutationDialog } from '@/mobile/ui/data/mutation-dialog'
import { Stack } from '@/mobile/ui/ds/layout'
import { showSuccessToast } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Overline, Paragraph } from '@/mobile/ui/ds/typography'

type RestoreDialogProps = { file: PickedFile; preview: ApiOutputs['backup']['previewRestore']; onClose: () => void }

export const RestoreDialog = ({ file, preview, onClose }: RestoreDialogProps): ReactElement => {
  const { localSessionCount = 0, lostSessionCount = 0 } = preview.changes ?? {}
  const sessionsText = formatCount(preview.sessionCount, 'session')
  const restoreOptions = useApi().backup.restoreBackup.mutationOptions({
    onSuccess: () => showSuccessToast(`Backup restored: ${sessionsText}.`),
  })
  return (
    <MutationDialog
      title="Restore this backup?"
      confirmLabel="Restore"
      mutationOptions={restoreOptions}
      variables={file}
      onClose={onClose}
    >
      <Stack gap="xs">
        <Overline color="accentText">Backup of {formatDate(preview.exportedAt)}</Overline>
        <Emphasis>
          Column {preview.plan.column} · {formatPlanTitle(preview.plan)}
        </Emphasis>
        <Paragraph>
          {sessionsText}, {formatCount(preview.totalReps, 'rep')} and {formatCount(preview.badgeCount, 'badge')}.
        </Paragraph>
      </Stack>
      <Stack gap="xs">
        <Overline color="accentText">It replaces</Overline>
        <Paragraph>
          The {formatCount(localSessionCount, 'session')}, badges, plan position and settings on this phone.
        </Paragraph>
        {lostSessionCount > 0 && (
          <Emphasis color="danger">
            You’ll lose {formatCount(lostSessionCount, 'session')} that the backup doesn’t have.
          </Emphasis>
        )}
      </Stack>
    </MutationDialog>
  )
}
