import { useState } from 'react'

import type { ProgressListener } from '@/mobile/domain/import/progress'

export type TaskProgress = { task: 'reading' | 'storing'; fraction: number }

type TaskProgressTracker = {
  progress: TaskProgress | null
  trackProgress: (task: TaskProgress['task']) => ProgressListener
  clearProgress: () => void
}

/** The longest that a task keeps the JavaScript thread between two frames, beyond one batch. */
const TIME_SLICE_MS = 50

export const useTaskProgress = (): TaskProgressTracker => {
  const [progress, setProgress] = useState<TaskProgress | null>(null)
  return {
    progress,
    clearProgress: () => setProgress(null),
    trackProgress: task => {
      setProgress({ task, fraction: 0 })
      let sliceStartedAt = performance.now()
      return async fraction => {
        if (performance.now() - sliceStartedAt < TIME_SLICE_MS) return
        setProgress({ task, fraction })
        await new Promise(resolve => setTimeout(resolve))
        sliceStartedAt = performance.now()
      }
    },
  }
}
