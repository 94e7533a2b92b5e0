import type { CameraHint } from '@/mobile/domain/counting/camera/camera-hint'
import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import type { VoiceCommand } from '@/mobile/domain/counting/voice/voice-language'
import type { Session } from '@/mobile/domain/session/session'
import type { SessionCommand } from '@/mobile/domain/session/session.commands'
import type { CountingFailure } from '@/mobile/services/counting-failure'
import type { FeedbackCue } from '@/mobile/services/feedback-cue'

/** `closed`: the screen is not mounted, or another one covers it. */
export type Visibility = 'foreground' | 'background' | 'closed'

/** Every utterance interrupts the one before it, and all but a `count` lower the trainee's music. */
export type SpeechKind =
  /** A rep number or a second of the countdown. */
  | 'count'
  | 'instruction'
  /** Opens a set or a rest. The microphone is closed until it ends. */
  | 'announcement'
  /** No rep number is spoken until it ends. */
  | 'priority'

export type Utterance = { kind: SpeechKind; text: string }

/** What the running source last reported. */
export type SourceStatus = {
  repCount: number
  /** The source is ready to count: the recognizer listens, a body is in view, or the phone has lain still. */
  isTracking: boolean
  /** The count rests on a partial result that the recognizer can still revise. */
  isProvisional: boolean
  recognizedText: string
  /** Numbers rejected since the last rep. */
  rejectedNumberCount: number
  isRejectingMovement: boolean
  cameraHint: CameraHint | null
}

/** `expectedSession` is the result of `command` on the workout's own copy of the session. */
export type Write = { command: SessionCommand; occurredAt: number; expectedSession: Session }

/** `isRetrying` is false for a permanent error. */
export type SaveFailure = { error: unknown; isRetrying: boolean }

export type Effect =
  /** Stops the running source first. */
  | { type: 'startSource'; mode: HandsFreeMode; repCount: number }
  | { type: 'stopSource' }
  | { type: 'setSourceCount'; repCount: number }
  | { type: 'setTickInterval'; tickIntervalMs: number | null }
  | { type: 'setAudioOpen'; isAudioOpen: boolean }
  | { type: 'setScreenAwake'; isScreenAwake: boolean }
  | { type: 'playHaptic'; cue: FeedbackCue }
  /** With `isDeferred`, these two wait until the current frame is painted. */
  | { type: 'playSound'; cue: FeedbackCue; isDeferred: boolean }
  | { type: 'speakUtterance'; utterance: Utterance; isDeferred: boolean }
  | { type: 'stopSpeech' }
  | { type: 'enqueueWrite'; write: Write }
  | { type: 'flushWrites' }
  | { type: 'discardWrites' }

/** What the system and the executor report. */
export type DeviceEvent =
  | { type: 'VisibilityChanged'; visibility: Visibility }
  | { type: 'Ticked' }
  | { type: 'SpeechEnded' }
  | { type: 'SourceReported'; status: Partial<SourceStatus> }
  | { type: 'CommandRecognized'; command: VoiceCommand }
  | { type: 'SourceFailed'; failure: CountingFailure }
  | { type: 'WriteFailed'; saveFailure: SaveFailure }
  | { type: 'WritesDrained' }

/** The runtime adds this to every event, so that a reducer reads no service. */
export type EventContext = { time: number; monotonicTime: number; isScreenReaderEnabled: boolean }

export type Transition<State> = { state: State; effects: Effect[] }

export type Reducer<State, Event> = (state: State, event: Event & { context: EventContext }) => Transition<State>
