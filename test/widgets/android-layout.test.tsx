import type { ComponentProps } from 'react'
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree.ts'
import { describe, expect, it, vi } from 'vitest'

import { getWidgetEntry } from '@/mobile/domain/widget/widget-entries'
import { PALETTES } from '@/mobile/theme/palettes'
import { TodayWidget } from '@/mobile/widgets/android/today-widget'
import { buildWidgetContent } from '@/mobile/widgets/widget-content'

import { DONE_SNAPSHOT, SUNDAY_EVENING } from './fixtures'

vi.mock('react-native', async () => (await import('@/test/services/mocks/react-native')).reactNativeMock)
vi.mock('react-native-android-widget', () => import('react-native-android-widget/src/index.ts'))

type TreeNode = { props: { text?: string; fontSize?: number; backgroundColor?: string }; children: TreeNode[] }

const DONE_ENTRY = getWidgetEntry(DONE_SNAPSHOT, SUNDAY_EVENING)

const flattenProps = (node: TreeNode): TreeNode['props'][] => [node.props, ...node.children.flatMap(flattenProps)]

/** Returns the props of every node, root first. */
const renderWidget = (props: Partial<ComponentProps<typeof TodayWidget>>) => {
  const content = buildWidgetContent(DONE_ENTRY)
  const tree = buildWidgetTree(
    <TodayWidget content={content} size="medium" colorScheme="dark" width={340} height={180} {...props} />
  )
  return flattenProps(tree as TreeNode)
}

const getText = (nodes: TreeNode['props'][]) => nodes.flatMap(({ text }) => text?.replace(/\s/g, ' ') ?? []).join('|')

describe('TodayWidget on Android', () => {
  it.each([
    ['small', DONE_ENTRY, 'TODAY|DONE|Next Mon 6:00 PM|3|week streak'],
    ['small', null, 'UPFOLD|200 SIT-UPS|Tap to start|0|week streak'],
    ['medium', DONE_ENTRY, 'TODAY|DONE|Next Mon 6:00 PM|3|week streak|THIS WEEK|1,240 REPS|3 of 3 sessions'],
    [
      'medium',
      { ...DONE_ENTRY, status: 'planComplete', cooldownEndsAt: null, weekReps: 1, weekSessionCount: 4 },
      'TODAY|200!|Plan complete|3|week streak|THIS WEEK|1 REP|4 sessions',
    ],
  ] as const)('renders the %s size, case %#', (size, entry, expectedText) => {
    expect(getText(renderWidget({ size, content: buildWidgetContent(entry) }))).toBe(expectedText)
  })

  it('labels the root and opens Today', () => {
    expect(renderWidget({})[0]).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'upfold://today' },
      accessibilityLabel: expect.stringContaining('Streak, 3 weeks. This week, 1,240 reps, 3 of 3 sessions.'),
    })
  })

  it.each(['dark', 'light'] as const)('fills one segment for each session in the %s palette', colorScheme => {
    const { card, accentGraphic, track } = PALETTES[colorScheme]
    const content = buildWidgetContent({ ...DONE_ENTRY, weekSessionCount: 2 })
    const colors = renderWidget({ colorScheme, content }).map(node => node.backgroundColor?.toLowerCase())
    expect([colors[0], ...colors.slice(-3)]).toEqual([card, accentGraphic, accentGraphic, track])
  })

  it('scales the headline with the widget, and never below 14 dp', () => {
    const fontSizes = [0, 110, 180].map(
      side => renderWidget({ size: 'small', width: side, height: side }).find(({ text }) => text === 'DONE')?.fontSize
    )
    expect(fontSizes).toEqual([14, 22, 36])
  })
})
