import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'

export type WidgetPublisher = {
  /** Replaces what the home screen widgets show. Null clears their data and shows the empty state. */
  publishSnapshot: (snapshot: WidgetSnapshot | null) => Promise<void>
}
