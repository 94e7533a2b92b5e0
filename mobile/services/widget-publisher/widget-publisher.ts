import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'

export type WidgetPublisher = {
  /** Replaces what the home screen widgets show. Null clears their data and shows the invitation to start. */
  publishSnapshot: (snapshot: WidgetSnapshot | null) => Promise<void>
}
