import { Linking, Platform } from 'react-native'

import { EMPTY_BILLING_STATUS, type Billing } from '../billing'

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions'
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions'

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new Error('This build has no billing client'))

/** The adapter of a build with no StoreKit or Play Billing client. It never grants Pro. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  openSubscriptionSettings: () =>
    Linking.openURL(Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL),
  getStatus: () => Promise.resolve(EMPTY_BILLING_STATUS),
  subscribeToChanges: () => () => {},
}
