import { advanceClock, getButton, openScenario, openTab, pressButton } from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { expectHeading, expectText, returnToForeground, setBillingMode } from './support/page-helpers'

const DAY_MS = 86_400_000

const openPaywall = async (page, billingMode) => {
  await openScenario(page, 'trial-used')
  await setBillingMode(page, billingMode)
  await pressButton(page, 'Start')
  await expectHeading(page, 'Upfold Pro')
}

test('a slow store shows a spinner, and a double press on Buy purchases once', async ({ page }) => {
  await openPaywall(page, 'slow')
  await expect(page.getByRole('progressbar', { name: 'Loading prices' })).toBeVisible()
  await getButton(page, 'Buy Yearly').dblclick()
  await expectHeading(page, 'Set 1 of 5')
  expect(await page.evaluate(() => window.upfoldDev.services.billing.getPurchaseCallCount())).toBe(1)
})

test('an unreachable store disables buying until Retry succeeds', async ({ page }) => {
  await openPaywall(page, 'unreachable')
  await expectText(page, 'Prices unavailable')
  await expect(getButton(page, 'Buy')).toBeDisabled()
  await setBillingMode(page, 'success')
  await pressButton(page, 'Retry')
  await expect(page.getByRole('radio')).toHaveCount(3)
})

test('cancelled, refused and pending purchases grant nothing until one is approved', async ({ page }) => {
  await openPaywall(page, 'cancel')
  await pressButton(page, 'Buy Yearly')
  await setBillingMode(page, 'refused')
  await pressButton(page, 'Buy Yearly')
  await expectText(page, 'The store declined the purchase')
  await setBillingMode(page, 'pending')
  await pressButton(page, 'Buy Yearly')
  await expectText(page, 'Waiting for approval')
  await page.evaluate(() => window.upfoldDev.services.billing.approvePendingPurchase())
  await returnToForeground(page)
  await expectHeading(page, 'Set 1 of 5')
})

test('Restore tells no purchase from no connection, and unlocks at once', async ({ page }) => {
  await openScenario(page, 'trial-used')
  await openTab(page, 'Settings')
  await pressButton(page, 'Restore purchases')
  await expectText(page, 'No active purchase was found')
  await setBillingMode(page, 'unreachable')
  await pressButton(page, 'Restore purchases')
  await expectText(page, 'The store can’t be reached')
  await setBillingMode(page, 'success')
  await page.evaluate(() => window.upfoldDev.services.billing.grantProduct('monthly'))
  await pressButton(page, 'Restore purchases')
  await expectText(page, 'Pro is active: Monthly')
})

test('after 8 days offline a buyer is asked to connect, not to buy', async ({ page }) => {
  await openScenario(page, 'week-3')
  await setBillingMode(page, 'unreachable')
  await page.reload()
  await expectHeading(page, 'Today')
  await advanceClock(page, 8 * DAY_MS)
  await pressButton(page, 'Start')
  await expectHeading(page, 'Connect once to confirm your purchase')
  await expect(page.getByRole('radio')).toHaveCount(0)
  await expect(async () => {
    await setBillingMode(page, 'success')
    if (await getButton(page, 'Check now').isVisible()) await getButton(page, 'Check now').click({ timeout: 2000 })
    await expectHeading(page, 'Set 1 of 5')
  }).toPass()
})

test('an expired subscription returns the paywall and keeps tests free', async ({ page }) => {
  await openScenario(page, 'week-3')
  await page.evaluate(() => window.upfoldDev.services.billing.expireSubscription())
  await page.reload()
  await expectText(page, 'Your Pro subscription has ended')
  await pressButton(page, 'Start')
  await expectText(page, 'Your subscription has ended')
  await pressButton(page, 'Back')
  await openTab(page, 'Settings')
  await pressButton(page, 'Retake test')
  await pressButton(page, 'Start test')
  await expectHeading(page, 'Max test')
})
