import { t } from '@lingui/core/macro'
import type { PropsWithChildren, ReactElement } from 'react'

import { DangerButton, FilledButton } from '../buttons'
import { Dialog } from './dialog'

type DestructiveDialogProps = PropsWithChildren<{
  title: string
  confirmLabel: string
  isBusy?: boolean
  onConfirm: () => void
  onCancel: () => void
}>

export const DestructiveDialog = (props: DestructiveDialogProps): ReactElement => (
  <Dialog title={props.title} onClose={() => !props.isBusy && props.onCancel()}>
    {props.children}
    <DangerButton label={props.confirmLabel} isBusy={props.isBusy} onPress={props.onConfirm} />
    <FilledButton label={t`Cancel`} isDisabled={props.isBusy} onPress={props.onCancel} />
  </Dialog>
)
