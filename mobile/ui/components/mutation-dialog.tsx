import { useMutation, type UseMutationOptions } from '@tanstack/react-query'
import type { PropsWithChildren, ReactElement } from 'react'

import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { DestructiveDialog } from '@/mobile/ui/ds/modals'

import { MutationError } from './mutation-error'

type MutationDialogProps<Data, Failure, Variables, Context> = PropsWithChildren<{
  title: string
  confirmLabel: string
  /** Its `onSuccess` runs even if the change unmounts the dialog. */
  mutationOptions: UseMutationOptions<Data, Failure, Variables, Context>
  variables: NoInfer<Variables>
  onClose: () => void
  /** Follows `onClose`, once the screens show the change. */
  onDone?: () => void
}>

/** Asks before a destructive mutation. It stays open with the error if the mutation fails. */
export const MutationDialog = <Data, Failure, Variables, Context>(
  props: MutationDialogProps<Data, Failure, Variables, Context>
): ReactElement => {
  const { mutate, isPending, error } = useMutation({ ...props.mutationOptions, ...NO_ERROR_TOAST })
  const handleSuccess = (): void => {
    props.onClose()
    props.onDone?.()
  }
  return (
    <DestructiveDialog
      title={props.title}
      confirmLabel={props.confirmLabel}
      isBusy={isPending}
      onConfirm={() => mutate(props.variables, { onSuccess: handleSuccess })}
      onCancel={props.onClose}
    >
      {props.children}
      <MutationError error={error} />
    </DestructiveDialog>
  )
}
