import type { ReactElement } from 'react'

import { DefaultCountModePicker } from '@/mobile/ui/components/count-mode-picker'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { ToggleRow } from '@/mobile/ui/ds/controls'
import { NetworkSpeechToggle } from '@/mobile/ui/speech-consent/network-speech-toggle'

import { RestLengthControl } from './rest-length-control'
import { SettingsSection } from './settings-section'

export const WorkoutSection = (): ReactElement => {
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  return (
    <SettingsSection title="Workout">
      <RestLengthControl value={settings.restSeconds} onChange={restSeconds => updateSettings({ restSeconds })} />
      <DefaultCountModePicker />
      <ToggleRow
        label="Spoken cues"
        description="A voice calls out reps, sets and rests"
        value={settings.voiceEnabled}
        onChange={voiceEnabled => updateSettings({ voiceEnabled })}
      />
      <ToggleRow
        label="Sounds"
        description="Chimes at the target and after a rest"
        value={settings.soundEnabled}
        onChange={soundEnabled => updateSettings({ soundEnabled })}
      />
      <NetworkSpeechToggle />
    </SettingsSection>
  )
}
