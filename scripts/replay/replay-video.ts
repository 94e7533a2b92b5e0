import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { FRAME_INTERVAL_MS } from '@/mobile/services/pose-camera/frame-format'

import { launchChromium } from '../browser/chromium'
import { MODEL_URIS, withModelPage } from '../browser/model-page'
import { withFrameStream } from './frame-server'
import { printReplays, replayPoseFrames } from './replay-inputs'
import type { estimateVideoPoses } from './replay-video-page'

/** The bundle's global in the page. */
declare const pageModule: { estimateVideoPoses: typeof estimateVideoPoses }

const MAX_FRAMES_PER_SECOND = 60

const replayVideos = async (origin: string, videoPaths: string[], framesPerSecond: number): Promise<void> => {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    await page.goto(origin)
    await printReplays(videoPaths, async videoPath => {
      const frames = await withFrameStream(videoPath, framesPerSecond, stream =>
        page.evaluate(args => pageModule.estimateVideoPoses(...args), [MODEL_URIS, stream] as const)
      )
      return { video: videoPath, ...replayPoseFrames(0, frames) }
    })
  } finally {
    await browser.close()
  }
}

const { values, positionals } = parseArgs({ options: { fps: { type: 'string' } }, allowPositionals: true })
const framesPerSecond = Number(values.fps ?? 1000 / FRAME_INTERVAL_MS)
if (positionals.length === 0 || !(framesPerSecond > 0 && framesPerSecond <= MAX_FRAMES_PER_SECOND)) {
  console.error(
    `Usage: npm run replay:video -- [--fps RATE] VIDEO...\nRATE is above 0 and at most ${MAX_FRAMES_PER_SECOND}.`
  )
  process.exit(2)
}
void withModelPage(join(__dirname, 'replay-video-page.ts'), ({ origin }) =>
  replayVideos(origin, positionals, framesPerSecond)
)
