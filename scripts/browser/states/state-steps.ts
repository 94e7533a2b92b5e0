import type { Page } from '@playwright/test'

import * as app from '../app-driver'
import * as device from '../device-driver'

export type Step = (page: Page) => Promise<unknown>

/** `readyText` is visible once the state is fully shown. */
export type ScreenState = { scenario: string; steps: Step[]; readyText: string }

export const defineState = (scenario: string, readyText: string, ...steps: Step[]): ScreenState => ({
  scenario,
  readyText,
  steps,
})

/** Turns a driver function into a factory of steps: `pressButton('Done')` is `page => app.pressButton(page, 'Done')`. */
const bindStep =
  <Argument>(action: (page: Page, argument: Argument) => Promise<unknown>) =>
  (argument: Argument): Step =>
  page =>
    action(page, argument)

export const enterReps = bindStep(app.enterReps)
export const openTab = bindStep(app.openTab)
export const passIntroCards = bindStep(app.passIntroCards)
export const pickBackupFile = bindStep(app.pickBackupFile)
export const pickImportFile = bindStep(app.pickImportFile)
export const pressButton = bindStep(app.pressButton)
export const pressDialogButton = bindStep(app.pressDialogButton)
export const selectOption = bindStep(app.selectOption)
export const switchCountMode = bindStep(app.switchCountMode)
export const tapReps = bindStep(app.tapReps)
export const tapSets = bindStep(app.tapSets)
export const toggleSwitch = bindStep(app.toggleSwitch)

export const advanceClock = bindStep(device.advanceClock)
export const damageDatabase = bindStep(device.damageDatabase)
export const emitTranscript = bindStep(device.emitTranscript)
export const setBillingMode = bindStep(device.setBillingMode)
export const setRecognizerModelState = bindStep(device.setRecognizerModelState)
export const setStorageFault = bindStep(device.setStorageFault)
export const enableSimulatedInput: Step = device.enableSimulatedInput
export const waitForLatestCopy: Step = device.waitForLatestCopy

export const waitForText = bindStep<string>((page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor()
)

export const openSettings = openTab('Settings')
