import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useApi } from '@/mobile/ui/data/api-context'

import type { PeriodReport } from './period-text'

type PeriodSelection = Pick<PeriodReport, 'type' | 'periodsAgo'>

export type PeriodState = {
  selection: PeriodSelection
  setSelection: (selection: PeriodSelection) => void
  query: UseQueryResult<PeriodReport, unknown>
}

export const usePeriodReport = (): PeriodState => {
  const [selection, setSelection] = useState<PeriodSelection>({ type: 'week', periodsAgo: 0 })
  const { getPeriod } = useApi().progress
  const subscribed = useIsFocused()
  const query = useQuery({ ...getPeriod.queryOptions(selection), placeholderData: keepPreviousData, subscribed })
  // Only this period's cost grows with the history, so it is prefetched after the selected one.
  useQuery({
    ...getPeriod.queryOptions({ type: 'allTime', periodsAgo: 0 }),
    enabled: query.isSuccess && !query.isFetching,
    notifyOnChangeProps: [],
    subscribed,
  })
  return { selection, setSelection, query }
}
