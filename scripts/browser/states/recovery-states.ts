import { readFileSync } from 'node:fs'

import {
  damageDatabase,
  defineState,
  openSettings,
  pickBackupFile,
  pressButton,
  waitForLatestCopy,
  type ScreenState,
  type Step,
} from './state-steps'

const reloadWithFailingStorage: Step = async page => {
  await page.addInitScript(
    `Object.defineProperty(window, 'upfoldDev', { set: dev => dev.services.sqlDriver.fault.setValue('failing') })`
  )
  await page.reload()
}

const reloadWithDamage: Step[] = [waitForLatestCopy, damageDatabase('sessions'), page => page.reload()]

// The fixture's own theme would override the color scheme under test.
const pickOtherBackup = pickBackupFile(
  Buffer.from(readFileSync('test/fixtures/backup-v1.json', 'utf8').replace('"theme":"dark"', '"theme":"system"'))
)

export const RECOVERY_STATES: Record<string, ScreenState> = {
  'startup-failure': defineState('ready', 'Automatic copy', waitForLatestCopy, reloadWithFailingStorage),
  recovery: defineState('week-4', 'Automatic copy', ...reloadWithDamage),
  'recovery-start-dialog': defineState('ready', 'Start again?', ...reloadWithDamage, pressButton('Start again')),
  'restore-preview': defineState('week-4', 'What changes', openSettings, pickOtherBackup),
  'restore-error': defineState('fresh', 'isn’t an Upfold backup', pickBackupFile(Buffer.from('date,reps'))),
  'restore-phone-setup': defineState('fresh', 'Set up this phone', pickOtherBackup, pressButton('Restore')),
}
