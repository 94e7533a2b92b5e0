import { plural, t } from '@lingui/core/macro'
import { usePreventRemove } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement } from 'react'
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native'

import { sumValues } from '@/mobile/domain/arrays'
import { MAX_WORKOUT_REPS, pastWorkoutSchema } from '@/mobile/domain/import/past-workout'
import { parseLocalDate, type LocalDate } from '@/mobile/domain/time/local-date'
import { formatDate, formatFullDate } from '@/mobile/text/locale-format'
import { formatReps } from '@/mobile/text/session-text'
import { useApi } from '@/mobile/ui/data/api-context'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { ActionRow } from '@/mobile/ui/ds/controls'
import { Page, PageHeader, SpreadRow } from '@/mobile/ui/ds/layout'
import { DestructiveDialog } from '@/mobile/ui/ds/modals'
import { Card, ErrorBanner, showSuccessToast } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Overline, Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { MonthCalendar } from './calendar/month-calendar'
import { isFieldInvalid, parseSetFields, SetFields, type SetField } from './set-fields'

type PastWorkoutFormProps = { title: string; id: string; initialDate: LocalDate | null; initialReps: number[] }

const createFields = (setReps: number[]): SetField[] =>
  (setReps.length > 0 ? setReps.map(String) : ['']).map((text, key) => ({ key, text }))

export const PastWorkoutForm = ({ title, id, initialDate, initialReps }: PastWorkoutFormProps): ReactElement => {
  const navigation = useRootNavigation()
  const [localDate, setLocalDate] = useState(initialDate)
  const [isPickingDate, setIsPickingDate] = useState(initialDate === null)
  const [fields, setFields] = useState(() => createFields(initialReps))
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const [exitState, setExitState] = useState<'editing' | 'confirming' | 'leaving'>('editing')
  const { mutate, isPending } = useMutation(useApi().history.savePastWorkout.mutationOptions())

  const setReps = parseSetFields(fields)
  const totalReps = sumValues(parseSetFields(fields.filter(field => !isFieldInvalid(field))))
  const isNew = initialReps.length === 0
  const workout = pastWorkoutSchema.safeParse({ id, localDate, setReps }).data
  const hasChanges = setReps.join() !== initialReps.join() || (!isNew && localDate !== initialDate)

  usePreventRemove(hasChanges && exitState !== 'leaving', () => setExitState('confirming'))
  useEffect(() => {
    if (exitState === 'leaving') navigation.goBack()
  }, [exitState, navigation])

  const selectDate = (date: LocalDate): void => {
    setLocalDate(date)
    setIsPickingDate(false)
  }

  const submitWorkout = (): void => {
    setHasSubmitted(true)
    if (!workout) return
    const handleSuccess = (): void => {
      const date = formatDate(parseLocalDate(workout.localDate))
      // A new workout may lie far down the list. An edited one returns to its own screen.
      if (isNew)
        showSuccessToast(plural(totalReps, { one: `Saved: # rep on ${date}.`, other: `Saved: # reps on ${date}.` }))
      setExitState('leaving')
    }
    mutate(workout, { onSuccess: handleSuccess })
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <Page footer={localDate && <FilledButton label={t`Save workout`} isBusy={isPending} onPress={submitWorkout} />}>
        <PageHeader
          title={title}
          subtitle={localDate ? t`Every sit-up counts` : t`Choose the day`}
          onBack={navigation.goBack}
        />
        {isPickingDate || localDate === null ? (
          <MonthCalendar selectedDate={localDate} onSelectDate={selectDate} />
        ) : (
          <Card>
            <ActionRow
              label={formatFullDate(parseLocalDate(localDate))}
              description={t`Change the date`}
              onPress={() => {
                Keyboard.dismiss()
                setIsPickingDate(true)
              }}
            />
          </Card>
        )}
        {localDate && (
          <Card>
            <SpreadRow>
              <Overline>{t`Reps in each set`}</Overline>
              <Emphasis color="accentText">{formatReps(totalReps)}</Emphasis>
            </SpreadRow>
            <SetFields fields={fields} showsErrors={hasSubmitted} onChange={setFields} onSubmit={Keyboard.dismiss} />
            {hasSubmitted && !workout && !fields.some(isFieldInvalid) && (
              <ErrorBanner
                message={
                  setReps.length === 0
                    ? t`Enter the reps of at least one set.`
                    : plural(
                        { reps: MAX_WORKOUT_REPS },
                        { one: 'A workout can have at most # rep.', other: 'A workout can have at most # reps.' }
                      )
                }
              />
            )}
          </Card>
        )}
        <Footnote>{t`It counts for your totals, charts and level. Your plan, streak and best set stay as they are.`}</Footnote>
        {exitState === 'confirming' && (
          <DestructiveDialog
            title={t`Discard your changes?`}
            confirmLabel={t`Discard`}
            onConfirm={() => setExitState('leaving')}
            onCancel={() => setExitState('editing')}
          >
            <Paragraph>{t`What you entered here isn’t saved yet.`}</Paragraph>
          </DestructiveDialog>
        )}
      </Page>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1 } })
