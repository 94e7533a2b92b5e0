import type { CountMode } from '@/mobile/domain/counting/rep-counter'

import type { DeviceEvent } from './runtime/messages'
import type { WorkoutDialog } from './workout-state'

/** What the trainee does on the screen. */
export type ScreenEvent =
  | { type: 'CounterTouched' }
  | { type: 'UndoPressed' }
  | { type: 'FinishPressed' }
  | { type: 'SkipPressed' }
  | { type: 'ExtendPressed' }
  | { type: 'ReopenPressed' }
  | { type: 'ResumePressed' }
  | { type: 'BackPressed' }
  | { type: 'CorrectionSaved'; reps: number }
  | { type: 'CountModeChosen'; countMode: CountMode }
  | { type: 'TouchUnlocked' }
  | { type: 'DialogOpened'; dialog: WorkoutDialog }
  | { type: 'DialogClosed' }
  | { type: 'FailureDismissed' }
  | { type: 'QuitConfirmed' }
  | { type: 'RetryPressed' }
  | { type: 'DiscardConfirmed' }

export type WorkoutEvent = ScreenEvent | DeviceEvent
