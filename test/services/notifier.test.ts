import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'

import { DEFAULT_SETTINGS } from '@/mobile/domain/settings/settings'
import { createExpoNotifier } from '@/mobile/services/notifier/native/expo-notifier'
import { activateLocale } from '@/mobile/text/active-locale'
import { createFakeNotifier } from '@/test/fakeNotifier'
import { getTranslationPattern } from '@/test/support/catalog-texts'

import { notificationCenter, notificationsMock, resetNotificationCenter } from './mocks/expo-notifications'
import { reactNativeMock } from './mocks/react-native'

vi.mock('react-native', async () => (await import('./mocks/react-native')).reactNativeMock)
vi.mock('expo-notifications', async () => (await import('./mocks/expo-notifications')).notificationsMock)

const NOW = Date.UTC(2027, 0, 7, 12)
const TEXT = { title: 'Rest is over', body: 'Set 2' }
const REST_OPTIONS = { id: 'rest', channel: 'rest' } as const

const createAdapter = (os: string, version = 34) => {
  Object.assign(reactNativeMock.Platform, { OS: os, Version: version })
  return createExpoNotifier()
}

const createAdapterHarness = (os: string) => ({
  notifier: createAdapter(os),
  denyPermission: () => void (notificationCenter.acceptsPrompt = false),
  getPending: () => [...notificationCenter.pending].map(([id, { trigger }]) => ({ id, at: trigger.date })),
})

const createFakeHarness = () => {
  const notifier = createFakeNotifier()
  return { notifier, denyPermission: () => notifier.setFaultMode('denied'), getPending: notifier.getPending }
}

beforeEach(() => {
  vi.resetAllMocks()
  vi.setSystemTime(NOW)
  resetNotificationCenter()
})

describe.each([
  ['iOS', () => createAdapterHarness('ios')],
  ['Android', () => createAdapterHarness('android')],
  ['stand-in', createFakeHarness],
])('Notifier contract: %s', (_name, createHarness) => {
  it('is undetermined until the prompt is accepted', async () => {
    const { notifier } = createHarness()
    await notifier.schedule(NOW + 60_000, TEXT, REST_OPTIONS)
    expect(await notifier.getPermissionStatus()).toBe('undetermined')
    expect(await notifier.requestPermission()).toBe('granted')
    expect(await notifier.getPermissionStatus()).toBe('granted')
  })

  it('reports a denied permission, and still resolves schedule', async () => {
    const { notifier, denyPermission } = createHarness()
    denyPermission()
    expect(await notifier.requestPermission()).toBe('denied')
    expect(await notifier.getPermissionStatus()).toBe('denied')
    await expect(notifier.schedule(NOW + 60_000, TEXT, REST_OPTIONS)).resolves.toBeUndefined()
  })

  it('replaces a notification with the same id', async () => {
    const { notifier, getPending } = createHarness()
    await notifier.requestPermission()
    await notifier.schedule(NOW + 60_000, TEXT, REST_OPTIONS)
    await notifier.schedule(NOW + 75_000, TEXT, REST_OPTIONS)
    expect(getPending()).toMatchObject([{ id: 'rest', at: NOW + 75_000 }])
  })

  it('cancels only the given id, also while its schedule call is pending', async () => {
    const { notifier, getPending } = createHarness()
    await notifier.requestPermission()
    await notifier.schedule(NOW + 90_000, TEXT, { id: 'reminder', channel: 'reminder' })
    await Promise.all([
      notifier.schedule(NOW + 60_000, TEXT, REST_OPTIONS),
      notifier.cancel('rest'),
      notifier.cancel('unknown'),
    ])
    expect(getPending()).toMatchObject([{ id: 'reminder' }])
  })
})

describe('createExpoNotifier', () => {
  beforeEach(() => {
    notificationCenter.permission.granted = true
  })

  it.each([
    ['rounds up to a whole second', 60_001, NOW + 61_000],
    ['delays a deadline that is under two seconds away', 300, NOW + 2000],
    ['drops a past deadline', -1, undefined],
  ])('%s', async (_name, offset, expectedDate) => {
    const notifier = createAdapter('ios')
    await notifier.schedule(NOW + 30_000, TEXT, REST_OPTIONS)
    await notifier.schedule(NOW + offset, TEXT, REST_OPTIONS)
    expect(notificationCenter.pending.get('rest')?.trigger.date).toBe(expectedDate)
  })

  it.each([
    ['rest', 'timeSensitive'],
    ['reminder', 'active'],
  ] as const)('gives the %s channel the interruption level %s', async (channel, interruptionLevel) => {
    await createAdapter('ios').schedule(NOW + 60_000, TEXT, { id: 'id', channel })
    expect(notificationCenter.pending.get('id')?.content).toEqual({ ...TEXT, sound: true, interruptionLevel })
  })

  it('creates the high-importance rest channel before the Android prompt', async () => {
    await createAdapter('android').requestPermission()
    expect(notificationsMock.setNotificationChannelAsync).toHaveBeenCalledBefore(
      notificationsMock.requestPermissionsAsync
    )
    expect(notificationCenter.channels.get('rest')?.importance).toBe(notificationsMock.AndroidImportance.HIGH)
  })

  it('removes a delivered notification on cancel', async () => {
    notificationCenter.delivered.set('rest', { identifier: 'rest', content: TEXT, trigger: { channelId: 'rest' } })
    await createAdapter('android').cancel('rest')
    expect(notificationCenter.delivered.size).toBe(0)
  })

  it('rejects a failed call and runs the next', async () => {
    const notifier = createAdapter('android')
    notificationsMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Alarm limit reached'))
    await expect(notifier.schedule(NOW + 60_000, TEXT, REST_OPTIONS)).rejects.toThrow('Alarm limit')
    await notifier.schedule(NOW + 60_000, TEXT, REST_OPTIONS)
    expect(notificationCenter.pending.size).toBe(1)
  })

  it('offers the exact alarm settings from Android 12 only', async () => {
    expect(createAdapter('ios').openExactAlarmSettings).toBeNull()
    expect(createAdapter('android', 30).openExactAlarmSettings).toBeNull()
    await createAdapter('android', 31).openExactAlarmSettings?.()
    expect(reactNativeMock.Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
  })
})

it('translates the Android channels that exist, and creates no other', async () => {
  const notifier = createAdapter('android')
  await notifier.requestPermission()
  activateLocale(DEFAULT_SETTINGS, { languageTags: ['de-DE'] })
  onTestFinished(() => activateLocale(DEFAULT_SETTINGS, { languageTags: [] }))
  await notifier.translateChannels()
  expect([...notificationCenter.channels.keys()]).toEqual(['rest'])
  expect(notificationCenter.channels.get('rest')?.name).toMatch(getTranslationPattern('de', 'Rest alerts'))
})
