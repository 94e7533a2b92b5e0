import { useIsFocused } from '@react-navigation/native'
import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query'
import { useEffectEvent, useLayoutEffect } from 'react'

import { NO_ERROR_TOAST } from './query-client'

/**
 * A mutation whose result or error the screen shows itself. No refetch updates that outcome, so it is dropped when the
 * trainee leaves the screen, and when `stateKey`, which identifies the state that it describes, changes.
 */
export const useInlineMutation = <Data, Failure, Variables, Context>(
  options: UseMutationOptions<Data, Failure, Variables, Context>,
  stateKey?: string
): UseMutationResult<Data, Failure, Variables, Context> => {
  const mutation = useMutation({ ...options, ...NO_ERROR_TOAST })
  const isFocused = useIsFocused()
  const resetOutcome = useEffectEvent(() => {
    if (mutation.isSuccess || mutation.isError) mutation.reset()
  })
  useLayoutEffect(() => {
    if (!isFocused) resetOutcome()
  }, [isFocused])
  useLayoutEffect(() => resetOutcome(), [stateKey])
  return mutation
}
