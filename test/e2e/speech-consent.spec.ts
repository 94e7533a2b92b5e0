import { getButton, openScenario, pressButton, switchCountMode } from '@/scripts/browser/app-driver'
import { enableSimulatedInput } from '@/scripts/browser/device-driver'

import { expect, test } from './support/fixtures'
import { expectText } from './support/page-helpers'

const openWithoutModel = async (page, modelState) => {
  await openScenario(page, 'resume')
  await enableSimulatedInput(page)
  await pressButton(page, 'Resume')
  await page.evaluate(value => window.upfoldDev.simulatedRecognizer.modelState.setValue(value), modelState)
  await switchCountMode(page, 'Voice')
}

const readConsent = page => page.evaluate(() => window.upfoldDev.services.flagStorage.getFlag('networkSpeechAllowed'))

test('the network recognizer needs one consent, which Settings withdraws', async ({ page }) => {
  await openWithoutModel(page, 'unsupported')
  await pressButton(page, 'Count by tap')
  await expect(getButton(page, 'Counting mode, Tap')).toBeVisible()
  expect(await readConsent(page)).toBe(false)

  await switchCountMode(page, 'Voice')
  await getButton(page, 'Allow online counting').dblclick()
  await expectText(page, /^Listening/)

  await page.goto('/settings')
  const consentSwitch = page.getByRole('switch', { name: 'Online voice counting' })
  await expect(consentSwitch).toBeChecked()
  await consentSwitch.click()
  await expect(consentSwitch).not.toBeChecked()
  expect(await readConsent(page)).toBe(false)
})

test('a downloaded model starts voice counting without the consent', async ({ page }) => {
  await openWithoutModel(page, 'downloadSucceeds')
  await pressButton(page, 'Download speech pack')
  await expectText(page, /^Listening/)
  expect(await readConsent(page)).toBe(false)
})
