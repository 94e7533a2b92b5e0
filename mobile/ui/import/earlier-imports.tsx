import { t } from '@lingui/core/macro'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatDate } from '@/mobile/text/locale-format'
import { QueryGate } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { LinkButton } from '@/mobile/ui/ds/buttons'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Overline } from '@/mobile/ui/ds/typography'

import { formatDateRange, formatImportSize } from './import-text'
import { UndoImportDialog } from './undo-import-dialog'
import type { StoredImport } from './use-import-flow'

export const EarlierImports = (): ReactElement | null => {
  const query = useQuery(useApi().import.listImports.queryOptions())
  const [importToUndo, setImportToUndo] = useState<StoredImport | null>(null)
  if (query.isPending) return null
  return (
    <>
      <QueryGate query={query}>
        {imports =>
          imports.length > 0 && (
            <Card>
              <Overline color="accentText">{t`Earlier imports`}</Overline>
              {imports.map(storedImport => (
                <SpreadRow key={storedImport.importId}>
                  <View style={styles.description}>
                    <Emphasis>{formatImportSize(storedImport)}</Emphasis>
                    <Footnote>{formatDateRange(storedImport)}</Footnote>
                    <Footnote>{t`Imported on ${{ date: formatDate(storedImport.importedAt) }}`}</Footnote>
                  </View>
                  <LinkButton
                    label={t({ message: 'Undo', context: 'import' })}
                    spokenLabel={t`Undo the import of ${{ workoutsAndReps: formatImportSize(storedImport) }}`}
                    onPress={() => setImportToUndo(storedImport)}
                  />
                </SpreadRow>
              ))}
            </Card>
          )
        }
      </QueryGate>
      {importToUndo && <UndoImportDialog storedImport={importToUndo} onClose={() => setImportToUndo(null)} />}
    </>
  )
}

const styles = StyleSheet.create({ description: { maxWidth: '100%' } })
