import { afterEach, expect, jest, test } from '@jest/globals'
import { useColorScheme } from 'react-native'

import { activity } from './modules/activity'
import {
  expectHeading,
  expectText,
  layOutRoot,
  mountApp,
  pressButton,
  startProcess,
  unmountApp,
} from './support/app-driver'

// A build without the Firebase files: loading either Firebase package would throw.
startProcess()

afterEach(unmountApp)

test('an error that also breaks the failure screen still hides the splash screen and offers Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const throwNativeError = () => {
    throw new Error('Appearance is unavailable')
  }
  await jest.mocked(useColorScheme).withImplementation(throwNativeError, mountApp)
  consoleError.mockRestore()
  expectHeading('That didn’t work')
  expect(activity.isSplashVisible).toBe(false)
  await pressButton('Retry')
  await layOutRoot()
  expectText('Next')
})

test('the link from Health Connect opens the privacy policy, also on a new install', async () => {
  await mountApp('upfold://privacy')
  expectHeading(/^Privacy/)
})
