const TAP_DEBOUNCE_MS = 400

export const isTapAccepted = (lastAcceptedMs: number, timestampMs: number): boolean =>
  timestampMs - lastAcceptedMs >= TAP_DEBOUNCE_MS
