import { extractWorkouts } from '@/mobile/domain/import/extract-workouts'
import { readImportSource } from '@/mobile/domain/import/import-source'

export const READ_TIME = Date.UTC(2027, 0, 4, 12)

export const createImportFile = (text, fileName = 'log.csv') => ({
  fileName,
  sizeBytes: text.length,
  readText: async () => text,
})

/** Runs the reader with `answers` over the suggested ones. */
export const readText = async (text, { fileName, answers, now = READ_TIME } = {}) => {
  const source = await readImportSource(createImportFile(text, fileName))
  const { workouts, skippedRows } = await extractWorkouts(source, { ...source.defaultAnswers, ...answers }, now)
  const datedSets = workouts.map(({ localDate, setReps }) => `${localDate}: ${setReps.join(' ')}`)
  return { source, questions: source.questions, workouts, skippedRows, datedSets }
}
