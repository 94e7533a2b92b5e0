import { extractWorkouts, isFaultReason } from '@/mobile/domain/import/extract-workouts'
import { summarizeWorkouts, type WorkoutSummary } from '@/mobile/domain/import/file-workout'
import { ImportError } from '@/mobile/domain/import/import-error'
import { mayHoldSitUps, readImportSource, type ImportFile } from '@/mobile/domain/import/import-source'

/** `notes` name the cause of a rejection, the open questions, and the rows that may hide sit-ups. */
type FilePreview = WorkoutSummary & { importStatus: 'imported' | 'ambiguous' | 'refused'; notes: string[] }

const MAX_ROW_NOTES = 10

const createRejection = (...notes: string[]): FilePreview => ({
  importStatus: 'refused',
  ...summarizeWorkouts([]),
  notes,
})

const previewSource = async (file: ImportFile, now: number): Promise<FilePreview> => {
  const source = await readImportSource(file)
  if (!mayHoldSitUps(source)) return createRejection('no exercise or column is named as sit-ups or crunches')
  const { workouts, skippedRows } = await extractWorkouts(source, source.defaultAnswers, now)
  const rowNotes = skippedRows
    .filter(({ reason }) => isFaultReason(reason))
    .slice(0, MAX_ROW_NOTES)
    .map(({ rowNumber, reason, cell }) => `row ${rowNumber} was left out with "${reason}": ${JSON.stringify(cell)}`)
  const questionNotes = source.questions.map(question => `the app would ask for "${question}"`)
  if (workouts.length === 0 && questionNotes.length === 0)
    return createRejection('no row has a date and reps', ...rowNotes)
  return {
    importStatus: questionNotes.length > 0 ? 'ambiguous' : 'imported',
    ...summarizeWorkouts(workouts),
    notes: [...questionNotes, ...rowNotes],
  }
}

/** Runs the app's reader with no answers given. An ambiguous file has the figures of the suggested answers. */
export const previewFile = (file: ImportFile, now: number): Promise<FilePreview> =>
  previewSource(file, now).catch((error: unknown) => {
    if (error instanceof ImportError) return createRejection(error.message)
    throw error
  })
