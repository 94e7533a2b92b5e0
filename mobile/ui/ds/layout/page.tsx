import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { CONTENT_COLUMN_STYLE } from '@/mobile/theme/shared-styles'
import { SPACING } from '@/mobile/theme/tokens'

import { scheduleLayoutCheck } from '../press-guard'

/** Fills the screen inside the safe area. Above a tab bar, the bar covers the bottom inset. */
export const PageFrame = ({ children }: PropsWithChildren): ReactElement => {
  const styles = useStyles()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
  const insetStyle = { paddingTop: top, paddingRight: right, paddingBottom: hasTabBar ? 0 : bottom, paddingLeft: left }
  return (
    <View role="main" onLayout={scheduleLayoutCheck} style={[styles.frame, insetStyle]}>
      {children}
    </View>
  )
}

/** A scrolling screen. `footer` stays in view below the content. */
export const Page = ({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>): ReactElement => {
  const styles = useStyles()
  return (
    <PageFrame>
      <ScrollView
        tabIndex={0}
        onContentSizeChange={scheduleLayoutCheck}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, styles.content]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={styles.footer}>
          <View style={[pageStyles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </PageFrame>
  )
}

export const pageStyles = StyleSheet.create({
  column: { ...CONTENT_COLUMN_STYLE, padding: SPACING.xl },
})

const useStyles = createStyleHook(palette => ({
  frame: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1, gap: SPACING.lg },
  footer: { borderTopWidth: 1, borderTopColor: palette.border },
  footerContent: { paddingVertical: SPACING.md, gap: SPACING.xs },
}))
