/** All that leaves the device about a JavaScript error. */
export type CrashReport = {
  /** The classes of the error and its causes, outermost first, such as `TRPCError > ZodError`. */
  errorClass: string
  operation: string
  /** The frames of the innermost error that has any. */
  stackFrames: string[]
}

/** Bounds the traversal of a cyclic `cause` chain. */
const MAX_CHAIN_LENGTH = 8
const CLASS_NAME_PATTERN = /^[A-Za-z_$]+$/
/** A V8 or Hermes frame that ends in a line and column, or is native. */
const STACK_FRAME_PATTERN = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/

const getErrorChain = (error: unknown): Error[] => {
  const chain: Error[] = []
  for (let current = error; current instanceof Error && chain.length < MAX_CHAIN_LENGTH; current = current.cause) {
    chain.push(current)
  }
  return chain
}

/** Some subclasses, such as `DrizzleQueryError`, leave `name` as `Error`. */
const getClassName = (error: Error): string =>
  [error.name, error.constructor.name].find(name => name !== 'Error' && CLASS_NAME_PATTERN.test(name)) ?? 'Error'

/** Drops every message, because database and validation errors quote their input in it. */
export const sanitizeError = (error: unknown, operation: string): CrashReport => {
  const chain = getErrorChain(error)
  // A stack starts with the message, whose later lines can have the form of a frame.
  const messageLines = new Set(chain.flatMap(({ message }) => String(message).split('\n')))
  const frameLists = chain.map(({ stack }) =>
    String(stack)
      .split('\n')
      .filter(line => STACK_FRAME_PATTERN.test(line) && !messageLines.has(line))
  )
  return {
    errorClass: chain.map(getClassName).join(' > ') || 'NonError',
    operation,
    stackFrames: frameLists.findLast(frames => frames.length > 0) ?? [],
  }
}
