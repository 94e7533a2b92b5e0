import type { ReactElement } from 'react'

import type { Settings } from '@/mobile/domain/settings/settings'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { ActionRow, RadioGroup } from '@/mobile/ui/ds/controls'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Footnote } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { AlertsSection } from './alerts-section'
import { DataSection } from './data-section'
import { PlanSection } from './plan-section'
import { ProSection } from './pro-section'
import { SettingsSection } from './settings-section'
import { WorkoutSection } from './workout-section'

const THEME_OPTIONS: { value: Settings['theme']; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

export const SettingsScreen = (): ReactElement => {
  const navigation = useRootNavigation()
  const updateSettings = useUpdateSettings()
  return (
    <Page>
      <PageHeader title="Settings" subtitle="Train your way" />
      <WorkoutSection />
      <AlertsSection />
      <SettingsSection title="Theme">
        <RadioGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={useSettings().theme}
          onChange={theme => updateSettings({ theme })}
        />
      </SettingsSection>
      <PlanSection />
      <ProSection />
      <DataSection />
      <SettingsSection title="About">
        <ActionRow label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ActionRow label="Terms of use" onPress={() => navigation.navigate('Terms')} />
      </SettingsSection>
      <Footnote isCentered>Upfold {useServices().appHost.version}</Footnote>
    </Page>
  )
}
