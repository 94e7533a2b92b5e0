import { vi } from 'vitest'

export const reactNativeMock = {
  Platform: { OS: 'ios', Version: 34 },
  Linking: { openURL: vi.fn(), openSettings: vi.fn(), sendIntent: vi.fn() },
  Vibration: { vibrate: vi.fn() },
  AccessibilityInfo: {
    isScreenReaderEnabled: vi.fn(),
    addEventListener: vi.fn(),
    announceForAccessibilityWithOptions: vi.fn(),
  },
  AppRegistry: { registerHeadlessTask: vi.fn() },
  NativeModules: { AndroidWidget: { getWidgetInfo: vi.fn(), drawWidgetById: vi.fn() } },
  StyleSheet: { create: (styles: unknown) => styles },
}
