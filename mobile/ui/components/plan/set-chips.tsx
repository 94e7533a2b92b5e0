import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { formatSetTargets } from '@/mobile/text/plan-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { Numeral } from '@/mobile/ui/ds/typography'

export const SetChips = ({ sets }: { sets: readonly number[] }): ReactElement => {
  const styles = useStyles()
  const labels = formatSetTargets(sets)
  return (
    <View accessible role="group" aria-label={t`Sets: ${{ sets: labels.join(', ') }}`} style={styles.chips}>
      {labels.map((label, index) => {
        const isLast = index === labels.length - 1
        return (
          <View key={index} style={[styles.chip, isLast && styles.lastChip]}>
            <Numeral color={isLast ? 'accentText' : 'text'} style={styles.label}>
              {label}
            </Numeral>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.background,
  },
  lastChip: { backgroundColor: palette.accentSurface },
  label: { fontSize: TEXT_SIZES.heading.fontSize, textTransform: 'none' },
}))
