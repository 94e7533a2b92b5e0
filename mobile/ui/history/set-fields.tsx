import { t } from '@lingui/core/macro'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'

import { MAX_REPS_PER_SET } from '@/mobile/domain/counting/rep-counter'
import { MAX_WORKOUT_REPS, pastWorkoutSchema } from '@/mobile/domain/import/past-workout'
import { MAX_SETS_PER_SESSION } from '@/mobile/domain/session/session'
import { formatNumber } from '@/mobile/text/locale-format'
import { BorderedButton, IconButton } from '@/mobile/ui/ds/buttons'
import { NumberField, parseNumberField } from '@/mobile/ui/ds/controls'
import { Fill, Row, Stack } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote } from '@/mobile/ui/ds/typography'

/** `key` stays with a field when an earlier one is removed. */
export type SetField = { key: number; text: string }

const setRepsSchema = pastWorkoutSchema.shape.setReps

/** An empty field is no set. Text that is not a whole number gives NaN. */
export const parseSetFields = (fields: readonly SetField[]): number[] =>
  fields.filter(({ text }) => text.trim() !== '').map(({ text }) => parseNumberField(text))

export const isFieldInvalid = (field: SetField): boolean =>
  field.text.trim() !== '' && !setRepsSchema.safeParse(parseSetFields([field])).success

type SetFieldsProps = {
  fields: SetField[]
  showsErrors: boolean
  onChange: (fields: SetField[]) => void
  onSubmit: () => void
}

export const SetFields = ({ fields, showsErrors, onChange, onSubmit }: SetFieldsProps): ReactElement => (
  <>
    {fields.map((field, index) => (
      <Stack key={field.key} gap="xs">
        <Row>
          <Fill>
            <Emphasis>{t`Set ${{ setNumber: index + 1 }}`}</Emphasis>
          </Fill>
          <Fill>
            <NumberField
              label={t({
                message: `Set ${{ setNumber: index + 1 }} reps`,
                comment: 'Names the field for the reps of that set.',
              })}
              text={field.text}
              onChangeText={text => onChange(fields.map(other => (other === field ? { ...field, text } : other)))}
              onSubmit={onSubmit}
            />
          </Fill>
          <IconButton
            glyph={X}
            label={t`Remove set ${{ setNumber: index + 1 }}`}
            isDisabled={fields.length === 1}
            onPress={() => onChange(fields.filter(other => other !== field))}
          />
        </Row>
        {showsErrors && isFieldInvalid(field) && (
          <Footnote role="alert" color="danger">
            {t`Enter a whole number from 1 to ${{ maxReps: formatNumber(MAX_WORKOUT_REPS) }}.`}
          </Footnote>
        )}
        {Number(field.text) > MAX_REPS_PER_SET && !isFieldInvalid(field) && (
          <Footnote>{t`This is saved as sets of up to ${MAX_REPS_PER_SET}.`}</Footnote>
        )}
      </Stack>
    ))}
    <BorderedButton
      label={t`Add a set`}
      isDisabled={fields.length >= MAX_SETS_PER_SESSION}
      onPress={() => onChange([...fields, { key: (fields.at(-1)?.key ?? 0) + 1, text: '' }])}
    />
  </>
)
