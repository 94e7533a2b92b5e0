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
  const query = useQuery({
    ...useApi().progress.getPeriod.queryOptions(selection),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  })
  return { selection, setSelection, query }
}
