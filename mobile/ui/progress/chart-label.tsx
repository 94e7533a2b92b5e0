import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native-svg'

import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'
import { FONT_FAMILIES, TEXT_SIZES } from '@/mobile/theme/tokens'

type ChartLabelProps = Pick<TextProps, 'x' | 'y' | 'textAnchor'> & { text: string; color?: ColorToken }

export const ChartLabel = ({ text, color = 'textMuted', ...placement }: ChartLabelProps): ReactElement => (
  <Text
    textAnchor="middle"
    {...placement}
    fill={usePalette()[color]}
    fontFamily={FONT_FAMILIES.strong}
    fontSize={TEXT_SIZES.caption.fontSize}
  >
    {text}
  </Text>
)
