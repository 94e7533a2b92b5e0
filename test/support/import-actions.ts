import { getElementAt } from '@/mobile/domain/arrays'
import { extractWorkouts } from '@/mobile/domain/import/extract-workouts'
import { readImportSource } from '@/mobile/domain/import/import-source'
import type { OverlapChoice } from '@/mobile/domain/import/match-workouts'

import type { TestApp } from './test-app'
import { createPickedFile } from './test-services'

const readWorkouts = async (app: TestApp, text: string) => {
  const source = await readImportSource({ ...createPickedFile(text), fileName: 'log.csv' })
  return (await extractWorkouts(source, source.defaultAnswers, app.clock.getTime())).workouts
}

export const previewCsv = async (app: TestApp, text: string) =>
  app.client.import.previewImport.query({ workouts: await readWorkouts(app, text) })

/** Reads `text` with the suggested answers and imports it. */
export const importCsv = async (
  app: TestApp,
  text: string,
  { overlapChoice = 'same' as OverlapChoice, importId = app.appHost.generateUuid() } = {}
) => {
  const workouts = await readWorkouts(app, text)
  return { importId, ...(await app.client.import.importWorkouts.mutate({ importId, workouts, overlapChoice })) }
}

export const savePastWorkout = async (
  app: TestApp,
  localDate: string,
  setReps: number[],
  id = app.appHost.generateUuid()
) => {
  await app.client.history.savePastWorkout.mutate({ id, localDate, setReps })
  return id
}

export const exportCsv = async (app: TestApp) => {
  await app.client.backup.exportCsv.mutate()
  return getElementAt(app.fileExchange.sharedFiles.splice(0), -1).content
}
