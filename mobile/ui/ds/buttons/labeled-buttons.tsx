import type { ReactElement } from 'react'
import { ActivityIndicator, type ViewStyle } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import type { ColorToken, Palette } from '@/mobile/theme/palettes'
import { RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'

import { ButtonLabel, Numeral } from '../typography'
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
  /** A taller, narrower label, which fits half of a small screen at any text size. */
  isCondensed?: boolean
}

type Button = (props: ButtonProps) => ReactElement

const createButton = (labelColor: ColorToken, getSurfaceStyle: (palette: Palette) => ViewStyle): Button => {
  const useStyles = createStyleHook(palette => ({
    surface: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.control,
      ...getSurfaceStyle(palette),
    },
    condensedSurface: { paddingVertical: SPACING.xs },
    originalCase: { textTransform: 'none', letterSpacing: 0 },
  }))
  return function Button({ label, spokenLabel, onPress, isDisabled, isBusy, keepsCase, isCondensed }) {
    const styles = useStyles()
    const palette = usePalette()
    const Label = isCondensed ? Numeral : ButtonLabel
    return (
      <Touchable
        aria-label={spokenLabel ?? label}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={[styles.surface, isCondensed && styles.condensedSurface]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
        <Label
          color={labelColor}
          isCentered
          isScaleCapped={isCondensed}
          style={[isCondensed && TEXT_SIZES.heading, keepsCase && styles.originalCase]}
        >
          {label}
        </Label>
      </Touchable>
    )
  }
}

const BLOCK_STYLE = { minHeight: 52, borderWidth: 1, paddingHorizontal: SPACING.xs }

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
