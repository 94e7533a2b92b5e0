import { getButton, openScenario, pressButton } from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { expectHeading, expectImage } from './support/page-helpers'

test('intro cards follow a swipe in both directions, and only the first offers a restore and an import', async ({
  page,
}) => {
  const swipeCard = async distance => {
    await page.mouse.move(195 - distance / 2, 300)
    await page.mouse.down()
    await page.mouse.move(195 + distance / 2, 300, { steps: 6 })
    await page.mouse.up()
  }
  const expectCard = async (cardNumber, name) => {
    await expectImage(page, `Card ${cardNumber} of 3`)
    await expect(page.getByRole('heading')).toHaveText([name])
    await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 })
    await expect(dataLinks).toHaveCount(cardNumber === 1 ? 2 : 0)
  }
  const dataLinks = getButton(page, /Restore a backup|Import history/)
  await openScenario(page, 'fresh')
  await expect(getButton(page, 'Next')).toBeEnabled()
  await swipeCard(240)
  await expectCard(1, '200 sit-ups in a row')
  await swipeCard(-240)
  await expectCard(2, 'Upfold does the counting')
  await swipeCard(240)
  await expectCard(1, '200 sit-ups in a row')
  await pressButton(page, 'Next')
  await swipeCard(-240)
  await expectCard(3, 'Three workouts free')
  await swipeCard(-240)
  await expectHeading(page, 'Your first test')
  await expect(dataLinks).toHaveCount(0)
  await pressButton(page, 'Back')
  await expectCard(3, 'Three workouts free')
})

/** Runs in the page. Counts a rep, and reports the style changes up to its frame and after it. */
const observeRep = async counter => {
  const log = { countInFirstFrame: '', changesInFirstFrame: 0, changeCount: 0, hasPulsed: false }
  const digits = counter.querySelector('[data-testid="rep-count"]')
  new MutationObserver(records => {
    log.changeCount += records.length
    log.hasPulsed ||= records.some(({ target }) => target.contains(digits))
  }).observe(counter, { subtree: true, attributeFilter: ['style'] })
  window.upfoldDev.services.clock.advanceTime(1000)
  counter.click()
  await new Promise(requestAnimationFrame)
  return Object.assign(log, { countInFirstFrame: digits.textContent, changesInFirstFrame: log.changeCount })
}

for (const [reducedMotion, hasPulsed] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with prefers-reduced-motion: ${reducedMotion}, a rep is painted before anything moves`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion })
    await openScenario(page, 'ready')
    await pressButton(page, 'Start')
    await expect(page.getByTestId('rep-counter')).toBeEnabled()
    const log = await page.getByTestId('rep-counter').evaluateHandle(observeRep)
    await expect.poll(() => log.evaluate(({ changeCount }) => changeCount)).toBeGreaterThan(0)
    expect(await log.jsonValue()).toMatchObject({ countInFirstFrame: '1', changesInFirstFrame: 0, hasPulsed })
  })
}
