import { millisecondsInDay } from 'date-fns/constants'

import {
  advanceClock,
  defineState,
  openSettings,
  pressButton,
  setBillingMode,
  waitForText,
  type ScreenState,
} from './state-steps'

const openLifetime = [openSettings, pressButton('Switch to Lifetime')]

export const PAYWALL_STATES: Record<string, ScreenState> = {
  paywall: defineState('trial-used', 'Buy Yearly', pressButton('Start')),
  'paywall-gain': defineState('beginner-week-12', 'Buy Yearly', pressButton('Start')),
  'paywall-pending': defineState(
    'trial-used',
    'Waiting for approval',
    setBillingMode('pending'),
    pressButton('Start'),
    pressButton('Buy Yearly')
  ),
  'paywall-cancelled': defineState(
    'trial-used',
    'The purchase was cancelled',
    setBillingMode('cancel'),
    pressButton('Start'),
    pressButton('Buy Yearly')
  ),
  lifetime: defineState('week-3', 'Buy Lifetime', ...openLifetime),
  'lifetime-bought': defineState('week-3', 'Lifetime is yours', ...openLifetime, pressButton('Buy Lifetime')),
  'paywall-unavailable': defineState(
    'trial-used',
    'Prices unavailable',
    setBillingMode('unreachable'),
    pressButton('Start')
  ),
  'paywall-unconfirmed': defineState(
    'week-3',
    'Check now',
    openSettings,
    waitForText('Pro is active'),
    setBillingMode('unreachable'),
    advanceClock(8 * millisecondsInDay),
    pressButton('Confirm purchase')
  ),
}
