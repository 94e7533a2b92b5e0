import { millisecondsInDay } from 'date-fns/constants'

import {
  downloadExport,
  getButton,
  openScenario,
  openTab,
  pickBackupFile,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@/scripts/browser/app-driver'
import { advanceClock, setBillingMode } from '@/scripts/browser/device-driver'

import { waitForPressGuard } from './support/controls'
import { expect, test } from './support/fixtures'
import {
  expectHeading,
  expectText,
  getText,
  pressUntilHeading,
  returnToForeground,
  waitForPaywallTotals,
} from './support/page-helpers'

const openPaywall = async (page, billingMode) => {
  await openScenario(page, 'trial-used')
  await setBillingMode(page, billingMode)
  await pressButton(page, 'Start')
  await expectHeading(page, 'Upfold Pro')
}

test('slow billing shows a spinner, disables the choice even after going back, and purchases once', async ({
  page,
}) => {
  await openPaywall(page, 'slow')
  await expect(page.getByRole('progressbar', { name: 'Loading prices' })).toBeVisible()
  await selectOption(page, /^Lifetime/)
  await setBillingMode(page, 'success')
  const purchaseSheet = await page.evaluateHandle(() => {
    const { billing } = window.upfoldDev.services
    const { purchase } = billing
    const sheet = Promise.withResolvers()
    billing.purchase = product => sheet.promise.then(() => purchase(product))
    return sheet
  })
  const expectPurchaseInProgress = async () => {
    await expect(page.getByRole('radio', { name: /^Lifetime/ })).toBeChecked()
    await waitForPressGuard(page)
    await expect(page.getByRole('radio', { name: /^Monthly/ })).toBeDisabled()
    await expect(getButton(page, 'Buy Lifetime')).toHaveAttribute('aria-busy', 'true')
  }
  await getButton(page, 'Buy Lifetime').dblclick()
  await expectPurchaseInProgress()
  await pressButton(page, 'Back')
  await pressButton(page, 'Start')
  await expectPurchaseInProgress()
  await purchaseSheet.evaluate(sheet => sheet.resolve())
  await expectHeading(page, 'Set 1 of 5')
  expect(await page.evaluate(() => window.upfoldDev.services.billing.getPurchaseCallCount())).toBe(1)
})

test('unreachable billing disables buying until Retry succeeds', async ({ page }) => {
  await openPaywall(page, 'unreachable')
  await expectText(page, 'Prices unavailable')
  await waitForPaywallTotals(page)
  await waitForPressGuard(page)
  await expect(getButton(page, 'Buy')).toBeDisabled()
  await setBillingMode(page, 'success')
  await pressButton(page, 'Retry')
  await expect(page.getByRole('radio')).toHaveCount(3)
})

test('canceled, refused and pending purchases grant nothing until one is approved', async ({ page }) => {
  await openPaywall(page, 'cancel')
  await pressButton(page, 'Buy Yearly')
  await expectText(page, 'The purchase was cancelled')
  await expect(getText(page, 'The purchase was cancelled')).toBeInViewport({ ratio: 1 })
  await expect(getButton(page, 'Buy Yearly')).toBeInViewport({ ratio: 1 })
  await setBillingMode(page, 'refused')
  await pressButton(page, 'Buy Yearly')
  await expectText(page, 'The store declined the purchase')
  await setBillingMode(page, 'pending')
  await pressButton(page, 'Buy Yearly')
  await expectText(page, 'Waiting for approval')
  await page.evaluate(() => window.upfoldDev.services.billing.declinePendingPurchase())
  await pressButton(page, 'Buy Yearly')
  await expectText(page, 'Waiting for approval')
  await pressButton(page, 'Back')
  await pressButton(page, 'Start')
  await expectText(page, 'Waiting for approval')
  await expect(getButton(page, /^Buy/)).toHaveCount(0)
  await page.evaluate(() => window.upfoldDev.services.billing.approvePendingPurchase())
  await expectHeading(page, 'Set 1 of 5')
})

test('Restore distinguishes no purchase from no connection, and grants Pro at once', async ({ page }) => {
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

test('a restore that found nothing is no longer reported after a purchase', async ({ page }) => {
  await openScenario(page, 'trial-used')
  await openTab(page, 'Settings')
  await pressButton(page, 'Restore purchases')
  await expectText(page, 'No active purchase was found')
  await pressButton(page, 'Get Pro')
  await pressButton(page, 'Buy Yearly')
  await expectText(page, 'Pro is active: Yearly')
  await expect(getText(page, 'No active purchase was found')).toHaveCount(0)
})

test('a restore that hangs ends with a message', async ({ page }) => {
  await page.clock.install()
  await openPaywall(page, 'success')
  await expect(getButton(page, 'Buy Yearly')).toBeEnabled()
  await setBillingMode(page, 'hanging')
  await pressButton(page, 'Restore purchases')
  await expect(getButton(page, 'Restore purchases')).toHaveAttribute('aria-busy', 'true')
  await page.clock.fastForward(30_000)
  await expectText(page, 'The store can’t be reached')
  await expect(getButton(page, 'Restore purchases')).toBeEnabled()
})

test('a subscriber who deletes all data offline and restores a backup gets Pro back with Retry', async ({ page }) => {
  await openScenario(page, 'week-3')
  await setBillingMode(page, 'unreachable')
  await openTab(page, 'Settings')
  const backupPath = await downloadExport(page, 'Export backup')
  await pressButton(page, 'Delete all data')
  await pressDialogButton(page, 'Delete all data')
  await expectHeading(page, '200 sit-ups in a row')
  await pickBackupFile(page, backupPath)
  await pressButton(page, 'Restore')
  await pressButton(page, 'Done')
  await openTab(page, 'Today')
  await pressButton(page, 'Start')
  await expectText(page, 'Prices unavailable')
  await waitForPaywallTotals(page)
  // Reconnecting before the press would let a pending refetch restore Pro by itself.
  await page.evaluate(() => addEventListener('pointerdown', () => window.upfoldDev.services.billing.setMode('success')))
  await pressButton(page, 'Retry')
  await expectHeading(page, 'Set 1 of 5')
  expect(await page.evaluate(() => window.upfoldDev.services.billing.getPurchaseCallCount())).toBe(0)
})

test('a subscriber who buys Lifetime is told first, and reminded until the subscription is canceled', async ({
  page,
}) => {
  await openScenario(page, 'week-3')
  await openTab(page, 'Settings')
  await pressButton(page, 'Switch to Lifetime')
  await expectText(page, 'Lifetime doesn’t cancel your subscription')
  await pressButton(page, 'Buy Lifetime')
  await expectText(page, 'Lifetime is yours')
  await pressButton(page, 'Manage subscription')
  await pressButton(page, 'Done')
  await expectText(page, 'Pro is active: Lifetime')
  await expectText(page, 'Your subscription still renews')
  await page.evaluate(() => window.upfoldDev.services.billing.expireSubscription())
  await returnToForeground(page)
  await expect(getText(page, 'Your subscription still renews')).toHaveCount(0)
})

test('after 8 days offline a buyer is asked to connect, not to buy', async ({ page }) => {
  await openScenario(page, 'week-3')
  await setBillingMode(page, 'unreachable')
  await page.reload()
  await expectHeading(page, 'Today')
  await advanceClock(page, 8 * millisecondsInDay)
  await pressButton(page, 'Start')
  await expectHeading(page, 'Connect once to confirm your purchase')
  await expect(page.getByRole('radio')).toHaveCount(0)
  await setBillingMode(page, 'success')
  await pressUntilHeading(page, 'Check now', 'Set 1 of 5')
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
