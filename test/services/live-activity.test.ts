import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeLiveActivity } from '@/dev/fake-live-activity'
import { createAndroidLiveActivity } from '@/mobile/services/live-activity/native/android-live-activity'
import { createIosLiveActivity } from '@/mobile/services/live-activity/native/ios-live-activity'
import { buildActivityContent } from '@/mobile/widgets/activity-content'
import { REST, REST_STATE, SET_STATE, SUNDAY_EVENING } from '@/test/widgets/fixtures'

import {
  notificationCenter,
  notificationsMock,
  presentNotifications,
  resetNotificationCenter,
} from './mocks/expo-notifications'
import { createCodedError, resetWidgetKit, widgetKit, widgetsMock } from './mocks/expo-widgets'
import { reactNativeMock } from './mocks/react-native'

vi.mock('react-native', async () => (await import('./mocks/react-native')).reactNativeMock)
vi.mock('expo-notifications', async () => (await import('./mocks/expo-notifications')).notificationsMock)
vi.mock('expo-widgets', async () => (await import('./mocks/expo-widgets')).widgetsMock)
vi.mock('@expo/ui/swift-ui', () => ({}))
vi.mock('@expo/ui/swift-ui/modifiers', () => ({}))

/** `startProcess` returns the service of a new process on the same device. */
const createIosHarness = () => ({
  startProcess: createIosLiveActivity,
  denyPermission: () => void (widgetKit.startError = createCodedError('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED')),
  getDetails: async () => widgetKit.activities.map(({ props }) => props.content.current.detail),
})

const createAndroidHarness = () => ({
  startProcess: createAndroidLiveActivity,
  denyPermission: () => void (notificationCenter.permission.granted = false),
  getDetails: async () => {
    await presentNotifications()
    return [...notificationCenter.delivered.values()].map(({ content }) => content.body)
  },
})

const createFakeHarness = () => {
  const liveActivity = createFakeLiveActivity()
  return {
    startProcess: () => liveActivity,
    denyPermission: () => liveActivity.setFaultMode('denied'),
    getDetails: async () => {
      const state = liveActivity.getActivity()
      return state ? [buildActivityContent(state).current.detail] : []
    },
  }
}

beforeEach(() => {
  vi.setSystemTime(SUNDAY_EVENING)
  resetWidgetKit()
  resetNotificationCenter()
  notificationCenter.permission.granted = true
  reactNativeMock.Platform.OS = 'android'
})

describe.each([
  ['iOS', createIosHarness],
  ['Android', createAndroidHarness],
  ['stand-in', createFakeHarness],
])('LiveActivity contract: %s', (_name, createHarness) => {
  it('shows the last of two concurrent states in one activity', async () => {
    const { startProcess, getDetails } = createHarness()
    const liveActivity = startProcess()
    await Promise.all([liveActivity.showActivity(SET_STATE), liveActivity.showActivity(REST_STATE)])
    expect(await getDetails()).toEqual(['Next: set 4 of 5 · 36 reps so far'])
  })

  it('adopts, then ends, the activity of an earlier process', async () => {
    const { startProcess, getDetails } = createHarness()
    await startProcess().showActivity(REST_STATE)
    expect(await getDetails()).toHaveLength(1)
    await startProcess().showActivity(SET_STATE)
    expect(await getDetails()).toEqual(['33 reps so far'])
    await startProcess().endActivity()
    expect(await getDetails()).toEqual([])
  })

  it('leaves nothing when it is ended during an update', async () => {
    const { startProcess, getDetails } = createHarness()
    const liveActivity = startProcess()
    await Promise.all([liveActivity.endActivity(), liveActivity.showActivity(SET_STATE), liveActivity.endActivity()])
    expect(await getDetails()).toEqual([])
  })

  it('resolves and shows nothing without permission', async () => {
    const { startProcess, denyPermission, getDetails } = createHarness()
    denyPermission()
    await startProcess().showActivity(SET_STATE)
    expect(await getDetails()).toEqual([])
  })
})

describe('createIosLiveActivity', () => {
  it('becomes stale at the end of a rest, and otherwise at expiry', async () => {
    const liveActivity = createIosLiveActivity()
    await liveActivity.showActivity(SET_STATE)
    expect(widgetKit.activities[0]?.staleDate).toEqual(new Date(SET_STATE.expiresAt))
    await liveActivity.showActivity(REST_STATE)
    expect(widgetKit.activities[0]?.staleDate).toEqual(new Date(REST.endsAt))
  })

  it('ends duplicates immediately', async () => {
    for (const state of [SET_STATE, REST_STATE]) {
      widgetsMock.createLiveActivity().start({ content: buildActivityContent(state) }, undefined, new Date())
    }
    const [first, duplicate] = widgetKit.activities
    await createIosLiveActivity().showActivity(SET_STATE)
    expect(widgetKit.activities).toEqual([first])
    expect(duplicate?.end).toHaveBeenCalledWith('immediate')
  })

  it('resolves when the activity is gone during update or end', async () => {
    const liveActivity = createIosLiveActivity()
    await liveActivity.showActivity(SET_STATE)
    const error = createCodedError('ERR_LIVE_ACTIVITY_NOT_FOUND')
    widgetKit.activities[0]?.update.mockRejectedValue(error)
    widgetKit.activities[0]?.end.mockRejectedValue(error)
    await expect(liveActivity.showActivity(REST_STATE)).resolves.toBeUndefined()
    await expect(liveActivity.endActivity()).resolves.toBeUndefined()
  })

  it('turns any other synchronous start error into a rejection', async () => {
    widgetKit.startError = createCodedError('ERR_START_LIVE_ACTIVITY')
    await expect(createIosLiveActivity().showActivity(SET_STATE)).rejects.toBe(widgetKit.startError)
  })

  it('encodes a state in under 3,000 bytes, where ActivityKit allows 4 KB', async () => {
    await createIosLiveActivity().showActivity(REST_STATE)
    const encodedState = JSON.stringify({ props: JSON.stringify(widgetKit.activities[0]?.props) })
    expect(Buffer.byteLength(encodedState)).toBeLessThan(3000)
  })
})

describe('createAndroidLiveActivity', () => {
  it('posts a silent ongoing notification with the end time of the rest', async () => {
    await createAndroidLiveActivity().showActivity(REST_STATE)
    await presentNotifications()
    expect([...notificationCenter.delivered.values()]).toMatchObject([
      { content: { title: expect.stringMatching(/^Rest until 6:01:00\sPM$/), sticky: true, sound: false } },
    ])
    expect(notificationCenter.channels.get('workout')?.importance).toBe(notificationsMock.AndroidImportance.LOW)
  })

  it('schedules a dismissible replacement for the expiry, and cancels it at the end', async () => {
    const liveActivity = createAndroidLiveActivity()
    await liveActivity.showActivity(SET_STATE)
    const replacement = notificationCenter.pending.get(notificationCenter.inFlight[0]?.identifier ?? '')
    expect(replacement?.content).toEqual({ title: 'Workout ended', body: '33 reps saved', sound: false })
    expect(replacement?.trigger.date).toBe(SET_STATE.expiresAt)
    await liveActivity.endActivity()
    expect(notificationCenter.pending.size).toBe(0)
  })

  it('dismisses a notification that is presented after the end', async () => {
    const liveActivity = createAndroidLiveActivity()
    await liveActivity.showActivity(SET_STATE)
    await presentNotifications(liveActivity.endActivity)
    expect(notificationCenter.delivered.size).toBe(0)
  })

  it('shows no other notification in the foreground', async () => {
    await createAndroidLiveActivity().showActivity(REST_STATE)
    notificationCenter.inFlight.push({ identifier: 'rest', content: {}, trigger: { channelId: 'rest' } })
    await presentNotifications()
    expect([...notificationCenter.delivered.keys()]).toEqual(['workout-activity'])
  })
})
