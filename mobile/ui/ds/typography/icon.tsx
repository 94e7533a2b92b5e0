import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken } from '@/mobile/theme/palettes'

type IconProps = { glyph: LucideIcon; color: ColorToken; size?: number }

/** Decorative: the control or text beside it carries the label. */
export const Icon = ({ glyph: Glyph, color, size = 20 }: IconProps): ReactElement => (
  <View aria-hidden>
    <Glyph color={usePalette()[color]} size={size} />
  </View>
)
