import type { Browser } from '@playwright/test'

import { launchChromium } from './chromium'

/** Launches a Chromium whose webcam loops `videoPath` (`.y4m` or `.mjpeg`) and needs no permission prompt. */
export const launchWithFakeCamera = (videoPath: string): Promise<Browser> =>
  launchChromium([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ])
