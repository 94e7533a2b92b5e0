import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { expoAppHost } from '@/mobile/services/app-host/native/expo-app-host'
import { unavailableBilling } from '@/mobile/services/billing/native/unavailable-billing'
import { asyncStorageFlagStore } from '@/mobile/services/flag-store/native/async-storage-flag-store'
import { createSystemScreenReader } from '@/mobile/services/screen-reader/native/system-screen-reader'
import { expoWakeLock } from '@/mobile/services/wake-lock/native/expo-wake-lock'

import { storedItems } from './mocks/async-storage'
import { reactNativeMock } from './mocks/react-native'

vi.mock('react-native', async () => (await import('./mocks/react-native')).reactNativeMock)
vi.mock(
  '@react-native-async-storage/async-storage',
  async () => (await import('./mocks/async-storage')).asyncStorageMock
)
vi.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: vi.fn(), deactivateKeepAwake: vi.fn() }))
vi.mock('expo-constants', () => ({ default: { expoConfig: { version: '1.2.3' } } }))
vi.mock('expo', () => ({ reloadAppAsync: vi.fn() }))
vi.mock('expo-crypto', () => ({ randomUUID: vi.fn() }))
vi.mock('expo-splash-screen', () => ({ hide: vi.fn() }))

const { AccessibilityInfo, Linking, Platform } = reactNativeMock

beforeEach(() => {
  vi.resetAllMocks()
  vi.useFakeTimers()
})

describe('expoWakeLock', () => {
  it('releases only its own lock, also before the activation has resolved', async () => {
    const activeTags = new Set<unknown>()
    vi.mocked(activateKeepAwakeAsync).mockImplementation(async tag => {
      await new Promise(resolve => setTimeout(resolve, 50))
      activeTags.add(tag)
    })
    vi.mocked(deactivateKeepAwake).mockImplementation(async tag => void activeTags.delete(tag))
    const releaseFirstLock = expoWakeLock.acquireLock()
    const releaseSecondLock = expoWakeLock.acquireLock()
    releaseFirstLock()
    await vi.runAllTimersAsync()
    expect(activeTags.size).toBe(1)
    releaseSecondLock()
    await vi.runAllTimersAsync()
    expect(activeTags.size).toBe(0)
  })

  it('does not deactivate after a failed activation', async () => {
    vi.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('Wake lock permission denied'))
    expoWakeLock.acquireLock()()
    await vi.runAllTimersAsync()
    expect(deactivateKeepAwake).not.toHaveBeenCalled()
  })
})

describe('asyncStorageFlagStore', () => {
  it('sets flags independently and clears no other key', async () => {
    storedItems.set('other', 'value')
    await asyncStorageFlagStore.setFlag('introSeen')
    expect(await asyncStorageFlagStore.getFlag('introSeen')).toBe(true)
    expect(await asyncStorageFlagStore.getFlag('healthOfferAnswered')).toBe(false)
    await asyncStorageFlagStore.clearFlags()
    expect([...storedItems.keys()]).toEqual(['other'])
  })
})

describe('expoAppHost', () => {
  it('reloads only after the time zone has changed', async () => {
    const { reloadAppAsync } = await import('expo')
    expoAppHost.applyTimeZoneChange()
    expect(reloadAppAsync).not.toHaveBeenCalled()
    vi.stubEnv('TZ', 'Asia/Tokyo')
    expoAppHost.applyTimeZoneChange()
    expect(reloadAppAsync).toHaveBeenCalledOnce()
  })

  it('reads the version from the app config', () => {
    expect(expoAppHost.version).toBe('1.2.3')
  })

  it('does not throw where the system settings cannot be opened', () => {
    Linking.openSettings.mockImplementation(() => {
      throw new TypeError('openSettings is not a function')
    })
    expect(expoAppHost.openSystemSettings).not.toThrow()
    expect(Linking.openSettings).toHaveBeenCalledOnce()
  })
})

describe('createSystemScreenReader', () => {
  it('follows the system setting', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)
    const screenReader = createSystemScreenReader()
    await vi.runAllTimersAsync()
    expect(screenReader.isEnabled()).toBe(true)
    AccessibilityInfo.addEventListener.mock.lastCall?.[1](false)
    expect(screenReader.isEnabled()).toBe(false)
  })

  it('is disabled when the setting cannot be read', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockRejectedValue(new Error('Native module is unavailable'))
    const screenReader = createSystemScreenReader()
    await vi.runAllTimersAsync()
    expect(screenReader.isEnabled()).toBe(false)
  })

  it('replaces the current announcement', () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)
    createSystemScreenReader().announceText('7')
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('7', { queue: false })
  })
})

describe('unavailableBilling', () => {
  it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'] as const)('rejects %s', async method => {
    await expect(unavailableBilling[method]('lifetime')).rejects.toThrow('unavailable')
  })

  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    ['android', 'https://play.google.com/store/account/subscriptions'],
  ])('opens the subscriptions page on %s', async (os, expectedUrl) => {
    Platform.OS = os
    await unavailableBilling.openSubscriptionSettings()
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl)
  })
})
