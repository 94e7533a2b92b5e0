import { readFileSync } from 'node:fs'

import { pickBackupFile } from '../app-driver'
import { damageDatabase, waitForLatestCopy } from '../database-driver'
import { clickButton, defineState, openSettings, type ScreenState, type Step } from './state-steps'

const reloadWithFailingStorage: Step = async page => {
  await page.addInitScript(
    `Object.defineProperty(window, 'upfoldDev', { set: dev => dev.services.sqlDriver.fault.setValue('failing') })`
  )
  await page.reload()
}

const reloadWithDamage: Step = async page => {
  await waitForLatestCopy(page)
  await damageDatabase(page, 'sessions')
  await page.reload()
}

const pickOtherBackup: Step = page => {
  // The fixture's own theme would override the color scheme under test.
  const text = readFileSync('test/fixtures/backup-v1.json', 'utf8').replace('"theme":"dark"', '"theme":"system"')
  return pickBackupFile(page, Buffer.from(text))
}

export const RECOVERY_STATES: Record<string, ScreenState> = {
  'startup-failure': defineState('ready', 'Automatic copy', waitForLatestCopy, reloadWithFailingStorage),
  recovery: defineState('week-4', 'Automatic copy', reloadWithDamage),
  'recovery-start-dialog': defineState('ready', 'Start again?', reloadWithDamage, clickButton('Start again')),
  'restore-preview': defineState('week-4', 'What changes', openSettings, pickOtherBackup),
  'restore-error': defineState('fresh', 'isn’t an Upfold backup', page =>
    pickBackupFile(page, Buffer.from('date,reps'))
  ),
  'restore-phone-setup': defineState('fresh', 'Set up this phone', pickOtherBackup, clickButton('Restore')),
}
