import type { PropsWithChildren, ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { usePalette } from '@/mobile/theme/palette-context'
import { SPACING } from '@/mobile/theme/tokens'

export const Spinner = ({ label }: { label: string }): ReactElement => (
  <ActivityIndicator
    accessible
    accessibilityLabel={label}
    size="large"
    color={usePalette().accentGraphic}
    style={styles.spinner}
  />
)

/** Centers an illustration and stops it from growing with a wide screen. */
export const IllustrationFrame = ({
  children,
  maxWidth = 340,
}: PropsWithChildren<{ maxWidth?: number }>): ReactElement => (
  <View style={[styles.illustration, { maxWidth }]}>{children}</View>
)

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.page },
  illustration: { width: '100%', alignSelf: 'center' },
})
