import { buildWidgetEntries, type WidgetEntry } from '@/mobile/domain/widget/widget-entries'
import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'
import type { WidgetPublisher } from '@/mobile/services/widget-publisher/widget-publisher'

import { createFaultInjector, type FaultControls } from './fault-injector'

export type FakeWidgetPublisher = WidgetPublisher &
  FaultControls & { getSnapshot: () => WidgetSnapshot | null; getEntries: () => WidgetEntry[] }

export const createFakeWidgetPublisher = (): FakeWidgetPublisher => {
  const { controls, runProtectedCall } = createFaultInjector('WidgetPublisher')
  let publishedSnapshot: WidgetSnapshot | null = null

  return {
    ...controls,
    publishSnapshot: snapshot =>
      runProtectedCall(() => {
        publishedSnapshot = snapshot
      }),
    getSnapshot: () => publishedSnapshot,
    getEntries: () => (publishedSnapshot ? buildWidgetEntries(publishedSnapshot) : []),
  }
}
