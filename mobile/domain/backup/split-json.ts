// `JSON.parse` can need a hundred times the size of its text, so a file is never parsed whole. It is cut into records,
// the outermost objects inside its root, and each is parsed only when it is about to be validated.

const MAX_DEPTH = 32
/** Twice the length of a session with the most sets, indented by eight spaces. */
const MAX_RECORD_LENGTH = 100_000
const MAX_RECORD_COUNT = 200_000
/** Applies to all text outside the records. */
const MAX_ROOT_LENGTH = 2_000_000

const [QUOTE, BACKSLASH, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] = Array.from('"\\{}[]', character =>
  character.charCodeAt(0)
)

type Span = { start: number; end: number }

export type SplitJson = {
  /** The root object, with a placeholder for each record. */
  root: Record<string, unknown>
  /** Parses the record for which `value` stands. Any other value is returned as it is. */
  resolveValue: (value: unknown) => unknown
}

/** The index of the quote that closes the string opened at `quoteIndex`, or one past the end of `text`. */
const findStringEnd = (text: string, quoteIndex: number): number => {
  let index = quoteIndex + 1
  for (; index < text.length; index += 1) {
    const code = text.charCodeAt(index)
    if (code === QUOTE) break
    if (code === BACKSLASH) index += 1
  }
  return index
}

/** Throws a `RangeError` as soon as `text` exceeds a limit. It does not check the syntax. */
export const findRecordSpans = (text: string): Span[] => {
  const spans: Span[] = []
  let depth = 0
  /** The depth outside the open record, or 0 when none is open. */
  let recordDepth = 0
  let recordStart = 0
  let recordsLength = 0
  let endLimit = MAX_ROOT_LENGTH
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index)
    if (code === QUOTE) {
      index = findStringEnd(text, index)
    } else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
      if (code === OPEN_BRACE && depth > 0 && recordDepth === 0) {
        recordDepth = depth
        recordStart = index
        endLimit = index + MAX_RECORD_LENGTH
      }
      depth += 1
    } else if (code === CLOSE_BRACE || code === CLOSE_BRACKET) {
      depth -= 1
      if (depth > 0 && depth === recordDepth) {
        spans.push({ start: recordStart, end: index + 1 })
        recordDepth = 0
        recordsLength += index + 1 - recordStart
        endLimit = recordsLength + MAX_ROOT_LENGTH
      }
    }
    if (index > endLimit || depth > MAX_DEPTH || spans.length > MAX_RECORD_COUNT) {
      throw new RangeError(`text exceeds a limit at index ${index}, depth ${depth} and record ${spans.length}`)
    }
  }
  return spans
}

/** `text` starts with a brace. Throws a `RangeError` past a limit; it and `resolveValue` throw a `SyntaxError`. */
export const splitJson = (text: string): SplitJson => {
  const spans = findRecordSpans(text)
  const rootParts = spans.map(({ start }, index) => `${text.slice(spans[index - 1]?.end, start)}{"index":${index}}`)
  return {
    root: JSON.parse(rootParts.join('') + text.slice(spans.at(-1)?.end)) as SplitJson['root'],
    resolveValue: value => {
      const span = value instanceof Object && 'index' in value ? spans[Number(value.index)] : undefined
      return span ? JSON.parse(text.slice(span.start, span.end)) : value
    },
  }
}
