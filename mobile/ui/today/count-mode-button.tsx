import { t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { DefaultCountModePicker } from '@/mobile/ui/components/count-mode/count-mode-picker'
import { getCountModeContents } from '@/mobile/ui/components/count-mode/count-modes'
import { useSettings } from '@/mobile/ui/data/use-settings'
import { FilledButton, Touchable } from '@/mobile/ui/ds/buttons'
import { Dialog } from '@/mobile/ui/ds/modals'
import { Emphasis, Icon } from '@/mobile/ui/ds/typography'

export const CountModeButton = (): ReactElement => {
  const styles = useStyles()
  const { label, glyph } = getCountModeContents()[useSettings().defaultCountMode]
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  // The picker can open the counting check, which a mounted dialog would cover.
  const isFocused = useIsFocused()
  const closeDialog = (): void => setIsDialogOpen(false)
  return (
    <>
      <Touchable
        aria-label={t`Counting mode, ${{ modeName: label }}`}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      >
        <Icon glyph={glyph} color="text" />
        <Emphasis style={styles.label}>{label}</Emphasis>
      </Touchable>
      {isDialogOpen && isFocused && (
        <Dialog title={t`Counting mode`} onClose={closeDialog}>
          <DefaultCountModePicker />
          <FilledButton label={t`Done`} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  )
}

const useStyles = createStyleHook(palette => ({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: 68,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  label: TEXT_SIZES.caption,
}))
