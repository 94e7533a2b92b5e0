import { writeFileSync } from 'node:fs'

import { openScenario } from '@/scripts/browser/app-driver'
import { launchWithFakeCamera } from '@/scripts/browser/chromium'
import { drawTrainee, renderJpegFrames } from '@/scripts/browser/drawn-trainee'

import { expect, test } from './support/fixtures'

test('a webcam that delivers its frames upside down counts sit-ups on the Workout screen', async ({ baseURL }) => {
  const videoPath = test.info().outputPath('sit-up.mjpeg')
  const browser = await launchWithFakeCamera(videoPath)
  try {
    const page = await browser.newPage({ baseURL })
    const torsoAngles = Array.from({ length: 15 }, (_, index) => 40 - 40 * Math.cos((index * Math.PI) / 14))
    const rise = await renderJpegFrames(
      page,
      torsoAngles.map(degrees => drawTrainee(degrees, 180))
    )
    // Chromium loops the file at 30 frames a second, so a rep lasts 4 s, and a loaded machine only takes more loops.
    writeFileSync(videoPath, Buffer.concat([...rise, ...rise.toReversed()].flatMap(frame => Array(4).fill(frame))))

    await openScenario(page, 'camera-test')
    const readRepCount = async () => Number(await page.getByTestId('rep-count').innerText())
    await expect.poll(readRepCount, { timeout: 120_000 }).toBeGreaterThanOrEqual(2)
  } finally {
    await browser.close()
  }
})
