import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'

import { Touchable } from '../buttons'
import { Icon, StrongFootnote } from '../typography'

type Option<Value> = { value: Value; label: string; glyph?: LucideIcon }

type RadioGroupProps<Value> = {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

type OptionChipProps = { option: Option<unknown>; isChecked: boolean; onPress: () => void }

const OptionChip = ({ option, isChecked, onPress }: OptionChipProps): ReactElement => {
  const styles = useStyles()
  const color = isChecked ? 'accentText' : 'textMuted'
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checkedChip]}
    >
      {option.glyph && <Icon glyph={option.glyph} color={color} />}
      <StrongFootnote color={color}>{option.label}</StrongFootnote>
    </Touchable>
  )
}

export const RadioGroup = <Value,>({ label, options, value, onChange }: RadioGroupProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={useStyles().group}>
    {options.map(option => (
      <OptionChip
        key={String(option.value)}
        option={option}
        isChecked={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
)

const useStyles = createStyleHook(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: {
    flexGrow: 1,
    minWidth: '23%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.track,
  },
  checkedChip: { borderColor: palette.accentGraphic, backgroundColor: palette.accentSurface },
}))
