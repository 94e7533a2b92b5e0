import type { LiveActivityState } from '@/mobile/domain/widget/live-activity-state'

export type LiveActivity = {
  /** Leaves exactly one activity showing `state`, adopting one left by an earlier process. */
  showActivity: (state: LiveActivityState) => Promise<void>
  /** Ends every activity, including those left by an earlier process. */
  endActivity: () => Promise<void>
}
