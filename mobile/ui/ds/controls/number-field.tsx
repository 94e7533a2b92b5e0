import type { ReactElement } from 'react'
import { TextInput } from 'react-native'

import { convertToLatinDigits } from '@/mobile/text/latin-digits'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { FONT_FAMILIES, RADII, TEXT_SIZES } from '@/mobile/theme/tokens'

import { useAutoFocus } from '../modals'

/** NaN unless `text` is an unsigned integer. */
export const parseNumberField = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN)

type NumberFieldProps = { label: string; text: string; onChangeText: (text: string) => void; onSubmit: () => void }

export const NumberField = ({ label, text, onChangeText, onSubmit }: NumberFieldProps): ReactElement => (
  <TextInput
    ref={useAutoFocus(text === '')}
    aria-label={label}
    inputMode="numeric"
    returnKeyType="done"
    selectTextOnFocus
    value={text}
    onChangeText={typedText => onChangeText(convertToLatinDigits(typedText))}
    onSubmitEditing={onSubmit}
    style={useStyles().field}
  />
)

const useStyles = createStyleHook(palette => ({
  field: {
    width: '100%',
    minHeight: 60,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
    color: palette.text,
    fontFamily: FONT_FAMILIES.display,
    fontSize: TEXT_SIZES.large.fontSize,
    textAlign: 'center',
  },
}))
