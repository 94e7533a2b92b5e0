import { useApi } from './api-context'
import { useInlineMutation } from './use-inline-mutation'

type HealthOptIn = { enableSync: (sessionId?: string) => void; isPending: boolean; accessError: unknown }

export const useHealthOptIn = (): HealthOptIn => {
  const { mutate, isPending, error } = useInlineMutation(useApi().health.enableSync.mutationOptions())
  return { enableSync: sessionId => mutate({ sessionId }), isPending, accessError: error }
}
