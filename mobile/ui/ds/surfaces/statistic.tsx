import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorToken } from '@/mobile/theme/palettes'
import { SPACING } from '@/mobile/theme/tokens'

import { Numeral, Overline } from '../typography'

type StatisticProps = { label: string; value: string; color?: ColorToken }

/** Read as one item, such as "Streak, 3 weeks". */
export const Statistic = ({ label, value, color }: StatisticProps): ReactElement => (
  <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.statistic}>
    <Overline>{label}</Overline>
    <Numeral color={color}>{value}</Numeral>
  </View>
)

export const StatisticGrid = ({ children }: PropsWithChildren): ReactElement => (
  <View style={styles.grid}>{children}</View>
)

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  statistic: { flexGrow: 1, maxWidth: '100%' },
})
