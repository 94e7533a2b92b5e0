import { pressButton, selectDefaultCountMode } from '@/scripts/browser/app-driver'

import { expect, test } from './support/fixtures'
import { findLayoutFaults } from './support/layout-checks'
import { expectHeading, expectRepCount, expectText } from './support/page-helpers'

test.use({ viewport: { width: 1280, height: 720 } })

test('on a desktop the app has a phone’s width, and the panel loads a scenario, moves the clock and counts', async ({
  page,
}) => {
  const panel = page.getByRole('complementary', { name: 'Dev panel' })
  await page.goto('/')
  await expectHeading(page, '200 sit-ups in a row')
  await panel.getByLabel('Replace all data by').selectOption('done')
  await expectText(page, 'Done — next session tomorrow')
  await pressButton(panel, '+1 day')
  await selectDefaultCountMode(page, 'Chest')
  await pressButton(page, 'Start')
  await expectText(page, 'Counting on your chest')
  await pressButton(panel, 'Simulate one rep')
  await expectRepCount(page, 1)
  await expect(panel).toContainText('set 1/5, reps 1')
  expect((await page.getByTestId('rep-counter').boundingBox()).width).toBe(390)
  expect(await page.evaluate(findLayoutFaults)).toEqual([])
})
