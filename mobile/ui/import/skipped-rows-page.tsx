import { t } from '@lingui/core/macro'
import { useMemo, type ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import type { SkipReason } from '@/mobile/domain/import/extract-workouts'
import { SPACING } from '@/mobile/theme/tokens'
import { PageFrame, PageHeader, pageStyles, SpreadRow } from '@/mobile/ui/ds/layout'
import { Divider } from '@/mobile/ui/ds/surfaces'
import { Footnote, Paragraph } from '@/mobile/ui/ds/typography'

import { formatCell, getSkipReasonNames } from './import-text'
import type { PreviewStep } from './use-import-flow'

type SkippedRowsPageProps = { preview: PreviewStep; reason: SkipReason; onBack: () => void }

export const SkippedRowsPage = ({ preview, reason, onBack }: SkippedRowsPageProps): ReactElement => {
  const rows = useMemo(() => preview.skippedRows.filter(row => row.reason === reason), [preview, reason])
  return (
    <PageFrame>
      <FlatList
        data={rows}
        contentContainerStyle={pageStyles.column}
        ListHeaderComponent={<PageHeader title={t`Left out`} subtitle={getSkipReasonNames()[reason]} onBack={onBack} />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { rowNumber, cell } }) => (
          <SpreadRow accessible style={styles.row}>
            <Footnote>
              {preview.source.table.isTransposed
                ? t({ message: `Column ${{ columnNumber: rowNumber }}`, context: 'spreadsheet' })
                : t`Row ${rowNumber}`}
            </Footnote>
            <Paragraph color={cell ? 'text' : 'textMuted'}>{formatCell(cell) || t`Empty`}</Paragraph>
          </SpreadRow>
        )}
      />
    </PageFrame>
  )
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } })
