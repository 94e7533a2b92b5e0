import type { ExpoConfig } from 'expo/config'
import type { ResourcePath, Widget, WithAndroidWidgetsParams } from 'react-native-android-widget'

import widgetNames from '../mobile/widgets/widget-names.json'
import { WIDGET_MESSAGES } from './native-texts'

const { todayLabel, todayDescription, weekLabel, weekDescription } = WIDGET_MESSAGES

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60_000,
} satisfies Partial<Widget>

export const getWidgetPlugins = (
  appId: string,
  fonts: ResourcePath[],
  previewDirectory: ResourcePath
): NonNullable<ExpoConfig['plugins']> => [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widgets`,
      groupIdentifier: `group.${appId}`,
      widgets: [
        {
          name: widgetNames.ios,
          displayName: todayLabel.message,
          description: weekDescription.message,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts,
      widgets: [
        {
          ...ANDROID_WIDGET_DEFAULTS,
          name: widgetNames.android.small,
          label: `@string/${todayLabel.id}`,
          description: `@string/${todayDescription.id}`,
          minWidth: '110dp',
          targetCellWidth: 2,
          previewImage: `${previewDirectory}/small.png`,
        },
        {
          ...ANDROID_WIDGET_DEFAULTS,
          name: widgetNames.android.medium,
          label: `@string/${weekLabel.id}`,
          description: `@string/${weekDescription.id}`,
          minWidth: '250dp',
          targetCellWidth: 4,
          previewImage: `${previewDirectory}/medium.png`,
        },
      ],
    } satisfies WithAndroidWidgetsParams,
  ],
]
