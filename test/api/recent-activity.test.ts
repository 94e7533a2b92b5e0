import { expect, it } from 'vitest'

import { openPlacedApp } from '@/test/support/test-app'

it('compares a workout with the previous workout that remains, never with a test', async () => {
  const app = await openPlacedApp()
  const sessionIds: string[] = []
  for (const lastSetReps of [5, 9, 8]) sessionIds.push(await app.performWorkout([12, 14, 10, 10, lastSetReps]))
  const listChanges = () => Promise.all(sessionIds.map(async id => (await app.getReport(id)).repChange))
  expect(await listChanges()).toEqual([null, 4, -1])
  for (const sessionId of sessionIds.splice(1, 1)) await app.client.history.deleteSession.mutate({ sessionId })
  expect(await listChanges()).toEqual([null, 3])
})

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
