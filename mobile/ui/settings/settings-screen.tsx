import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import type { Settings } from '@/mobile/domain/settings/settings'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useServices } from '@/mobile/ui/data/services-context'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { ActionRow, RadioGroup } from '@/mobile/ui/ds/controls'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { Footnote } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { AlertsSection } from './alerts-section'
import { DataSection } from './data-section'
import { LanguageSection } from './language-section'
import { PlanSection } from './plan-section'
import { ProSection } from './pro-section'
import { WorkoutSection } from './workout-section'

const getThemeOptions = (): { value: Settings['theme']; label: string }[] => [
  { value: 'system', label: t`System` },
  { value: 'light', label: t({ message: 'Light', comment: 'A colour theme.' }) },
  { value: 'dark', label: t`Dark` },
]

export const SettingsScreen = (): ReactElement => {
  const navigation = useRootNavigation()
  const updateSettings = useUpdateSettings()
  return (
    <Page>
      <PageHeader title={t`Settings`} subtitle={t`Train your way`} />
      <WorkoutSection />
      <AlertsSection />
      <LanguageSection />
      <SettingsSection title={t`Theme`}>
        <RadioGroup
          label={t`Theme`}
          options={getThemeOptions()}
          value={useSettings().theme}
          onChange={theme => updateSettings({ theme })}
        />
      </SettingsSection>
      <PlanSection />
      <ProSection />
      <DataSection />
      <SettingsSection title={t({ message: 'About', comment: 'The heading of the legal links in Settings.' })}>
        <ActionRow label={t`Privacy`} onPress={() => navigation.navigate('Privacy')} />
        <ActionRow label={t`Terms of use`} onPress={() => navigation.navigate('Terms')} />
      </SettingsSection>
      <Footnote isCentered>Upfold {useServices().appHost.version}</Footnote>
    </Page>
  )
}
