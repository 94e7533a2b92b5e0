import { expect, jest, test } from '@jest/globals'
import { AccessibilityInfo } from 'react-native'

import { expoAppHost } from '@/mobile/services/app-host/native/expo-app-host'
import { asyncFlagStorage } from '@/mobile/services/flag-storage/native/async-flag-storage'
import { createSystemScreenReader } from '@/mobile/services/screen-reader/native/system-screen-reader'
import { expoWakeLock } from '@/mobile/services/wake-lock/native/expo-wake-lock'

import { activity } from './modules/activity'
import { storedItems } from './modules/async-storage'

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

test('the screen stays on until the last lock is released, also one released before its activation', async () => {
  activity.isAlive = true
  const releaseFirstLock = expoWakeLock.acquireLock()
  const releaseSecondLock = expoWakeLock.acquireLock()
  releaseFirstLock()
  await flushPromises()
  expect(activity.isScreenKeptOn).toBe(true)
  releaseSecondLock()
  expoWakeLock.acquireLock()()
  await flushPromises()
  expect(activity.isScreenKeptOn).toBe(false)
})

test('flags are independent, and clearing them removes no other key', async () => {
  storedItems.set('other', 'value')
  await asyncFlagStorage.setFlag('introSeen')
  expect(await asyncFlagStorage.getFlag('introSeen')).toBe(true)
  expect(await asyncFlagStorage.getFlag('healthOfferAnswered')).toBe(false)
  await asyncFlagStorage.clearFlags()
  expect([...storedItems.keys()]).toEqual(['other'])
})

test('the app reloads only after the time zone has changed', () => {
  const reloadApp = (globalThis.expo.reloadAppAsync = jest.fn())
  expoAppHost.applyTimeZoneChange()
  expect(reloadApp).not.toHaveBeenCalled()
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ timeZone: 'Antarctica/Troll' })
  expoAppHost.applyTimeZoneChange()
  expect(reloadApp).toHaveBeenCalledTimes(1)
})

test('the screen reader state follows the system setting', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true)
  const screenReader = createSystemScreenReader()
  await flushPromises()
  expect(screenReader.isEnabled()).toBe(true)
  jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall?.[1](false)
  expect(screenReader.isEnabled()).toBe(false)
})
