import { useState, type ReactElement } from 'react'

import { CelebrationIllustration } from '@/mobile/ui/art/celebration-illustration'
import { useToday } from '@/mobile/ui/data/use-today'
import { FilledButton, LinkButton } from '@/mobile/ui/ds/buttons'
import { Page, PageHeader } from '@/mobile/ui/ds/layout'
import { IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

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
  const { level } = useToday()
  const [isUndoing, setIsUndoing] = useState(false)
  return (
    <Page footer={<FilledButton label="Done" onPress={navigation.goBack} />}>
      <PageHeader title="History imported" subtitle="Every sit-up counts" />
      <IllustrationFrame maxWidth={240}>
        <CelebrationIllustration />
      </IllustrationFrame>
      <SummaryCard label="Reps added" summary={storedImport} />
      <Paragraph>They now count in History and Progress, and you’re at level {level}.</Paragraph>
      <LinkButton label="Undo this import" onPress={() => setIsUndoing(true)} />
      {isUndoing && (
        <UndoImportDialog storedImport={storedImport} onClose={() => setIsUndoing(false)} onUndone={onUndone} />
      )}
    </Page>
  )
}
