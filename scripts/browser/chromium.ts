import { chromium, type Browser, type BrowserContext, type LaunchOptions } from '@playwright/test'
import which from 'which'

export const PHONE_VIEWPORT = { width: 390, height: 844 }

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Each new context would otherwise load the address bar's pop-up pages, which doubles its CPU time. */
const OMNIBOX_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup']

/** Chromium reads only the last `--disable-features`, so these entries of Playwright's own switch are repeated. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
]

const findChromiumPath = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error(`PATH holds none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is unset`)
  return executablePath
}

export const getLaunchOptions = (args: string[] = []): LaunchOptions => ({
  executablePath: findChromiumPath(),
  args: [`--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...OMNIBOX_FEATURES].join()}`, ...args],
})

export const launchChromium = (args?: string[]): Promise<Browser> => chromium.launch(getLaunchOptions(args))

/** Launches a Chromium whose webcam loops `videoPath` (`.y4m` or `.mjpeg`) and needs no permission prompt. */
export const launchWithFakeCamera = (videoPath: string): Promise<Browser> =>
  launchChromium([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ])

/** Launches a Chromium whose profile, and so the app's database, is on disk. Closing the context ends it. */
export const launchWithProfile = (
  profileDirectory: string,
  baseURL: string,
  launchOptions = getLaunchOptions()
): Promise<BrowserContext> =>
  chromium.launchPersistentContext(profileDirectory, { ...launchOptions, baseURL, viewport: PHONE_VIEWPORT })
