import { plural, t } from '@lingui/core/macro'

import { parseDateCell, type DateOrder } from '@/mobile/domain/import/date-cell'
import type { ImportAnswers, ImportQuestion, ImportSource } from '@/mobile/domain/import/import-source'
import { formatFullDate } from '@/mobile/text/locale-format'

import { formatCell, formatColumnName, formatExerciseName } from './import-text'

/** `changes` are the answers that a press on the option gives. */
type AnswerOption = { label: string; description: string; isChecked: boolean; changes: Partial<ImportAnswers> }

type QuestionContent = {
  title: string
  /** Names the answer in the preview. */
  answerLabel: string
  prompt: string
  role: 'radio' | 'checkbox'
  listOptions: (source: ImportSource, answers: ImportAnswers, now: number) => AnswerOption[]
}

const getDateOrderNames = (): Record<DateOrder, string> => ({
  dayFirst: t`Day first`,
  monthFirst: t`Month first`,
  yearFirst: t`Year first`,
})

const EXAMPLE_CELL_COUNT = 3

const toggleValue = <Value>(values: Value[], toggled: Value): Value[] =>
  values.includes(toggled) ? values.filter(value => value !== toggled) : [...values, toggled]

export const getQuestionContent = (): Record<ImportQuestion, QuestionContent> => ({
  exerciseKeys: {
    title: t`Which exercises?`,
    answerLabel: t`Exercises`,
    prompt: t`Tick the exercises that you count as sit-ups. The others are left out.`,
    role: 'checkbox',
    listOptions: ({ exercises }, { exerciseKeys }) =>
      exercises.map(exercise => ({
        label: formatExerciseName(exercise),
        description: plural({ rowCount: exercise.rowCount }, { one: '# row', other: '# rows' }),
        isChecked: exerciseKeys.includes(exercise.key),
        changes: { exerciseKeys: toggleValue(exerciseKeys, exercise.key) },
      })),
  },
  repColumnIndexes: {
    title: t`Which columns?`,
    answerLabel: t`Columns`,
    prompt: t`Tick the columns that hold your numbers of sit-ups. They’re added together, so leave out a total of the others.`,
    role: 'checkbox',
    listOptions: ({ layout }, { repColumnIndexes }) =>
      layout.countColumns.map(column => ({
        label: formatColumnName(column),
        description: formatCell(column.sampleCells.slice(0, EXAMPLE_CELL_COUNT).join(' · ')) || t`Empty`,
        isChecked: repColumnIndexes.includes(column.index),
        changes: {
          repColumnIndexes: toggleValue(repColumnIndexes, column.index).sort((first, second) => first - second),
        },
      })),
  },
  isSetCountFactor: {
    title: t`Per set or in total?`,
    answerLabel: t`Sets`,
    prompt: t`The file has a column of sets. How many sit-ups is a row with 3 sets and 20 reps?`,
    role: 'radio',
    listOptions: (_, answers) =>
      [
        { isSetCountFactor: true, label: t`Reps are per set`, description: t`That row is 60 sit-ups` },
        { isSetCountFactor: false, label: t`Reps are the row’s total`, description: t`That row is 20 sit-ups` },
      ].map(({ isSetCountFactor, ...text }) => ({
        ...text,
        isChecked: isSetCountFactor === answers.isSetCountFactor,
        changes: { isSetCountFactor },
      })),
  },
  dateOrder: {
    title: t`Which date is it?`,
    answerLabel: t`Dates`,
    prompt: t`The dates in this file can be read in more than one way. Your answer applies to all of them.`,
    role: 'radio',
    listOptions: ({ dateOrders, exampleCell }, answers, now) =>
      dateOrders.map(dateOrder => {
        const date = parseDateCell(exampleCell, dateOrder, now)
        return {
          label: getDateOrderNames()[dateOrder],
          description: date
            ? t`${exampleCell} is ${{ date: formatFullDate(date.time) }}`
            : t`${exampleCell} is left out`,
          isChecked: dateOrder === answers.dateOrder,
          changes: { dateOrder },
        }
      }),
  },
})
