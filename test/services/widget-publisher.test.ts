import { registerWidgetTaskHandler } from 'react-native-android-widget'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeWidgetPublisher } from '@/dev/fake-widget-publisher'
import {
  androidWidgetPublisher,
  handleWidgetTask,
} from '@/mobile/services/widget-publisher/native/android-widget-publisher'
import { createIosWidgetPublisher } from '@/mobile/services/widget-publisher/native/ios-widget-publisher'
import { buildWidgetContent } from '@/mobile/widgets/widget-content'
import { DONE_SNAPSHOT, SUNDAY_EVENING } from '@/test/widgets/fixtures'

import { storedItems } from './mocks/async-storage'
import { resetWidgetKit, widgetKit } from './mocks/expo-widgets'
import { reactNativeMock } from './mocks/react-native'

vi.mock('react-native', async () => ({
  ...(await import('./mocks/react-native')).reactNativeMock,
  Platform: { OS: 'android' },
}))
// The library's own code, from the entry that Metro uses, over a mocked native module.
vi.mock('react-native-android-widget', () => import('react-native-android-widget/src/index.ts'))
vi.mock(
  '@react-native-async-storage/async-storage',
  async () => (await import('./mocks/async-storage')).asyncStorageMock
)
vi.mock('expo-widgets', async () => (await import('./mocks/expo-widgets')).widgetsMock)
vi.mock('@expo/ui/swift-ui', () => ({}))
vi.mock('@expo/ui/swift-ui/modifiers', () => ({}))

const { AndroidWidget } = reactNativeMock.NativeModules
const WIDGET_INFO = { widgetId: 1, width: 320, height: 180 }

/** `getLabel` returns the medium widget's accessibility label at the current time, with the app closed. */
const createIosHarness = () => ({
  publisher: createIosWidgetPublisher(),
  getLabel: async () =>
    widgetKit.timeline.findLast(({ date }) => date <= new Date())?.props.content.accessibilityLabels.medium,
})

const createAndroidHarness = () => ({
  publisher: androidWidgetPublisher,
  getLabel: async () => {
    registerWidgetTaskHandler(handleWidgetTask)
    const runTask = reactNativeMock.AppRegistry.registerHeadlessTask.mock.lastCall?.[1]()
    await runTask({ ...WIDGET_INFO, widgetName: 'WeekWidget', widgetAction: 'WIDGET_UPDATE' })
    return AndroidWidget.drawWidgetById.mock.lastCall?.[0].dark.props.accessibilityLabel
  },
})

const createFakeHarness = () => {
  const publisher = createFakeWidgetPublisher()
  const getEntry = () => publisher.getEntries().findLast(({ startsAt }) => startsAt <= Date.now()) ?? null
  return { publisher, getLabel: async () => buildWidgetContent(getEntry()).accessibilityLabels.medium }
}

beforeEach(() => {
  vi.resetAllMocks()
  vi.setSystemTime(SUNDAY_EVENING)
  storedItems.clear()
  resetWidgetKit()
  AndroidWidget.getWidgetInfo.mockImplementation(async widgetName => [{ ...WIDGET_INFO, widgetName }])
})

describe.each([
  ['iOS', createIosHarness],
  ['Android', createAndroidHarness],
  ['stand-in', createFakeHarness],
])('WidgetPublisher contract: %s', (_name, createHarness) => {
  it.each([
    ['2027-01-10T18:00', /Today is done\. Next workout Monday at 6:00\sPM\. Streak, 3 weeks\. This week, 1,240 reps/],
    ['2027-01-11T00:00', /Rest day\. .* Streak, 3 weeks\. This week, 0 reps, 0 of 3 sessions/],
    ['2027-01-11T18:00', /Your workout is ready\. Streak, 3 weeks/],
    ['2027-01-18T00:00', /Your workout is ready\. Streak, 0 weeks/],
  ])('shows the entry for %s', async (time, expectedLabel) => {
    const { publisher, getLabel } = createHarness()
    await publisher.publishSnapshot(DONE_SNAPSHOT)
    vi.setSystemTime(new Date(time))
    expect(await getLabel()).toMatch(expectedLabel)
  })

  it('shows the empty state after a null snapshot', async () => {
    const { publisher, getLabel } = createHarness()
    await publisher.publishSnapshot(DONE_SNAPSHOT)
    await publisher.publishSnapshot(null)
    expect(await getLabel()).toMatch(/Open the app to start.* Streak, 0 weeks\. This week, 0 reps/)
  })
})

describe('createIosWidgetPublisher', () => {
  const getLeafValues = (value: unknown): unknown[] =>
    value && typeof value === 'object' ? Object.values(value).flatMap(getLeafValues) : [value]

  it.each([DONE_SNAPSHOT, null])('passes only property list values as props', async snapshot => {
    await createIosWidgetPublisher().publishSnapshot(snapshot)
    const types = getLeafValues(widgetKit.timeline.map(entry => entry.props)).map(value => typeof value)
    expect(new Set(types)).toEqual(new Set(['string', 'boolean']))
  })
})

describe('androidWidgetPublisher', () => {
  it('redraws both widgets without waiting for the periodic task', async () => {
    await androidWidgetPublisher.publishSnapshot(DONE_SNAPSHOT)
    const labels = AndroidWidget.drawWidgetById.mock.calls.map(([{ light }, name]) => [
      name,
      light.props.accessibilityLabel,
    ])
    expect(labels).toEqual([
      ['TodayWidget', expect.stringMatching(/Today is done.*3 weeks\.$/)],
      ['WeekWidget', expect.stringMatching(/Today is done.*3 of 3 sessions\.$/)],
    ])
  })

  it('keeps no data after a null snapshot', async () => {
    await androidWidgetPublisher.publishSnapshot(DONE_SNAPSHOT)
    await androidWidgetPublisher.publishSnapshot(null)
    expect(storedItems.size).toBe(0)
  })
})
