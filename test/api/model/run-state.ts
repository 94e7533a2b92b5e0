import { expect } from 'vitest'

import { getElementAt } from '@/mobile/domain/arrays'
import type { TestApp } from '@/test/support/test-app'

import type { TraineeModel } from './trainee-model'

export type RunState = {
  app: TestApp
  model: TraineeModel
  backups: { text: string; model: TraineeModel }[]
  /** The total reps that the health store is due to hold for a session; undefined for no sample. */
  expectedSampleReps: Map<string, number | undefined>
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number
}

export type Step = (state: RunState) => Promise<unknown>

export const drawElement = <Element>({ drawInteger }: RunState, elements: readonly Element[]) =>
  getElementAt(elements, drawInteger(0, elements.length - 1))

export const drawReps = ({ drawInteger }: RunState) => drawInteger(0, drawInteger(0, 19) === 0 ? 300 : 60)

/** Sends the request once, or twice at the same time with a query between. */
export const pressButton = async <Result>({ app, drawInteger }: RunState, sendRequest: () => Promise<Result>) => {
  if (drawInteger(0, 3) > 0) return sendRequest()
  const [firstResult, , secondResult] = await Promise.all([sendRequest(), app.getOverview(), sendRequest()])
  expect(secondResult).toEqual(firstResult)
  return firstResult
}
