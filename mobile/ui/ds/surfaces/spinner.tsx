import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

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

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACING.page } })
