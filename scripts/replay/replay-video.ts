import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { launchWithFakeCamera } from '../browser/fake-camera'
import { startStaticServer } from '../browser/static-server'

const USAGE = 'Usage: npm run replay:video -- [--web-root BUILT_DEV_ENTRY] VIDEO...'
const PLAYBACK_TIMEOUT_MS = 20 * 60_000

/**
 * Chromium plays MJPEG at 30 frames a second, in a loop. The black frames cover the loading of the models, and the
 * blue frames mark the end of the first pass.
 */
const VIDEO_FILTERS = [
  'fps=30',
  'scale=640:640:force_original_aspect_ratio=decrease:force_divisible_by=2',
  // In the other order, ffmpeg 5 gives the blue frames past timestamps and drops them.
  'tpad=stop_duration=10:color=blue',
  'tpad=start_duration=10:color=black',
]

const convertVideo = (inputPath: string, outputPath: string): void => {
  const outputOptions = ['-vf', VIDEO_FILTERS.join(), '-pix_fmt', 'yuvj420p', '-q:v', '2']
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', inputPath, ...outputOptions, outputPath])
}

/** Runs in the page. Returns null while the first pass plays. */
const getPlaybackResult = (): 'ended' | 'cameraClosed' | null => {
  const video = document.querySelector('video')
  const context = new OffscreenCanvas(4, 4).getContext('2d')
  if (!video || !context) return 'cameraClosed'
  context.drawImage(video, 0, 0, 4, 4)
  const isBlue = context
    .getImageData(0, 0, 4, 4)
    .data.every((value, index) => (index % 4 < 2 ? value < 50 : value > 200))
  return isBlue ? 'ended' : null
}

const countReps = async (origin: string, mjpegPath: string): Promise<number> => {
  const browser = await launchWithFakeCamera(mjpegPath)
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } })
    await page.goto(`${origin}/?scenario=camera-test`)
    await page.locator('video').waitFor()
    const result = await page.waitForFunction(getPlaybackResult, null, { polling: 1000, timeout: PLAYBACK_TIMEOUT_MS })
    if ((await result.jsonValue()) === 'cameraClosed') {
      throw new Error(`the camera closed before the video ended; page text: ${await page.locator('body').innerText()}`)
    }
    return Number(await page.getByTestId('rep-counter').getByTestId('rep-count').innerText())
  } finally {
    await browser.close()
  }
}

const replayVideos = async (videoPaths: string[], prebuiltWebRoot: string | undefined): Promise<void> => {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'upfold-replay-video-'))
  const webRoot = prebuiltWebRoot ?? join(temporaryDirectory, 'dist')
  const mjpegPath = join(temporaryDirectory, 'camera.mjpeg')
  const printCounts = async (origin: string): Promise<void> => {
    for (const videoPath of videoPaths) {
      convertVideo(videoPath, mjpegPath)
      console.log(JSON.stringify({ video: videoPath, repCount: await countReps(origin, mjpegPath) }))
    }
  }
  try {
    if (!prebuiltWebRoot) {
      execFileSync('npm', ['run', 'build:web', '--', '--output-dir', webRoot], {
        stdio: ['ignore', process.stderr, 'inherit'],
      })
    }
    const server = await startStaticServer(webRoot)
    await printCounts(server.origin).finally(server.close)
  } finally {
    rmSync(temporaryDirectory, { recursive: true })
  }
}

const { values, positionals } = parseArgs({ options: { 'web-root': { type: 'string' } }, allowPositionals: true })
if (positionals.length === 0) {
  console.error(USAGE)
  process.exit(2)
}
void replayVideos(positionals, values['web-root'])
