import { Children, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { SPACING } from '@/mobile/theme/tokens'

type FlexProps = ViewProps & { gap?: keyof typeof SPACING }

export const Stack = ({ gap = 'md', style, ...viewProps }: FlexProps): ReactElement => (
  <View {...viewProps} style={[{ gap: SPACING[gap] }, style]} />
)

export const Row = ({ gap = 'md', style, ...viewProps }: FlexProps): ReactElement => (
  <View {...viewProps} style={[styles.row, { gap: SPACING[gap] }, style]} />
)

/** Pushes its children apart, and wraps them when large text leaves no room. */
export const SpreadRow = ({ style, ...viewProps }: ViewProps): ReactElement => (
  <View {...viewProps} style={[styles.row, styles.spread, style]} />
)

/** Takes the remaining width of a `Row`. */
export const Fill = ({ children }: PropsWithChildren): ReactElement => <View style={styles.fill}>{children}</View>

export const EqualColumns = ({ children }: PropsWithChildren): ReactElement => (
  <Row>{Children.map(children, child => child && <Fill>{child}</Fill>)}</Row>
)

/** Its children grow to fill each line, and one that does not fit at its natural width starts the next. */
export const WrappingColumns = ({ children }: PropsWithChildren): ReactElement => (
  <Row gap="sm" style={styles.wrapping}>
    {Children.map(children, child => child && <View style={styles.growing}>{child}</View>)}
  </Row>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  wrapping: { flexWrap: 'wrap' },
  growing: { flexGrow: 1, maxWidth: '100%' },
  fill: { flex: 1, minWidth: 0 },
})
