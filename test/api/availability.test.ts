import { expect, it } from 'vitest'

import { getErrorCode, openPlacedApp, passDays } from '@/test/support/test-app'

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
    expect(await getErrorCode(app.startSession())).toBe(expectedCode)
  }
)
