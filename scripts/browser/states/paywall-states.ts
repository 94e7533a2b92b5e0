import { advanceClock } from '../app-driver'
import { clickButton, defineState, evaluateInPage, openSettings, waitForText, type ScreenState } from './state-steps'

const disconnectBilling = evaluateInPage(() => window.upfoldDev.services.billing.setMode('unreachable'))
const openLifetime = [openSettings, clickButton('Switch to Lifetime')]

export const PAYWALL_STATES: Record<string, ScreenState> = {
  paywall: defineState('trial-used', 'Buy Yearly', clickButton('Start')),
  'paywall-gain': defineState('beginner-week-12', 'Buy Yearly', clickButton('Start')),
  'paywall-pending': defineState(
    'trial-used',
    'Waiting for approval',
    evaluateInPage(() => window.upfoldDev.services.billing.setMode('pending')),
    clickButton('Start'),
    clickButton('Buy Yearly')
  ),
  'paywall-cancelled': defineState(
    'trial-used',
    'The purchase was cancelled',
    evaluateInPage(() => window.upfoldDev.services.billing.setMode('cancel')),
    clickButton('Start'),
    clickButton('Buy Yearly')
  ),
  lifetime: defineState('week-3', 'Buy Lifetime', ...openLifetime),
  'lifetime-bought': defineState('week-3', 'Lifetime is yours', ...openLifetime, clickButton('Buy Lifetime')),
  'paywall-unavailable': defineState('trial-used', 'Prices unavailable', disconnectBilling, clickButton('Start')),
  'paywall-unconfirmed': defineState(
    'week-3',
    'Check now',
    openSettings,
    waitForText('Pro is active'),
    disconnectBilling,
    page => advanceClock(page, 8 * 86_400_000),
    clickButton('Confirm purchase')
  ),
}
