import { getButton, openScenario, openTab, pressButton, pressDialogButton } from '@/scripts/browser/app-driver'
import { advanceClock } from '@/scripts/browser/device-driver'
import { SCREEN_STATES } from '@/scripts/browser/screen-states'

import { waitForPressGuard } from './support/controls'
import { expectDoublePressesToActOnce, listControlKeys, openState } from './support/double-press'
import { expect, test } from './support/fixtures'
import { expectHeading, expectRepCount } from './support/page-helpers'
import { installPressProbe, pressTwice } from './support/press-probe'

// The long form of the double press in screen-states.spec.ts.
if (process.env.DOUBLE_PRESS === 'all') {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${stateName}: a double press on any control acts once`, async ({ browser, page }) => {
      const openedState = await openState(page, state)
      const keys = listControlKeys(openedState.controls)
      test.setTimeout(120_000 * (keys.length + 1))
      await expectDoublePressesToActOnce(browser, openedState, keys)
    })
  }
}

test.describe('at 412 × 915', () => {
  test.use({ viewport: { width: 412, height: 915 } })
  test.beforeEach(({ page }) => installPressProbe(page))

  const pressButtonTwice = async (page, name, scope = page) => {
    await pressTwice(page, () => pressButton(scope, name))
    await waitForPressGuard(page)
  }

  test('the dialogs of Reset plan and Delete all data stay open after a double press, even on their own button', async ({
    page,
  }) => {
    await openScenario(page, 'week-3')
    await openTab(page, 'Settings')
    for (const name of ['Reset plan', 'Delete all data']) {
      await getButton(page, 'Terms of use').scrollIntoViewIfNeeded()
      // The dialog's button may not lie under the row at this scroll offset, so it is also pressed as it mounts.
      await page.evaluate(label => {
        new MutationObserver((_, observer) => {
          const button = document.querySelector(`[aria-modal="true"] button[aria-label="${label}"]`)
          if (button) observer.disconnect()
          button?.firstElementChild.click()
        }).observe(document, { childList: true, subtree: true })
      }, name)
      await pressButtonTwice(page, name)
      await pressDialogButton(page, 'Cancel')
    }
    await openTab(page, 'Today')
    await expectHeading(page, 'Week 3 · Day 2')
  })

  test('a double press on Resume, Cancel or Close counts no rep', async ({ page }) => {
    await openScenario(page, 'resume')
    await pressButtonTwice(page, 'Resume')
    await expectRepCount(page, 7)
    for (const [opener, closer] of [
      ['Quit', 'Cancel'],
      [/^Counting mode/, 'Close'],
    ]) {
      await pressButton(page, opener)
      await pressButtonTwice(page, closer, page.getByRole('dialog'))
      await expectRepCount(page, 7)
    }
  })

  test('a press where +15 s was, 0.6 s after the fourth rest ends, asks before failing the day', async ({ page }) => {
    await openScenario(page, 'resume')
    for (const name of ['Resume', 'Finish set', 'Skip', 'Finish set']) await pressButton(page, name)
    const { x, y, width, height } = await getButton(page, '+15 s').boundingBox()
    await advanceClock(page, 60_000)
    await expectHeading(page, 'Set 5 of 5')
    await expect(getButton(page, 'Finish set')).toBeEnabled()
    await pressTwice(page, () => page.mouse.click(x + width / 2, y + height / 2))
    await expectHeading(page, 'Finish with 0 reps?')
    await pressDialogButton(page, 'Cancel')
    await expectHeading(page, 'Set 5 of 5')
  })

  test('a double press on Keep my plan starts no workout', async ({ page }) => {
    await openScenario(page, 'test-120')
    await expect(getButton(page, 'Start')).toBeEnabled()
    const movedStates = await getButton(page, /^Counting mode/).evaluateHandle(button => {
      const states = []
      const recordState = () => states.push({ isDisabled: button.disabled, opacity: getComputedStyle(button).opacity })
      new MutationObserver(recordState).observe(button, { attributeFilter: ['disabled'] })
      return states
    })
    await pressButtonTwice(page, 'Keep my plan')
    await expect
      .poll(() => movedStates.jsonValue(), 'the row of Start has moved, so it is briefly disabled without being dimmed')
      .toEqual([
        { isDisabled: true, opacity: '1' },
        { isDisabled: false, opacity: '1' },
      ])
    await expectHeading(page, 'Today')
  })

  test('a double press on the summary’s Done opens no other tab', async ({ page }) => {
    await openScenario(page, 'last-set')
    await pressButton(page, 'Finish set')
    await pressButtonTwice(page, 'Done')
    await expectHeading(page, 'Today')
  })
})
