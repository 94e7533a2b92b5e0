import type { Page } from '@playwright/test'

import { enterReps, openTab, passIntroCards, pressButton, selectOption, switchCountMode, tapReps } from '../app-driver'

export type Step = (page: Page) => Promise<unknown>

/** `readyText` is visible once the state is fully shown. */
export type ScreenState = { scenario: string; steps: Step[]; readyText: string }

export const defineState = (scenario: string, readyText: string, ...steps: Step[]): ScreenState => ({
  scenario,
  readyText,
  steps,
})

const bindStep =
  <Argument>(action: (page: Page, argument: Argument) => Promise<unknown>) =>
  (argument: Argument): Step =>
  page =>
    action(page, argument)

export const clickButton = bindStep<string | RegExp>(pressButton)
export const chooseOption = bindStep<string>(selectOption)
export const showTab = bindStep(openTab)
export const tapCounter = bindStep(tapReps)
export const passCards = bindStep<number>(passIntroCards)
export const switchMode = bindStep(switchCountMode)
export const typeReps = bindStep(enterReps)
export const evaluateInPage = bindStep<() => void>((page, pageFunction) => page.evaluate(pageFunction))
export const waitForText = bindStep<string>((page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor()
)

export const openSettings = showTab('Settings')
