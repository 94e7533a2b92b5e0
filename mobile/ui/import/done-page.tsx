import { t } from '@lingui/core/macro'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { LevelCard } from '@/mobile/ui/components/progress/level-card'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { SuccessBanner } from '@/mobile/ui/ds/surfaces'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { SummaryCard } from './summary-card'
import { UndoImportDialog } from './undo-import-dialog'
import type { StoredImport } from './use-import-flow'

export const DonePage = ({
  storedImport,
  onUndone,
}: {
  storedImport: StoredImport
  onUndone: () => void
}): ReactElement => {
  const navigation = useRootNavigation()
  const achievements = useQuery(useApi().progress.getAchievements.queryOptions())
  const [isUndoing, setIsUndoing] = useState(false)
  return (
    <Page footer={<FilledButton label={t`Done`} onPress={navigation.goBack} />}>
      <PageHeader title={t`History imported`} subtitle={t`Every sit-up counts`} />
      <SuccessBanner message={t`Your workouts now count in History and Progress.`} />
      <SummaryCard label={t`Reps added`} summary={storedImport} />
      <QueryGate query={achievements}>{({ level }) => <LevelCard {...level} />}</QueryGate>
      <LinkButton label={t`Undo this import`} onPress={() => setIsUndoing(true)} />
      {isUndoing && (
        <UndoImportDialog storedImport={storedImport} onClose={() => setIsUndoing(false)} onUndone={onUndone} />
      )}
    </Page>
  )
}
