import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest'

import type { LiveActivityState } from '@/mobile/domain/widget/live-activity-state'
import { createIosLiveActivity } from '@/mobile/services/live-activity/native/ios-live-activity'
import { createIosWidgetPublisher } from '@/mobile/services/widget-publisher/native/ios-widget-publisher'
import { PALETTES } from '@/mobile/theme/palettes'
import { resetWidgetKit, widgetKit } from '@/test/services/mocks/expo-widgets'

import { DONE_SNAPSHOT, REST, REST_STATE, SET_STATE } from './fixtures'
import {
  compileLayout,
  flattenNodes,
  getSupportedViewTypes,
  loadWidgetRuntime,
  type LayoutNode,
} from './widget-runtime'

vi.mock('expo-widgets', async () => (await import('@/test/services/mocks/expo-widgets')).widgetsMock)
vi.mock('@expo/ui/swift-ui', () => ({}))
vi.mock('@expo/ui/swift-ui/modifiers', () => ({}))

const REGIONS = [
  'banner',
  'compactLeading',
  'compactTrailing',
  'minimal',
  'expandedLeading',
  'expandedTrailing',
  'expandedBottom',
] as const
type Regions = Record<(typeof REGIONS)[number], LayoutNode>

const ENVIRONMENT = { colorScheme: 'dark', widgetFamily: 'systemMedium', widgetContentMargins: { top: 16 } }

let renderLayout: Awaited<ReturnType<typeof loadWidgetRuntime>>

const getTexts = (root: LayoutNode) => flattenNodes(root).flatMap(({ props }) => props.text?.replace(/\s/g, ' ') ?? [])
const getTimers = (root: LayoutNode) => flattenNodes(root).flatMap(({ props }) => props.timerInterval ?? [])
const findModifier = (node: LayoutNode, type: string) => node.props.modifiers?.find(({ $type }) => $type === type)
const getUnsupportedTypes = (root: LayoutNode) => {
  const supportedTypes = getSupportedViewTypes()
  return flattenNodes(root)
    .map(({ type }) => type)
    .filter(type => !supportedTypes.includes(type))
}

beforeAll(async () => {
  renderLayout = await loadWidgetRuntime()
}, 300_000)

beforeEach(resetWidgetKit)

describe.each([{ isDev: false }, { isDev: true }])('TodayWidget with isDev $isDev', ({ isDev }) => {
  const layout = compileLayout('today-widget.tsx', 'TodayWidget', isDev)

  const renderEntry = async (
    entryIndex: number,
    environment = {},
    snapshot: typeof DONE_SNAPSHOT | null = DONE_SNAPSHOT
  ) => {
    await createIosWidgetPublisher().publishSnapshot(snapshot)
    const root = renderLayout(layout, widgetKit.timeline.at(entryIndex)?.props, { ...ENVIRONMENT, ...environment })
    expect(getUnsupportedTypes(root)).toEqual([])
    return root
  }

  it.each([
    [0, 'TODAY|DONE|Next Mon 6:00 PM|3|week streak|THIS WEEK|1,240 REPS|3 of 3 sessions'],
    [1, 'TODAY|REST DAY|Next Mon 6:00 PM|3|week streak|THIS WEEK|0 REPS|0 of 3 sessions'],
    [-1, 'TODAY|READY|Time for sit-ups|0|week streak|THIS WEEK|0 REPS|0 of 3 sessions'],
  ])('renders timeline entry %i', async (entryIndex, expectedText) => {
    expect(getTexts(await renderEntry(entryIndex)).join('|')).toBe(expectedText)
  })

  it('renders the empty state, without the week in the small family', async () => {
    const root = await renderEntry(0, { widgetFamily: 'systemSmall' }, null)
    expect(getTexts(root).join('|')).toBe('UPFOLD|200 SIT-UPS|Tap to start|0|week streak')
  })

  it('has one accessibility label and opens Today', async () => {
    const root = await renderEntry(-1, { widgetFamily: 'systemSmall' })
    expect(findModifier(root, 'widgetURL')).toMatchObject({ url: 'upfold://today' })
    expect(findModifier(root, 'accessibilityLabel')).toMatchObject({
      label: 'Upfold. Your workout is ready. Streak, 0 weeks.',
    })
  })

  it.each(['dark', 'light'] as const)('uses the %s palette', async colorScheme => {
    const root = await renderEntry(0, { colorScheme })
    expect(JSON.stringify(findModifier(root, 'containerBackground'))).toContain(PALETTES[colorScheme].card)
    expect(Object.values(PALETTES[colorScheme])).toEqual(
      expect.arrayContaining([...(JSON.stringify(root).match(/#\w{6}/g) ?? [])])
    )
  })

  it('draws its own margins and background on iOS 16', async () => {
    const root = await renderEntry(0, { widgetContentMargins: undefined })
    expect(findModifier(root, 'padding')).toMatchObject({ all: 16 })
    expect(JSON.stringify(findModifier(root, 'background'))).toContain(PALETTES.dark.card)
  })

  it('renders a placeholder with a container background for empty props', () => {
    const root = renderLayout(layout, {}, {})
    expect(getTexts(root)).toEqual(['Upfold'])
    expect(findModifier(root, 'containerBackground')).toMatchObject({ container: 'widget' })
  })
})

describe.each([{ isDev: false }, { isDev: true }])('WorkoutActivity with isDev $isDev', ({ isDev }) => {
  const layout = compileLayout('workout-activity.tsx', 'WorkoutActivity', isDev)

  const renderState = async (state: LiveActivityState, environment = {}) => {
    await createIosLiveActivity().showActivity(state)
    const regions = renderLayout<Regions>(layout, widgetKit.activities[0]?.props, {
      colorScheme: 'dark',
      ...environment,
    })
    expect(REGIONS.flatMap(region => getUnsupportedTypes(regions[region]))).toEqual([])
    return regions
  }

  it('shows the set and the reps so far', async () => {
    const { banner, compactLeading, compactTrailing } = await renderState(SET_STATE)
    expect(getTexts(banner)).toEqual(['Week 2 · Day 1', 'Set 3 of 5', '33', '33 reps so far'])
    expect([compactLeading, compactTrailing].flatMap(getTexts)).toEqual(['3/5', '33'])
  })

  it('counts the rest down on the lock screen and in each form of the Dynamic Island', async () => {
    const { banner, compactTrailing, minimal, expandedTrailing } = await renderState(REST_STATE)
    const timers = [banner, compactTrailing, minimal, expandedTrailing].flatMap(getTimers)
    expect(timers).toEqual(Array(4).fill({ lower: REST.startedAt, upper: REST.endsAt }))
  })

  it('never passes a reversed timer range', async () => {
    const { banner } = await renderState({ ...REST_STATE, rest: { ...REST, startedAt: REST.endsAt + 1 } })
    expect(getTimers(banner)).toEqual([{ lower: REST.endsAt, upper: REST.endsAt }])
  })

  it.each([
    [REST_STATE, ['Week 2 · Day 1', 'Rest is over', 'GO', 'Next: set 4 of 5 · 36 reps so far']],
    [SET_STATE, ['Week 2 · Day 1', 'Workout ended', '33', '33 reps saved']],
  ])('renders stale state %#', async (state, expectedTexts) => {
    const { banner } = await renderState(state, { isStale: true })
    expect(getTexts(banner)).toEqual(expectedTexts)
    expect(getTimers(banner)).toEqual([])
  })

  it('uses the dark palette although the library always reports a light scheme', async () => {
    const { banner, compactTrailing } = await renderState(SET_STATE, { colorScheme: 'light' })
    expect(JSON.stringify(banner)).toContain(PALETTES.dark.card)
    expect(JSON.stringify(compactTrailing)).toContain(PALETTES.dark.accentText)
  })

  it('renders a banner for empty props', () => {
    expect(getTexts(renderLayout<Regions>(layout, {}, {}).banner)).toEqual(['Upfold'])
  })
})
