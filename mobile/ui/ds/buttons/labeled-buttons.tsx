import type { ReactElement } from 'react'
import { ActivityIndicator, type ViewStyle } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken, Palette } from '@/mobile/theme/palettes'
import { RADII, SPACING } from '@/mobile/theme/tokens'

import { ButtonLabel } from '../typography'
import { Touchable } from './touchable'

type ButtonProps = {
  label: string
  /** Replaces `label` for a screen reader, and starts with it. */
  spokenLabel?: string
  onPress: () => void
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  /** For a minor action, or a label with a unit symbol, which must not be uppercased. */
  keepsCase?: boolean
}

type Button = (props: ButtonProps) => ReactElement

const createButton = (labelColor: ColorToken, getSurfaceStyle: (palette: Palette) => ViewStyle): Button => {
  const useStyles = createStyleHook(palette => ({
    surface: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.control,
      ...getSurfaceStyle(palette),
    },
    originalCase: { textTransform: 'none', letterSpacing: 0 },
  }))
  return function Button({ label, spokenLabel, onPress, isDisabled, isBusy, keepsCase }) {
    const styles = useStyles()
    const palette = usePalette()
    return (
      <Touchable
        aria-label={spokenLabel ?? label}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={styles.surface}
      >
        {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
        <ButtonLabel color={labelColor} isCentered style={keepsCase && styles.originalCase}>
          {label}
        </ButtonLabel>
      </Touchable>
    )
  }
}

const BLOCK_STYLE = { minHeight: 52, borderWidth: 1 }

export const FilledButton = createButton('onAccent', ({ accent }) => ({
  ...BLOCK_STYLE,
  backgroundColor: accent,
  borderColor: accent,
}))
export const BorderedButton = createButton('accentText', ({ accentGraphic }) => ({
  ...BLOCK_STYLE,
  borderColor: accentGraphic,
}))
export const DangerButton = createButton('danger', ({ danger }) => ({ ...BLOCK_STYLE, borderColor: danger }))
export const LinkButton = createButton('accentText', () => ({}))
