import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '@/mobile/theme/tokens'
import { EmptyHistoryIllustration } from '@/mobile/ui/art/empty-history-illustration'
import { useApi } from '@/mobile/ui/data/api-context'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { useNextPage } from '@/mobile/ui/data/use-next-page'
import { FilledButton } from '@/mobile/ui/ds/buttons'
import { SwipeList } from '@/mobile/ui/ds/controls'
import { PageFrame, PageHeader, pageStyles, Stack } from '@/mobile/ui/ds/layout'
import { IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Paragraph } from '@/mobile/ui/ds/typography'
import { useRootNavigation } from '@/mobile/ui/root/routes'

import { DeleteSessionDialog } from './delete-session-dialog'
import { HistoryRow } from './history-row'

const getMonthKey = (localDate: string | undefined): string | undefined => localDate?.slice(0, 'yyyy-MM'.length)

const EmptyHistory = (): ReactElement => {
  const navigation = useRootNavigation()
  return (
    <>
      <IllustrationFrame>
        <EmptyHistoryIllustration />
      </IllustrationFrame>
      <Paragraph isCentered>No sessions yet — start today’s workout.</Paragraph>
      <FilledButton label="Go to Today" onPress={() => navigation.navigate('Home', { screen: 'Today' })} />
    </>
  )
}

export const HistoryScreen = (): ReactElement => {
  const [deletedSessionId, setDeletedSessionId] = useState<string | null>(null)
  const query = useInfiniteQuery({
    ...useApi().history.listSessions.infiniteQueryOptions({}, { getNextPageParam: page => page.nextCursor }),
    subscribed: useIsFocused(),
  })
  const entries = useMemo(() => query.data?.pages.flatMap(page => page.entries) ?? [], [query.data])
  const fetchNextPage = useNextPage(query)
  return (
    <PageFrame>
      <SwipeList
        data={entries}
        renderItem={({ item, index }) => (
          <HistoryRow
            {...item}
            isFirstOfMonth={getMonthKey(item.localDate) !== getMonthKey(entries[index - 1]?.localDate)}
            onDelete={setDeletedSessionId}
          />
        )}
        initialNumToRender={8}
        windowSize={5}
        onEndReached={fetchNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={[pageStyles.column, styles.content]}
        ListHeaderComponent={<PageHeader title="History" subtitle="Every session you’ve done" />}
        ListEmptyComponent={
          <Stack gap="xl" style={styles.status}>
            <QueryGate query={query}>{() => <EmptyHistory />}</QueryGate>
          </Stack>
        }
        ListFooterComponent={
          query.isError && entries.length > 0 ? (
            <QueryGate query={{ data: undefined, error: query.error, refetch: fetchNextPage }}>{() => null}</QueryGate>
          ) : null
        }
      />
      {deletedSessionId !== null && (
        <DeleteSessionDialog sessionId={deletedSessionId} onClose={() => setDeletedSessionId(null)} />
      )}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  status: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.lg },
})
