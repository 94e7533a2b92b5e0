import { chromium, type Browser, type LaunchOptions } from '@playwright/test'
import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const findChromiumPath = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error(`PATH holds none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is unset`)
  return executablePath
}

export const getLaunchOptions = (args: string[] = []): LaunchOptions => ({ executablePath: findChromiumPath(), args })

export const launchChromium = (args?: string[]): Promise<Browser> => chromium.launch(getLaunchOptions(args))
