import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { SPACING } from '@/mobile/theme/tokens'

/** Decorative: the text beside it gives the same figures. */
export const SegmentBar = ({
  segmentCount,
  filledCount,
}: {
  segmentCount: number
  filledCount: number
}): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: 2, backgroundColor: palette.track },
  filledSegment: { backgroundColor: palette.accentGraphic },
}))
