import { vi } from 'vitest'

export const reactNativeMock = {
  Platform: { OS: 'ios', Version: 34 },
  Linking: { sendIntent: vi.fn() },
  AppRegistry: { registerHeadlessTask: vi.fn() },
  NativeModules: { AndroidWidget: { getWidgetInfo: vi.fn(), drawWidgetById: vi.fn() } },
  StyleSheet: { create: (styles: unknown) => styles },
}
