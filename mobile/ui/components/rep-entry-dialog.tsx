import { t } from '@lingui/core/macro'
import { useState, type ReactElement, type ReactNode } from 'react'

import { clampReps, MAX_REPS_PER_SET } from '@/mobile/domain/counting/rep-counter'
import { repsSchema } from '@/mobile/domain/schemas'
import { FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { NumberField, parseNumberField, Stepper } from '@/mobile/ui/ds/controls'
import { Dialog } from '@/mobile/ui/ds/modals'
import { ErrorBanner } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'

import { MutationError } from './mutation-error'

type RepEntryDialogProps = {
  title: string
  prompt: string
  initialReps?: number
  isBusy?: boolean
  error?: unknown
  onSave: (reps: number) => void
  onCancel: () => void
  /** Further actions, between Save and Cancel. */
  children?: ReactNode
}

export const RepEntryDialog = (props: RepEntryDialogProps): ReactElement => {
  const [text, setText] = useState(String(props.initialReps ?? ''))
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const reps = repsSchema.safeParse(parseNumberField(text)).data

  const stepReps = (direction: number): void => setText(String(clampReps((reps ?? 0) + direction)))

  const submitReps = (): void => {
    setHasSubmitted(true)
    if (reps !== undefined) props.onSave(reps)
  }

  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <Paragraph>{props.prompt}</Paragraph>
      <Stepper decrementLabel={t`One rep fewer`} incrementLabel={t`One rep more`} onStep={stepReps}>
        <NumberField label={t`Reps`} text={text} onChangeText={setText} onSubmit={submitReps} />
      </Stepper>
      {hasSubmitted && reps === undefined && (
        <ErrorBanner message={t`Enter a whole number from 0 to ${{ maxReps: MAX_REPS_PER_SET }}.`} />
      )}
      <MutationError error={props.error} />
      <FilledButton label={t`Save`} isBusy={props.isBusy} onPress={submitReps} />
      {props.children}
      <LinkButton label={t`Cancel`} onPress={props.onCancel} />
    </Dialog>
  )
}

type SetCorrectionDialogProps = Omit<RepEntryDialogProps, 'title' | 'prompt'> & {
  /** Null for a test or an extra set. */
  setNumber: number | null
}

export const SetCorrectionDialog = ({ setNumber, ...dialogProps }: SetCorrectionDialogProps): ReactElement => (
  <RepEntryDialog
    title={
      setNumber === null
        ? t({ message: 'Correct result', comment: 'A dialog’s title; “correct” is a verb.' })
        : t`Correct set ${setNumber}`
    }
    prompt={t`How many reps did you do?`}
    {...dialogProps}
  />
)
