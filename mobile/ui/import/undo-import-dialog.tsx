import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { MutationDialog } from '@/mobile/ui/components/mutation-dialog'
import { useApi } from '@/mobile/ui/data/api-context'
import { showSuccessToast } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Paragraph } from '@/mobile/ui/ds/typography'

import { formatImportSize } from './import-text'
import type { StoredImport } from './use-import-flow'

type UndoImportDialogProps = { storedImport: StoredImport; onClose: () => void; onUndone?: () => void }

export const UndoImportDialog = ({ storedImport, onClose, onUndone }: UndoImportDialogProps): ReactElement => (
  <MutationDialog
    title={t`Undo this import?`}
    confirmLabel={t`Undo import`}
    mutationOptions={useApi().import.undoImport.mutationOptions({
      onSuccess: () => showSuccessToast(t`Import undone.`),
    })}
    variables={{ importId: storedImport.importId }}
    onClose={onClose}
    onDone={onUndone}
  >
    <Emphasis>{formatImportSize(storedImport)}</Emphasis>
    <Paragraph>{t`These workouts leave your history, even those you’ve edited, and so does any badge that needed their reps. Everything else stays.`}</Paragraph>
  </MutationDialog>
)
