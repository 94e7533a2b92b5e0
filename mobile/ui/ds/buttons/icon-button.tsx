import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '../typography'
import { Touchable } from './touchable'

type IconButtonProps = { glyph: LucideIcon; label: string; onPress: () => void; isDisabled?: boolean }

export const IconButton = ({ glyph, label, onPress, isDisabled }: IconButtonProps): ReactElement => (
  <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
    <Icon glyph={glyph} color="text" size={24} />
  </Touchable>
)

const styles = StyleSheet.create({ button: { alignItems: 'center' } })
