import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { parseLocalDate, toMonthKey, type LocalDate, type MonthKey } from '@/mobile/domain/time/local-date'
import { formatMonthAndYear } from '@/mobile/text/locale-format'
import { SPACING } from '@/mobile/theme/tokens'
import { QueryFallback, QueryGate } from '@/mobile/ui/components/query-gate'
import { useApi } from '@/mobile/ui/data/api-context'
import { useNextPage } from '@/mobile/ui/data/use-next-page'
import { SwipeList } from '@/mobile/ui/ds/controls'
import { pageStyles, SpreadRow } from '@/mobile/ui/ds/layout'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

import { DeleteSessionDialog } from './delete-session-dialog'
import { HistoryRow } from './history-row'
import { formatMonthTotals, type MonthTotals } from './month-text'

type HistoryPage = ApiOutputs['history']['listSessions']

/** `monthTotals` is set on the first entry of each month. */
type ListItem = { key: string; entry: HistoryPage['entries'][number]; monthTotals: MonthTotals | undefined }

const listItems = (pages: HistoryPage[]): ListItem[] => {
  let previousMonthKey: string | undefined
  return pages.flatMap(page =>
    page.entries.map(entry => {
      const monthKey = toMonthKey(entry.localDate)
      const monthTotals = monthKey === previousMonthKey ? undefined : page.monthTotals[monthKey]
      previousMonthKey = monthKey
      return { key: entry.id, entry, monthTotals }
    })
  )
}

type SessionListProps = {
  /** Limits the list to one day or month, without month headings. */
  filter: { localDate: LocalDate } | { monthKey: MonthKey } | null
  header: ReactElement
  emptyState: ReactNode
}

export const SessionList = ({ filter, header, emptyState }: SessionListProps): ReactElement => {
  const [sessionIdToDelete, setSessionIdToDelete] = useState<string | null>(null)
  const query = useInfiniteQuery({
    ...useApi().history.listSessions.infiniteQueryOptions(filter ?? {}, { getNextPageParam: page => page.nextCursor }),
    subscribed: useIsFocused(),
  })
  const items = useMemo(() => listItems(query.data?.pages ?? []), [query.data])
  const fetchNextPage = useNextPage(query)
  return (
    <>
      <SwipeList
        data={items}
        renderItem={({ item: { entry, monthTotals } }) => (
          <>
            {monthTotals && filter === null && (
              <SpreadRow style={styles.month}>
                <Heading>{formatMonthAndYear(parseLocalDate(entry.localDate))}</Heading>
                <Footnote>{formatMonthTotals(monthTotals)}</Footnote>
              </SpreadRow>
            )}
            <HistoryRow {...entry} onDelete={setSessionIdToDelete} />
          </>
        )}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={fetchNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={[pageStyles.column, styles.content]}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryGate query={query}>{() => emptyState}</QueryGate>}
        ListFooterComponent={
          query.isError && items.length > 0 ? (
            <QueryFallback query={{ error: query.error, refetch: fetchNextPage }} />
          ) : null
        }
      />
      {sessionIdToDelete !== null && (
        <DeleteSessionDialog sessionId={sessionIdToDelete} onClose={() => setSessionIdToDelete(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  month: { alignItems: 'baseline', paddingTop: SPACING.lg },
})
