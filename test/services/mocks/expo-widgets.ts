import { vi } from 'vitest'

import type { ActivityContent } from '@/mobile/widgets/activity-content'
import type { WidgetContent } from '@/mobile/widgets/widget-content'

type ActivityProps = { content: ActivityContent }
type TimelineEntry = { date: Date; props: { content: WidgetContent } }

export const createCodedError = (code: string) => Object.assign(new Error(code), { code })

const createInstance = (props: ActivityProps, staleDate: Date) => {
  const instance = {
    props,
    staleDate,
    update: vi.fn(async (nextProps: ActivityProps, nextStaleDate: Date) => {
      Object.assign(instance, { props: nextProps, staleDate: nextStaleDate })
    }),
    end: vi.fn(async () => {
      widgetKit.activities = widgetKit.activities.filter(activity => activity !== instance)
    }),
  }
  return instance
}

const createState = () => ({
  timeline: [] as TimelineEntry[],
  activities: [] as ReturnType<typeof createInstance>[],
  startError: null as Error | null,
})

export const widgetKit = createState()

export const resetWidgetKit = () => void Object.assign(widgetKit, createState())

export const widgetsMock = {
  createWidget: () => ({ updateTimeline: (entries: TimelineEntry[]) => void (widgetKit.timeline = entries) }),
  createLiveActivity: () => ({
    getInstances: () => widgetKit.activities,
    start: (props: ActivityProps, _url: string | undefined, staleDate: Date) => {
      if (widgetKit.startError) throw widgetKit.startError
      widgetKit.activities = [...widgetKit.activities, createInstance(props, staleDate)]
    },
  }),
}
