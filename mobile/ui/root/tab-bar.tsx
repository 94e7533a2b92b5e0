import { t } from '@lingui/core/macro'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import House from 'lucide-react-native/icons/house'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { CONTENT_COLUMN_STYLE } from '@/mobile/theme/shared-styles'
import { FONT_FAMILIES, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { Icon, Overline } from '@/mobile/ui/ds/typography'
import type { TabParamList } from '@/mobile/ui/navigation/routes'

const TAB_GLYPHS: Record<keyof TabParamList, LucideIcon> = {
  Today: House,
  Plan: CalendarRange,
  Progress: ChartColumn,
  History: ListChecks,
  Settings,
}

const getTabLabels = (): Record<keyof TabParamList, string> => ({
  Today: t({ message: 'Today', context: 'tab', comment: 'At most 8 characters.' }),
  Plan: t({ message: 'Plan', context: 'tab', comment: 'At most 8 characters.' }),
  Progress: t({ message: 'Progress', context: 'tab', comment: 'At most 8 characters.' }),
  History: t({ message: 'History', context: 'tab', comment: 'At most 8 characters.' }),
  Settings: t({ message: 'Settings', context: 'tab', comment: 'At most 8 characters.' }),
})

/** Five labels share 320 px, so they follow the system's text size only this far. */
const MAX_LABEL_SCALE = 1.15

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const styles = useStyles()
  const tabLabels = getTabLabels()
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const tabName = name as keyof TabParamList
          const isSelected = index === state.index
          const color = isSelected ? 'accentText' : 'textMuted'
          return (
            <Touchable
              key={key}
              // VoiceOver has no trait for `tab`.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={tabLabels[tabName]}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={tabLabels[tabName]}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon glyph={TAB_GLYPHS[tabName]} color={color} size={22} />
              <Overline color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE} numberOfLines={1} style={styles.label}>
                {tabLabels[tabName]}
              </Overline>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.background },
  tabs: { ...CONTENT_COLUMN_STYLE, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderTopWidth: 2,
    borderTopColor: palette.background,
  },
  selectedTab: { borderTopColor: palette.accent },
  label: { fontFamily: FONT_FAMILIES.display, fontSize: TEXT_SIZES.small.fontSize, letterSpacing: 0.2 },
}))
