import type { ReactElement } from 'react'

import { COUNT_MODES, type CountMode } from '@/mobile/domain/counting/rep-counter'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { RadioGroup } from '@/mobile/ui/ds/controls'
import { Stack } from '@/mobile/ui/ds/layout'
import { IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Footnote, Overline } from '@/mobile/ui/ds/typography'

import { COUNT_MODE_CONTENT } from './count-modes'

const MODE_OPTIONS = COUNT_MODES.map(value => ({ value, ...COUNT_MODE_CONTENT[value] }))

type CountModePickerProps = { value: CountMode; onChange: (countMode: CountMode) => void }

export const CountModePicker = ({ value, onChange }: CountModePickerProps): ReactElement => {
  const { instructions, SetupIllustration } = COUNT_MODE_CONTENT[value]
  return (
    <Stack gap="sm">
      <RadioGroup label="Count by" options={MODE_OPTIONS} value={value} onChange={onChange} />
      {SetupIllustration && (
        <IllustrationFrame maxWidth={220}>
          <SetupIllustration />
        </IllustrationFrame>
      )}
      <Footnote>{instructions}</Footnote>
    </Stack>
  )
}

/** Sets the mode in which every session starts. */
export const DefaultCountModePicker = (): ReactElement => {
  const updateSettings = useUpdateSettings()
  return (
    <Stack gap="sm">
      <Overline>Count by</Overline>
      <CountModePicker
        value={useSettings().defaultCountMode}
        onChange={defaultCountMode => updateSettings({ defaultCountMode })}
      />
    </Stack>
  )
}
