import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { COUNT_MODES, type CountMode, type HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { LinkButton } from '@/mobile/ui/ds/buttons'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Stack } from '@/mobile/ui/ds/layout'
import { IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Footnote, Overline } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { getCountModeContents } from './count-modes'
import { CountingCheckOffer } from './counting-check-offer'

type CountModePickerProps = { value: CountMode; onChange: (countMode: CountMode) => void }

export const CountModePicker = ({ value, onChange }: CountModePickerProps): ReactElement => {
  const contents = getCountModeContents()
  const options = COUNT_MODES.map(mode => ({ value: mode, ...contents[mode] }))
  const { instructions, SetupIllustration } = contents[value]
  return (
    <Stack gap="sm">
      <RadioGroup label={t`Count by`} options={options} value={value} onChange={onChange} />
      {SetupIllustration && (
        <IllustrationFrame maxWidth={220}>
          <SetupIllustration />
        </IllustrationFrame>
      )}
      <Footnote>{instructions}</Footnote>
    </Stack>
  )
}

const CountingCheckEntry = ({ mode }: { mode: HandsFreeMode }): ReactElement => {
  const navigation = useRootNavigation()
  const startCheck = (): void => navigation.navigate('CountingCheck', { mode })
  return (
    <CountingCheckOffer mode={mode} onStart={startCheck}>
      <LinkButton label={t`Check counting`} onPress={startCheck} />
    </CountingCheckOffer>
  )
}

/** Sets the mode in which every session starts. */
export const DefaultCountModePicker = (): ReactElement => {
  const updateSettings = useUpdateSettings()
  const countMode = useSettings().defaultCountMode
  return (
    <Stack gap="sm">
      <Overline>{t`Count by`}</Overline>
      <CountModePicker value={countMode} onChange={defaultCountMode => updateSettings({ defaultCountMode })} />
      {countMode !== 'tap' && <CountingCheckEntry mode={countMode} />}
    </Stack>
  )
}
