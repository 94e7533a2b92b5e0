import { setHours } from 'date-fns/setHours'
import { setISODay } from 'date-fns/setISODay'
import { startOfDay } from 'date-fns/startOfDay'

import { createUnitOfWork } from '@/mobile/api/unit-of-work'
import { restoreBackup } from '@/mobile/api/use-cases/restore-backup'
import { createDatabase } from '@/mobile/db/database'
import { saveEntitlement } from '@/mobile/db/entitlement.dao'
import { getElementAt } from '@/mobile/domain/arrays'

import type { DevEnvironment } from '../dev-environment'
import { buildScenario } from './scenarios'

const THURSDAY = 4

/**
 * Replaces all data by the scenario `name`. A scenario with a history also sets the clock to this week's Thursday at
 * 18:00, so that its streak and its cooldown do not depend on when it is loaded.
 */
export const loadScenario = async (name: string, { services }: DevEnvironment): Promise<void> => {
  const historyTime = setHours(setISODay(startOfDay(Date.now()), THURSDAY), 18).getTime()
  const { backup, ...scenario } = buildScenario(name, historyTime, services.appHost.generateUuid)
  const hasHistory = scenario.steps.length > 0
  const now = hasHistory ? historyTime : Date.now()
  const database = createDatabase(services)

  services.clock.setTime(now)
  services.billing.resetAccount()
  if (scenario.product) services.billing.grantProduct(scenario.product)
  if (scenario.isSubscriptionExpired) services.billing.expireSubscription()
  const entitlement = await services.billing.getEntitlement()
  await services.flagStorage.clearFlags()
  await database.deleteAllFiles()
  await database.runTransaction(async transaction => {
    const work = createUnitOfWork(transaction, services)
    if (hasHistory) await restoreBackup(work, backup)
    await saveEntitlement(work.transaction, { ...entitlement, lastCheckedAt: now })
  })
  if (scenario.opensWorkout) history.replaceState(null, '', `/workout/${getElementAt(backup.sessions, -1).id}`)
}
