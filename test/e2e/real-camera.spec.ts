import { openScenario, pressButton, switchCountMode } from '@/scripts/browser/app-driver'
import { getLaunchOptions } from '@/scripts/browser/chromium'

import { expect, test } from './support/fixtures'
import { expectRepCount, expectText } from './support/page-helpers'

test.use({ launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream']), permissions: ['camera'] })

test('the pose models load only in camera mode, from the app’s own origin, and the webcam is released', async ({
  page,
  context,
  baseURL,
}) => {
  const urls = []
  const getModelUrls = () => urls.filter(url => url.includes('mediapipe'))
  context.on('requestfinished', request => urls.push(request.url()))
  context.on('requestfailed', request => urls.push(request.url()))
  await openScenario(page, 'last-set')
  expect(getModelUrls()).toEqual([])
  await switchCountMode(page, 'Camera')
  await expect.poll(getModelUrls).toHaveLength(2)
  await expectText(page, 'The camera can’t see you')
  const stream = await page.locator('video').evaluateHandle(video => video.srcObject)
  expect(await stream.evaluate(({ active }) => active)).toBe(true)
  await pressButton(page, 'Count by tap')
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false)
  await expectRepCount(page, 14)
  expect([...new Set(urls.map(url => new URL(url).origin))]).toEqual([baseURL])
})
