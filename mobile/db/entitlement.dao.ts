import type { Entitlement } from '@/mobile/domain/entitlement/entitlement'

import type { Transaction } from './database'
import { entitlement } from './schema'

export const findEntitlement = async (transaction: Transaction): Promise<Entitlement | null> =>
  (await transaction.select().from(entitlement).get()) ?? null

export const saveEntitlement = async (transaction: Transaction, row: Entitlement): Promise<void> => {
  await transaction.delete(entitlement)
  await transaction.insert(entitlement).values(row)
}
