import { downloadExport, pickBackupFile } from '../app-driver'
import { defineState, openSettings, type ScreenState, type Step } from './state-steps'

const reloadWithFailingStorage: Step = async page => {
  await page.addInitScript(
    `Object.defineProperty(window, 'upfoldDev', { set: dev => dev.services.sqlDriver.fault.setValue('failing') })`
  )
  await page.reload()
}

export const RECOVERY_STATES: Record<string, ScreenState> = {
  'startup-failure': defineState('ready', 'can’t be opened', reloadWithFailingStorage),
  'restore-dialog': defineState('week-4', 'It replaces', openSettings, async page =>
    pickBackupFile(page, await downloadExport(page, 'Export backup'))
  ),
  'restore-error': defineState('fresh', 'isn’t an Upfold backup', page =>
    pickBackupFile(page, Buffer.from('date,reps'))
  ),
}
