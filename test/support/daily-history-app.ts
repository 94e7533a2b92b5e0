import { randomUUID } from 'node:crypto'

import { addDailyHistory } from '@/dev/scenarios/daily-history'
import { createHistoryBuilder } from '@/dev/scenarios/history-builder'

import { openTestApp } from './test-app'

/** Late enough for a hundred years of daily sessions after 1970. */
const HISTORY_END_TIME = Date.parse('2077-01-07T12:00Z')

export const createDailyBackupText = (sessionCount: number) => {
  const builder = createHistoryBuilder(randomUUID)
  addDailyHistory(builder, sessionCount, HISTORY_END_TIME)
  return JSON.stringify(builder.createBackup(HISTORY_END_TIME))
}

/** A trainee with Pro and `sessionCount` daily sessions, whose cooldown has ended. */
export const openDailyHistoryApp = async (sessionCount: number) => {
  const app = await openTestApp()
  app.clock.setTime(HISTORY_END_TIME)
  await app.restoreBackup(createDailyBackupText(sessionCount))
  await app.buyPro()
  await app.waitForEffects()
  return app
}
