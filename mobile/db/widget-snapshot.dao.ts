import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'

import type { Transaction } from './database'
import { widgetSnapshot } from './schema'

export const findWidgetSnapshot = async (transaction: Transaction): Promise<WidgetSnapshot | null> =>
  (await transaction.select().from(widgetSnapshot).get()) ?? null

export const saveWidgetSnapshot = async (transaction: Transaction, snapshot: WidgetSnapshot | null): Promise<void> => {
  await transaction.delete(widgetSnapshot)
  if (snapshot) await transaction.insert(widgetSnapshot).values(snapshot)
}
