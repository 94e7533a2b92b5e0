import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'

import type { Effect, SourceStatus, SpeechKind, Transition, Visibility } from './messages'

export const TICK_INTERVAL_MS = 100

/** The resources that the executor holds. */
type Devices = {
  sourceMode: HandsFreeMode | null
  /** A change of key restarts the source with a new counter. */
  sourceKey: string | null
  tickIntervalMs: number | null
  isAudioOpen: boolean
  isScreenAwake: boolean
}

export type DeviceState = {
  visibility: Visibility
  devices: Devices
  source: SourceStatus
  /** False until a source of the current mode has reported, and so has its permission. */
  hasSourceReported: boolean
  /** Null while nothing is being said. */
  speechKind: SpeechKind | null
}

export const INITIAL_SOURCE_STATUS: SourceStatus = {
  repCount: 0,
  isTracking: false,
  isProvisional: false,
  recognizedText: '',
  rejectedNumberCount: 0,
  isRejectingMovement: false,
  cameraHint: null,
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  visibility: 'closed',
  devices: { sourceMode: null, sourceKey: null, tickIntervalMs: null, isAudioOpen: false, isScreenAwake: false },
  source: INITIAL_SOURCE_STATUS,
  hasSourceReported: false,
  speechKind: null,
}

/** Returns `target` itself when `changes` holds no new value, so that the store notifies no subscriber. */
export const mergeChanges = <Target extends object>(target: Target, changes: Partial<Target>): Target => {
  for (const key in changes) if (changes[key] !== target[key]) return { ...target, ...changes }
  return target
}

type SourceRequest = { mode: HandsFreeMode; key: string; repCount: number }

export type DeviceRequest = {
  source: SourceRequest | null
  tickIntervalMs: number | null
  isScreenAwake: boolean
}

const canRunSource = (state: DeviceState, { mode, key }: SourceRequest): boolean => {
  if (state.visibility === 'closed') return false
  // Android reports its permission dialog as the background. Stopping then would ask again on return, endlessly.
  if (state.devices.sourceKey === key && !state.hasSourceReported) return true
  return state.visibility === 'foreground' && !(mode === 'voice' && state.speechKind === 'announcement')
}

/** Grants as much of `request` as `state.visibility` allows, and returns the effects that acquire and release it. */
export const reconcileDevices = <State extends DeviceState>(
  state: State,
  request: DeviceRequest
): Transition<State> => {
  const { visibility, devices: previous } = state
  const source = request.source && canRunSource(state, request.source) ? request.source : null
  const devices = mergeChanges(previous, {
    sourceMode: source && source.mode,
    sourceKey: source && source.key,
    tickIntervalMs: visibility === 'foreground' ? request.tickIntervalMs : null,
    isAudioOpen: visibility !== 'closed',
    isScreenAwake: visibility !== 'closed' && request.isScreenAwake,
  })
  if (devices === previous) return { state, effects: [] }

  const { sourceKey, tickIntervalMs, isAudioOpen, isScreenAwake } = devices
  const effects: Effect[] = []
  if (isAudioOpen !== previous.isAudioOpen) effects.push({ type: 'setAudioOpen', isAudioOpen })
  if (isScreenAwake !== previous.isScreenAwake) effects.push({ type: 'setScreenAwake', isScreenAwake })
  if (tickIntervalMs !== previous.tickIntervalMs) effects.push({ type: 'setTickInterval', tickIntervalMs })
  if (sourceKey === previous.sourceKey) return { state: { ...state, devices }, effects }
  effects.push(source ? { type: 'startSource', mode: source.mode, repCount: source.repCount } : { type: 'stopSource' })
  return {
    state: { ...state, devices, source: { ...INITIAL_SOURCE_STATUS, repCount: source?.repCount ?? 0 } },
    effects,
  }
}
