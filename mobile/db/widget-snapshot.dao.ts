import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'

import type { Transaction } from './database'
import { widgetSnapshot } from './schema'

/** `formatTag` identifies the language and the formats in which the widgets show the snapshot. */
export type PublishedSnapshot = WidgetSnapshot & { formatTag: string }

export const findWidgetSnapshot = async (transaction: Transaction): Promise<PublishedSnapshot | null> =>
  (await transaction.select().from(widgetSnapshot).get()) ?? null

export const saveWidgetSnapshot = async (
  transaction: Transaction,
  snapshot: PublishedSnapshot | null
): Promise<void> => {
  await transaction.delete(widgetSnapshot)
  if (snapshot) await transaction.insert(widgetSnapshot).values(snapshot)
}
