import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { SPOKEN_REPS_OPTIONS, type Settings } from '@/mobile/domain/settings/settings'
import { DefaultCountModePicker } from '@/mobile/ui/components/count-mode/count-mode-picker'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { RadioGroup, ToggleRow } from '@/mobile/ui/ds/controls'
import { Stack } from '@/mobile/ui/ds/layout'
import { Overline } from '@/mobile/ui/ds/typography'

import { NetworkSpeechToggle } from './network-speech-toggle'
import { RestLengthControl } from './rest-length-control'

const getSpokenRepsLabels = (): Record<Settings['spokenReps'], string> => ({
  everyRep: t`Every rep`,
  everyFifth: t`Every fifth`,
  never: t`Never`,
})

export const WorkoutSection = (): ReactElement => {
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  return (
    <SettingsSection title={t`Workout`}>
      <RestLengthControl value={settings.restSeconds} onChange={restSeconds => updateSettings({ restSeconds })} />
      <DefaultCountModePicker />
      <ToggleRow
        label={t`Spoken cues`}
        description={t`A voice calls out reps, sets and rests`}
        value={settings.speechEnabled}
        onChange={speechEnabled => updateSettings({ speechEnabled })}
      />
      {settings.speechEnabled && (
        <Stack gap="sm">
          <Overline>{t`Reps called out`}</Overline>
          <RadioGroup
            label={t`Reps called out`}
            options={SPOKEN_REPS_OPTIONS.map(value => ({ value, label: getSpokenRepsLabels()[value] }))}
            value={settings.spokenReps}
            onChange={spokenReps => updateSettings({ spokenReps })}
          />
        </Stack>
      )}
      <ToggleRow
        label={t`Sounds`}
        description={t`Chimes at the target and after a rest`}
        value={settings.soundEnabled}
        onChange={soundEnabled => updateSettings({ soundEnabled })}
      />
      <NetworkSpeechToggle />
    </SettingsSection>
  )
}
