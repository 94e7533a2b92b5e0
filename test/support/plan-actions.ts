import { randomUUID } from 'node:crypto'

import { buildScenario } from '@/dev/scenarios/scenarios'
import type { OfferAnswer } from '@/mobile/domain/recommendation/offer'

import { openTestApp, type TestApp } from './test-app'

/** A Thursday at 18:00, as the scenarios assume. */
const SCENARIO_TIME = '2027-01-07T18:00'

/** A trainee with Pro in the dev scenario `name`. */
export const openScenarioApp = async (name: string) => {
  const app = await openTestApp()
  app.clock.setTime(SCENARIO_TIME)
  await app.restoreBackup(JSON.stringify(buildScenario(name, app.clock.getTime(), randomUUID).backup))
  await app.buyPro()
  return app
}

export const getOfferKey = async (app: TestApp) => String((await app.getOverview()).offer?.key)

export const answerOffer = async (app: TestApp, choiceType: OfferAnswer['type']) =>
  app.client.plan.answerOffer.mutate({ offerKey: await getOfferKey(app), choiceType })

export const getPlan = async (app: TestApp) => (await app.getOverview()).plan

/** Oldest first. */
export const listPassIds = async (app: TestApp) =>
  (await app.listHistory()).flatMap(({ id, passed }) => (passed ? id : [])).reverse()
