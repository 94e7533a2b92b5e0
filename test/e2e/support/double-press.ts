import { expect } from '@playwright/test'

import { showScreenState } from '@/scripts/browser/screen-states'

import { answerFileChoosers, listControls, waitForPressGuard } from './controls'
import { installPressProbe, pressTwice, readScreen } from './press-probe'

export const openState = async (page, state) => {
  await installPressProbe(page)
  await showScreenState(page, state)
  answerFileChoosers(page)
  const controls = await listControls(page)
  const tabName = controls.find(control => control.isSelectedTab)?.label
  return { page, state, controls, tabName, initialScreen: await readScreen(page) }
}

/** A control is identified by its label and its index among those with that label, since a toast's Dismiss may be gone. */
const findControl = (controls, { label, occurrenceIndex }) =>
  controls.filter(control => control.label === label)[occurrenceIndex]

const expectSinglePressResult = async (browser, { page, controls, state }, key) => {
  const control = findControl(controls, key)
  if (!control) return
  const { isDeliberate, previousScreen } = await pressTwice(page, control.pressControl)
  if (isDeliberate) return
  await waitForPressGuard(page)
  if ((await readScreen(page)) === previousScreen) return
  // The first press may still have been taking effect, so the result is compared with a run that presses once.
  const referencePage = await browser.newPage()
  await findControl((await openState(referencePage, state)).controls, key).pressControl()
  await expect(async () => expect(await readScreen(page)).toBe(await readScreen(referencePage)), key.label).toPass({
    timeout: 20_000,
  })
  await referencePage.close()
}

/** Of three or more controls with one style and a number in their label, such as rows or calendar cells, the first. */
export const listControlKeys = controls =>
  controls.flatMap((control, index) => {
    const { label, className } = control
    const series = controls.filter(candidate => candidate.className === className && /\d/.test(candidate.label))
    if (series.length >= 3 && series.indexOf(control) > 0) return []
    return { label, occurrenceIndex: controls.slice(0, index).filter(candidate => candidate.label === label).length }
  })

/** Resolves to the controls of the initial screen if at most one press leads back to it, and to null otherwise. */
const returnToState = async (page, { initialScreen, tabName }) => {
  const isInitialScreen = async () => (await readScreen(page)) === initialScreen
  if (!(await isInitialScreen())) {
    const controls = await listControls(page)
    const [exitControl] = ['Cancel', 'Close', 'Back', tabName].flatMap(name =>
      controls.filter(({ label }) => label === name)
    )
    if (!exitControl || exitControl.isSelectedTab) return null
    await exitControl.pressControl()
  }
  const controls = await listControls(page)
  return (await isInitialScreen()) ? controls : null
}

/** Presses each control of `keys` twice. The state is loaded again whenever the page cannot return to it. */
export const expectDoublePressesToActOnce = async (browser, openedState, keys) => {
  const { state } = openedState
  let { page } = openedState
  for (const key of keys) {
    let controls = await returnToState(page, openedState)
    if (!controls) {
      await page.close()
      page = await browser.newPage()
      controls = (await openState(page, state)).controls
    }
    await expectSinglePressResult(browser, { page, controls, state }, key)
  }
  if (page !== openedState.page) await page.close()
}
