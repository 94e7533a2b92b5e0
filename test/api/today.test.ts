import { expect, it } from 'vitest'

import { FORECAST_SESSION_COUNT } from '@/mobile/domain/progress/forecast'
import { openScenarioApp } from '@/test/support/plan-actions'
import { getRejectionCode, openPlacedApp, passDays } from '@/test/support/test-app'

it.each([
  ['ready', null, true, async () => {}],
  ['done', 'cooldownActive', true, app => app.performWorkout()],
  ['proRequired', 'proRequired', false, app => passDays(app, 3)],
  ['planComplete', 'planComplete', false, app => app.enterTest(200)],
])(
  'Today, Start, the widget and reminders agree on %s',
  async (availability, expectedCode, hasReminders, prepareApp) => {
    const app = await openPlacedApp()
    await app.client.settings.updateSettings.mutate({ remindersEnabled: true })
    await prepareApp(app)
    await app.enterForeground()
    expect((await app.getOverview()).availability).toBe(availability)
    expect(app.widgetPublisher.getEntries()[0].status).toBe(availability)
    expect(app.notifier.getPending().length > 0).toBe(hasReminders)
    expect(await getRejectionCode(app.startSession())).toBe(expectedCode)
  }
)

it('marks today by the training days and the stored sessions', async () => {
  const app = await openPlacedApp()
  const findToday = async () => (await app.getOverview()).weekDays.find(({ isToday }) => isToday)
  await app.client.settings.updateSettings.mutate({ reminderWeekdays: [] })
  expect(await findToday()).toMatchObject({ status: 'active', totalReps: 25 })
  await app.client.settings.updateSettings.mutate({ reminderWeekdays: [1, 2, 3, 4, 5, 6, 7] })
  expect(await findToday()).toMatchObject({ status: 'planned' })
  await app.performWorkout()
  expect(await findToday()).toMatchObject({ status: 'done', totalReps: 85 })
})

it('keeps the forecast after more submaximal extra sets than FORECAST_SESSION_COUNT', async () => {
  const app = await openScenarioApp('week-4')
  const expectedForecast = (await app.getOverview()).forecast
  for (let index = 0; index <= FORECAST_SESSION_COUNT; index += 1) {
    await app.performExtraSet(5 + (index % 10))
    app.clock.advanceTime({ hours: 4 })
  }
  expect((await app.getOverview()).forecast).toEqual(expectedForecast)
})
