import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { rethrowAs } from '@/mobile/domain/app-error'
import { extractWorkouts, type Extraction, type SkipReason } from '@/mobile/domain/import/extract-workouts'
import type { WorkoutSummary } from '@/mobile/domain/import/file-workout'
import {
  mayHoldSitUps,
  readImportSource,
  type ImportAnswers,
  type ImportQuestion,
  type ImportSource,
} from '@/mobile/domain/import/import-source'
import type { OverlapChoice } from '@/mobile/domain/import/match-workouts'
import { scaleProgress, type ProgressListener } from '@/mobile/domain/import/progress'
import { useApiClient } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'

import { useTaskProgress, type TaskProgress } from './use-task-progress'

type Draft = { source: ImportSource; answers: ImportAnswers }

export type QuestionStep = Draft & { name: 'question'; question: ImportQuestion; laterQuestions: ImportQuestion[] }
export type PreviewStep = Draft & Extraction & { name: 'preview'; comparison: ApiOutputs['import']['previewImport'] }
export type StoredImport = WorkoutSummary & { importId: string }

type ImportStep =
  | QuestionStep
  | PreviewStep
  | { name: 'noSitUps'; source: ImportSource }
  | { name: 'skippedRows'; preview: PreviewStep; reason: SkipReason }
  | { name: 'done'; storedImport: StoredImport }

export type ImportFlow = {
  /** Undefined before a file is read. */
  step: ImportStep | undefined
  progress: TaskProgress | null
  isBusy: boolean
  error: unknown
  pickFile: () => void
  openStep: (step: ImportStep) => void
  closeStep: () => void
  submitAnswers: (step: QuestionStep, answers: ImportAnswers) => void
  saveWorkouts: (step: PreviewStep, overlapChoice: OverlapChoice) => void
}

/** The steps from a picked file to a stored import, as a stack. A failed task leaves the stack as it was. */
export const useImportFlow = (): ImportFlow => {
  const { fileExchange, clock, appHost } = useServices()
  const client = useApiClient()
  const { progress, trackProgress, clearProgress } = useTaskProgress()
  const [steps, setSteps] = useState<ImportStep[]>([])
  // With `gcTime` 0, the mutation cache does not retain the file after the screen has closed.
  const { mutate, reset, isPending, error } = useMutation({
    ...NO_ERROR_TOAST,
    gcTime: 0,
    mutationFn: (loadSteps: () => Promise<ImportStep[]>) => loadSteps(),
  })
  const runTask = (loadSteps: () => Promise<ImportStep[]>): void =>
    mutate(loadSteps, { onSuccess: nextSteps => setSteps(nextSteps), onSettled: clearProgress })

  const loadNextStep = async (
    draft: Draft,
    questions: ImportQuestion[],
    onProgress: ProgressListener
  ): Promise<ImportStep> => {
    const [question, ...laterQuestions] = questions
    if (question) return { ...draft, name: 'question', question, laterQuestions }
    const extraction = await extractWorkouts(
      draft.source,
      draft.answers,
      clock.getTime(),
      scaleProgress(onProgress, 0, 0.8)
    )
    const comparison = await client.import.previewImport.query({
      workouts: extraction.workouts,
      onProgress: scaleProgress(onProgress, 0.8, 1),
    })
    return { ...draft, ...extraction, name: 'preview', comparison }
  }

  const readPickedFile = async (): Promise<ImportStep[]> => {
    const file = await fileExchange.pickFile().catch(rethrowAs('fileUnreadable'))
    if (!file) return steps
    setSteps([])
    const onProgress = trackProgress('reading')
    const readText = (): Promise<string> => file.readText().catch(rethrowAs('fileUnreadable'))
    const source = await readImportSource({ ...file, readText }, scaleProgress(onProgress, 0, 0.5))
    if (!mayHoldSitUps(source)) return [{ name: 'noSitUps', source }]
    const draft = { source, answers: source.defaultAnswers }
    return [await loadNextStep(draft, source.questions, scaleProgress(onProgress, 0.5, 1))]
  }

  const showSteps = (nextSteps: ImportStep[]): void => {
    reset()
    setSteps(nextSteps)
  }

  return {
    step: steps.at(-1),
    progress,
    isBusy: isPending,
    error,
    pickFile: () => runTask(readPickedFile),
    openStep: step => showSteps([...steps, step]),
    closeStep: () => showSteps(steps.slice(0, -1)),
    submitAnswers: ({ source, laterQuestions }, answers) =>
      runTask(async () => {
        const nextStep = await loadNextStep({ source, answers }, laterQuestions, trackProgress('reading'))
        // An answer that was changed from the preview replaces that preview.
        const previewIndex = steps.findIndex(({ name }) => name === 'preview')
        return [...(previewIndex >= 0 ? steps.slice(0, previewIndex) : steps), nextStep]
      }),
    saveWorkouts: ({ workouts }, overlapChoice) =>
      runTask(async () => {
        const importId = appHost.generateUuid()
        const onProgress = trackProgress('storing')
        const summary = await client.import.importWorkouts.mutate({ importId, workouts, overlapChoice, onProgress })
        return [{ name: 'done', storedImport: { ...summary, importId } }]
      }),
  }
}
