import { createWidget } from 'expo-widgets'

import { buildWidgetEntries } from '@/mobile/domain/widget/widget-entries'
import { LAYOUT_THEME } from '@/mobile/widgets/ios/layout-theme'
import { TodayWidget } from '@/mobile/widgets/ios/today-widget'
import { buildWidgetContent } from '@/mobile/widgets/widget-content'
import widgetNames from '@/mobile/widgets/widget-names.json'

import type { WidgetPublisher } from '../widget-publisher'

export const createIosWidgetPublisher = (): WidgetPublisher => {
  const widget = createWidget(widgetNames.ios, TodayWidget)

  return {
    publishSnapshot: async snapshot => {
      const entries = snapshot ? buildWidgetEntries(snapshot) : [null]
      widget.updateTimeline(
        entries.map(entry => ({
          date: entry ? new Date(entry.startsAt) : new Date(),
          props: { content: buildWidgetContent(entry), theme: LAYOUT_THEME },
        }))
      )
    },
  }
}
