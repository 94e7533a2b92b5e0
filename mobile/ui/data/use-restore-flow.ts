import { useMutation } from '@tanstack/react-query'
import { createStore } from 'zustand'

import type { RestoreSource } from '@/mobile/api/recovery/restore-source'
import { rethrowAs } from '@/mobile/domain/app-error'
import { useRootNavigation } from '@/mobile/ui/navigation/routes'

import { useServices } from './services-context'

type Selection = { source: RestoreSource | null; selectionNumber: number }

/** What the Restore screen shows. A picked file is not serializable, so it cannot be a route parameter. */
export const restoreSelectionStore = createStore<Selection>(() => ({ source: null, selectionNumber: 0 }))

type RestoreFlow = { previewSource: (source: RestoreSource) => void; pickBackup: () => void; isPicking: boolean }

export const useRestoreFlow = (): RestoreFlow => {
  const { fileExchange } = useServices()
  const navigation = useRootNavigation()
  const previewSource = (source: RestoreSource): void => {
    restoreSelectionStore.setState(({ selectionNumber }) => ({ source, selectionNumber: selectionNumber + 1 }))
    navigation.navigate('Restore')
  }
  const { mutate, isPending } = useMutation({
    mutationFn: () => fileExchange.pickFile().catch(rethrowAs('fileUnreadable')),
    onSuccess: file => file && previewSource(file),
  })
  return { previewSource, pickBackup: () => mutate(), isPicking: isPending }
}
