import { t } from '@lingui/core/macro'
import { useState, type ReactElement } from 'react'

import { LANGUAGES } from '@/mobile/domain/settings/languages'
import { LANGUAGE_ENDONYMS } from '@/mobile/text/language-names'
import { SettingsSection } from '@/mobile/ui/components/settings-section'
import { useSettings, useUpdateSettings } from '@/mobile/ui/data/use-settings'
import { LinkButton } from '@/mobile/ui/ds/buttons'
import { ActionRow, RadioGroup } from '@/mobile/ui/ds/controls'
import { Dialog } from '@/mobile/ui/ds/modals'

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_ENDONYMS[value] }))

type LanguageRowProps<Value> = {
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

const LanguageRow = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: LanguageRowProps<Value>): ReactElement => {
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const closeDialog = (): void => setIsDialogOpen(false)
  const selectValue = (selectedValue: Value): void => {
    closeDialog()
    onChange(selectedValue)
  }
  const selectedOption = options.find(option => option.value === value)
  return (
    <>
      <ActionRow label={label} description={selectedOption?.label} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog title={label} onClose={closeDialog}>
          <RadioGroup label={label} options={options} value={value} onChange={selectValue} />
          <LinkButton label={t`Cancel`} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  )
}

export const LanguageSection = (): ReactElement => {
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  return (
    <SettingsSection title={t`Language`}>
      <LanguageRow
        label={t`App language`}
        options={[{ value: 'system', label: t`Same as phone` }, ...LANGUAGE_OPTIONS]}
        value={settings.language}
        onChange={language => updateSettings({ language })}
      />
      <LanguageRow
        label={t({ message: 'Counting language', comment: 'The language in which the trainee counts out loud.' })}
        options={[{ value: 'interface', label: t`Same as app` }, ...LANGUAGE_OPTIONS]}
        value={settings.countingLanguage}
        onChange={countingLanguage => updateSettings({ countingLanguage })}
      />
    </SettingsSection>
  )
}
