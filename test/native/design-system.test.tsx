import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, FlatList, Modal, Platform, StyleSheet, TextInput } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { createSystemScreenReader } from '@/mobile/services/screen-reader/native/system-screen-reader'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { NumberField, SwipeList, SwipeToDelete } from '@/mobile/ui/ds/controls'
import { Dialog } from '@/mobile/ui/ds/modals'
import { AnnouncerContext, ErrorBanner } from '@/mobile/ui/ds/surfaces'
import { Paragraph, Title } from '@/mobile/ui/ds/typography'

const isIos = Platform.OS === 'ios'
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 }

const wrapper = ({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))
const findHostView = propName =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && propName in props).at(-1)

test('a button is disabled for 500 ms after it mounts or a dialog closes, and `disabled` is always a boolean', async () => {
  const onPress = jest.fn()
  const Screen = ({ hasDialog = false }) => (
    <>
      <FilledButton label="Start" onPress={onPress} />
      {hasDialog && <Dialog title="Quit?" onClose={jest.fn()} />}
    </>
  )
  const pressStart = () => {
    fireEvent.press(screen.getByLabelText('Start'))
    return {
      disabled: screen.getByLabelText('Start').props.accessibilityState.disabled,
      pressCount: onPress.mock.calls.length,
    }
  }
  render(<Screen />, { wrapper })
  expect(pressStart()).toEqual({ disabled: true, pressCount: 0 })
  await advanceTime(500)
  expect(pressStart()).toEqual({ disabled: false, pressCount: 1 })
  screen.rerender(<Screen hasDialog />)
  await advanceTime(5000)
  screen.rerender(<Screen />)
  await advanceTime(499)
  expect(pressStart()).toEqual({ disabled: true, pressCount: 1 })
  await advanceTime(1)
  expect(pressStart()).toEqual({ disabled: false, pressCount: 2 })
})

test('a banner is announced once, and is not flattened', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
  const { enqueueAnnouncement } = createSystemScreenReader()
  render(<ErrorBanner title="Not saved" message="Storage is full." />, {
    wrapper: ({ children }) => <AnnouncerContext value={enqueueAnnouncement}>{children}</AnnouncerContext>,
  })
  screen.rerender(<ErrorBanner title="Not saved" message="Storage is full." />)
  expect(announce.mock.calls).toEqual([['Not saved. Storage is full.', { queue: true }]])
  expect(screen.root.props.collapsable).toBe(false)
})

test('a dialog focuses its empty field once it is shown, and closes on the escape gesture', () => {
  const onClose = jest.fn()
  render(
    <Dialog title="Your result" onClose={onClose}>
      <NumberField label="Reps" text="" onChangeText={jest.fn()} onSubmit={jest.fn()} />
    </Dialog>,
    { wrapper }
  )
  const { focus } = screen.UNSAFE_getByType(TextInput).instance
  expect(focus).not.toHaveBeenCalled()
  fireEvent(screen.UNSAFE_getByType(Modal), 'show')
  expect(focus).toHaveBeenCalledTimes(1)

  const panel = findHostView('onAccessibilityEscape')
  expect(panel.props.collapsable).toBe(false)
  fireEvent(panel, 'accessibilityEscape')
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('a heading is 34 px high, and on iOS has the font’s natural line height', () => {
  render(<Title>Été</Title>)
  const { lineHeight, marginTop = 0, marginBottom = 0 } = StyleSheet.flatten(screen.root.props.style)
  expect(lineHeight).toBeCloseTo(isIos ? 28 * 1.574 : 34)
  expect(marginTop + lineHeight + marginBottom).toBeCloseTo(34)
})

test('a list stops scrolling during a swipe on iOS only', async () => {
  const onDelete = jest.fn()
  const renderItem = ({ item }) => (
    <SwipeToDelete onDelete={onDelete}>
      <Paragraph>{item}</Paragraph>
    </SwipeToDelete>
  )
  render(<SwipeList data={['Monday']} renderItem={renderItem} />)
  const sendResponderEvent = async handlerName => {
    const touchHistory = { touchBank: [], numberActiveTouches: 0 }
    act(() => void findHostView('onResponderGrant').props[handlerName]({ touchHistory, nativeEvent: { touches: [] } }))
    await advanceTime(500)
    return screen.UNSAFE_getByType(FlatList).props.scrollEnabled
  }
  expect(await sendResponderEvent('onResponderGrant')).toBe(!isIos)
  expect(await sendResponderEvent('onResponderRelease')).toBe(true)
})
