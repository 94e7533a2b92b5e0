import { describe, expect, it, vi } from 'vitest'

import { expectRejectionWithoutWrites } from '@/test/support/assertions'
import { openPlacedApp, passDays } from '@/test/support/test-app'

describe('settings', () => {
  it('merge concurrent changes, survive a relaunch and apply to the next session', async () => {
    const app = await openPlacedApp()
    const defaults = await app.client.settings.getSettings.query()
    expect(defaults).toMatchObject({
      restSeconds: 60,
      theme: 'system',
      remindersEnabled: false,
      healthSyncEnabled: false,
    })
    const { mutate: updateSettings } = app.client.settings.updateSettings
    await Promise.all([updateSettings({ restSeconds: 180 }), updateSettings({ defaultCountMode: 'voice' })])
    await app.relaunchApp()
    expect(await app.client.settings.getSettings.query()).toEqual({
      ...defaults,
      restSeconds: 180,
      defaultCountMode: 'voice',
    })
    expect((await app.getSession(await app.startSession())).sets[0]?.countMode).toBe('voice')
  })

  it.each<object>([
    { restSeconds: 29 },
    { restSeconds: 181, theme: 'dark' },
    { theme: undefined },
    { reminderWeekdays: [0] },
    { reminderMinuteOfDay: 1440 },
    { freeWorkoutsUsed: 0 },
  ])('reject %o', async changes => {
    const app = await openPlacedApp()
    await expectRejectionWithoutWrites(app, 'invalidInput', () => app.client.settings.updateSettings.mutate(changes))
  })

  it('ask for notification permission only on request', async () => {
    const app = await openPlacedApp()
    const { getNotificationPermission, requestNotificationPermission } = app.client.settings
    await app.performWorkout()
    expect(await getNotificationPermission.query()).toBe('undetermined')
    await requestNotificationPermission.mutate()
    expect(await getNotificationPermission.query()).toBe('granted')
    app.notifier.setFaultMode('denied')
    await expectRejectionWithoutWrites(app, 'notificationsDenied', () => requestNotificationPermission.mutate())
  })
})

describe('Delete all data', () => {
  it('clears tables, flags, widgets, alerts and the activity, and keeps samples and the purchase', async () => {
    const app = await openPlacedApp()
    await app.buyPro()
    await app.flagStorage.setFlag('introSeen')
    await app.client.health.enableSync.mutate({})
    await app.client.settings.updateSettings.mutate({ remindersEnabled: true })
    await passDays(app, 1)
    const sessionId = await app.performWorkout([13])
    await app.client.lifecycle.deleteAllData.mutate()

    expect(Object.values(await app.dumpTables()).flat()).toEqual([])
    expect(app.sqlDriver.connection.serialize().includes(sessionId)).toBe(false)
    expect(await app.flagStorage.getFlag('introSeen')).toBe(false)
    expect([app.widgetPublisher.getSnapshot(), app.liveActivity.getActivity()]).toEqual([null, null])
    expect(app.notifier.getPending()).toEqual([])
    expect(app.healthStore.getSamples()).toHaveLength(1)
    await app.client.billing.refreshEntitlement.mutate()
    expect(await app.getOverview()).toMatchObject({ plan: { initialTestReps: null }, access: { proStatus: 'active' } })
  })

  it('deletes nothing when the flags cannot be cleared', async () => {
    const app = await openPlacedApp()
    vi.spyOn(app.flagStorage, 'clearFlags').mockRejectedValue(new Error('clearFlags failed'))
    await expectRejectionWithoutWrites(app, 'storageFailed', () => app.client.lifecycle.deleteAllData.mutate())
  })
})
