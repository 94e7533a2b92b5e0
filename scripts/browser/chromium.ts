import { chromium, type Browser, type LaunchOptions } from '@playwright/test'
import which from 'which'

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
