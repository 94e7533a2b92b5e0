import { parseDateCell, type DateOrder } from '@/mobile/domain/import/date-cell'
import type { ImportAnswers, ImportQuestion, ImportSource } from '@/mobile/domain/import/import-source'
import { formatCount, formatFullDate } from '@/mobile/text/locale-format'

import { formatCell, formatColumnName, formatExerciseName } from './import-text'

/** `changes` are the answers that a press on the option gives. */
export type AnswerOption = { label: string; description: string; isChecked: boolean; changes: Partial<ImportAnswers> }

type QuestionContent = {
  title: string
  /** Names the answer in the preview. */
  answerLabel: string
  prompt: string
  role: 'radio' | 'checkbox'
  listOptions: (source: ImportSource, answers: ImportAnswers, now: number) => AnswerOption[]
}

const DATE_ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
}

const EXAMPLE_CELL_COUNT = 3

const toggleValue = <Value>(values: Value[], toggled: Value): Value[] =>
  values.includes(toggled) ? values.filter(value => value !== toggled) : [...values, toggled]

export const QUESTION_CONTENT: Record<ImportQuestion, QuestionContent> = {
  exerciseKeys: {
    title: 'Which exercises?',
    answerLabel: 'Exercises',
    prompt: 'Tick the exercises that you count as sit-ups. The others are left out.',
    role: 'checkbox',
    listOptions: ({ exercises }, { exerciseKeys }) =>
      exercises.map(exercise => ({
        label: formatExerciseName(exercise),
        description: formatCount(exercise.rowCount, 'row'),
        isChecked: exerciseKeys.includes(exercise.key),
        changes: { exerciseKeys: toggleValue(exerciseKeys, exercise.key) },
      })),
  },
  repColumnIndexes: {
    title: 'Which columns?',
    answerLabel: 'Columns',
    prompt:
      'Tick the columns that hold your numbers of sit-ups. They’re added together, so leave out a total of the others.',
    role: 'checkbox',
    listOptions: ({ layout }, { repColumnIndexes }) =>
      layout.countColumns.map(column => ({
        label: formatColumnName(column),
        description: formatCell(column.sampleCells.slice(0, EXAMPLE_CELL_COUNT).join(' · ')) || 'Empty',
        isChecked: repColumnIndexes.includes(column.index),
        changes: {
          repColumnIndexes: toggleValue(repColumnIndexes, column.index).sort((first, second) => first - second),
        },
      })),
  },
  isSetCountFactor: {
    title: 'Per set or in total?',
    answerLabel: 'Sets',
    prompt: 'The file has a column of sets. How many sit-ups is a row with 3 sets and 20 reps?',
    role: 'radio',
    listOptions: (_, answers) =>
      [
        { isSetCountFactor: true, label: 'Reps are per set', description: 'That row is 60 sit-ups' },
        { isSetCountFactor: false, label: 'Reps are the row’s total', description: 'That row is 20 sit-ups' },
      ].map(({ isSetCountFactor, ...text }) => ({
        ...text,
        isChecked: isSetCountFactor === answers.isSetCountFactor,
        changes: { isSetCountFactor },
      })),
  },
  dateOrder: {
    title: 'Which date is it?',
    answerLabel: 'Dates',
    prompt: 'The dates in this file can be read in more than one way. Your answer applies to all of them.',
    role: 'radio',
    listOptions: ({ dateOrders, exampleCell }, answers, now) =>
      dateOrders.map(dateOrder => {
        const date = parseDateCell(exampleCell, dateOrder, now)
        return {
          label: DATE_ORDER_NAMES[dateOrder],
          description: date ? `${exampleCell} is ${formatFullDate(date.time)}` : `${exampleCell} is left out`,
          isChecked: dateOrder === answers.dateOrder,
          changes: { dateOrder },
        }
      }),
  },
}
