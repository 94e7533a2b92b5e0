import { expect, it } from 'vitest'

import { FORECAST_SESSION_COUNT } from '@/mobile/domain/progress/forecast'
import { openScenarioApp } from '@/test/support/plan-actions'

it('is unchanged by more submaximal extra sets than FORECAST_SESSION_COUNT', async () => {
  const app = await openScenarioApp('week-4')
  const expectedForecast = (await app.getOverview()).forecast
  for (let index = 0; index <= FORECAST_SESSION_COUNT; index += 1) {
    await app.performSets(await app.startSession('extraSet'), [5 + (index % 10)])
    app.clock.advanceTime({ hours: 4 })
  }
  expect((await app.getOverview()).forecast).toEqual(expectedForecast)
})
