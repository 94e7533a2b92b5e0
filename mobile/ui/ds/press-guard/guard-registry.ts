export const PRESS_GUARD_MS = 500

/** A smaller shift is less than the gap between two controls, so it cannot bring another one under the finger. */
const MIN_SHIFT_DISTANCE = 4

/** The edges ignore scrolling. `scrollOffset` and `maxScrollOffset` are those of the enclosing scroll view. */
export type Bounds = Record<'left' | 'top' | 'right' | 'bottom' | 'scrollOffset' | 'maxScrollOffset', number>

type Control = {
  /** Returns null while a dialog or another screen covers the control. */
  measureBounds: () => Bounds | null
  onGuardChange: (isGuarded: boolean) => void
}

type Entry = Control & { bounds: Bounds | null; isGuarded: boolean; timer?: ReturnType<typeof setTimeout> }

export type Registration = {
  /** Returns false if the control has to ignore the press. */
  acceptPress: () => boolean
  unregisterControl: () => void
}

type GuardRegistry = {
  registerControl: (control: Control) => Registration
  /** Measures every control after the current commit, and guards those that have appeared or moved. */
  scheduleLayoutCheck: () => void
  /** Guards the controls within `height` of the window's top edge, which a toast has uncovered. */
  guardTopEdge: (height: number) => void
}

const coversNewArea = (previous: Bounds, current: Bounds): boolean => {
  // Content that shrinks while it is scrolled to its end moves down by the difference.
  const isScrolledToEnd = current.maxScrollOffset - current.scrollOffset < MIN_SHIFT_DISTANCE
  const scrollShift = isScrolledToEnd ? Math.max(0, previous.maxScrollOffset - current.maxScrollOffset) : 0
  const shiftDistance = Math.max(
    previous.left - current.left,
    previous.top - current.top,
    current.right - previous.right,
    current.bottom + scrollShift - previous.bottom
  )
  return shiftDistance >= MIN_SHIFT_DISTANCE
}

const setGuarded = (entry: Entry, isGuarded: boolean): void => {
  clearTimeout(entry.timer)
  if (entry.isGuarded === isGuarded) return
  entry.isGuarded = isGuarded
  entry.onGuardChange(isGuarded)
}

const startGuardPeriod = (entry: Entry): void => {
  setGuarded(entry, true)
  entry.timer = setTimeout(() => setGuarded(entry, false), PRESS_GUARD_MS)
}

const isNearTopEdge = ({ top, bottom, scrollOffset }: Bounds, height: number): boolean =>
  top - scrollOffset < height && bottom > scrollOffset

/**
 * A control is guarded while it is covered, and for `PRESS_GUARD_MS` after it mounts, is uncovered or moves. A move
 * does not guard the control that took the last press, since another press on it is deliberate.
 */
export const createGuardRegistry = (): GuardRegistry => {
  const entries = new Set<Entry>()
  let lastPressedEntry: Entry | undefined
  let isCheckScheduled = false

  const checkEntry = (entry: Entry): void => {
    const previous = entry.bounds
    const current = entry.measureBounds()
    entry.bounds = current
    if (!current) setGuarded(entry, true)
    else if (!previous || (entry !== lastPressedEntry && coversNewArea(previous, current))) startGuardPeriod(entry)
  }

  const scheduleLayoutCheck = (): void => {
    if (isCheckScheduled) return
    isCheckScheduled = true
    queueMicrotask(() => {
      isCheckScheduled = false
      entries.forEach(checkEntry)
    })
  }

  return {
    scheduleLayoutCheck,
    guardTopEdge: height =>
      entries.forEach(entry => {
        checkEntry(entry)
        if (entry !== lastPressedEntry && entry.bounds && isNearTopEdge(entry.bounds, height)) startGuardPeriod(entry)
      }),
    registerControl: control => {
      const entry: Entry = { ...control, bounds: null, isGuarded: false }
      entries.add(entry)
      setGuarded(entry, true)
      scheduleLayoutCheck()
      return {
        acceptPress: () => {
          if (!entry.isGuarded) lastPressedEntry = entry
          return !entry.isGuarded
        },
        unregisterControl: () => {
          clearTimeout(entry.timer)
          entries.delete(entry)
        },
      }
    },
  }
}

export const { guardTopEdge, registerControl, scheduleLayoutCheck } = createGuardRegistry()
