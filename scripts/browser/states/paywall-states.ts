import { advanceClock } from '../app-driver'
import { defineState, evaluate, openSettings, press, waitForText, type ScreenState } from './state-steps'

const disconnectStore = evaluate(() => window.upfoldDev.services.billing.setMode('unreachable'))
const openLifetime = [openSettings, press('Switch to Lifetime')]

export const PAYWALL_STATES: Record<string, ScreenState> = {
  paywall: defineState('trial-used', 'Buy Yearly', press('Start')),
  'paywall-gain': defineState('beginner-week-12', 'Buy Yearly', press('Start')),
  'paywall-pending': defineState(
    'trial-used',
    'Waiting for approval',
    evaluate(() => window.upfoldDev.services.billing.setMode('pending')),
    press('Start'),
    press('Buy Yearly')
  ),
  'paywall-cancelled': defineState(
    'trial-used',
    'The purchase was cancelled',
    evaluate(() => window.upfoldDev.services.billing.setMode('cancel')),
    press('Start'),
    press('Buy Yearly')
  ),
  lifetime: defineState('week-3', 'Buy Lifetime', ...openLifetime),
  'lifetime-bought': defineState('week-3', 'Lifetime is yours', ...openLifetime, press('Buy Lifetime')),
  'paywall-unavailable': defineState('trial-used', 'Prices unavailable', disconnectStore, press('Start')),
  'paywall-unconfirmed': defineState(
    'week-3',
    'Check now',
    openSettings,
    waitForText('Pro is active'),
    disconnectStore,
    page => advanceClock(page, 8 * 86_400_000),
    press('Confirm purchase')
  ),
}
