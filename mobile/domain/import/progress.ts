/** Receives a fraction from 0 to 1. The task awaits the result, so a listener can let a frame render. */
export type ProgressListener = (fraction: number) => void | Promise<void>

const BATCH_SIZE = 250

/** Maps the progress of one stage to the interval from `start` to `end` of the whole task. */
export const scaleProgress =
  (onProgress: ProgressListener | undefined, start: number, end: number): ProgressListener =>
  fraction =>
    onProgress?.(start + fraction * (end - start))

export const visitBatches = async <Item>(
  items: readonly Item[],
  onProgress: ProgressListener | undefined,
  visitBatch: (batch: Item[]) => void | Promise<void>
): Promise<void> => {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    await onProgress?.(offset / items.length)
    await visitBatch(items.slice(offset, offset + BATCH_SIZE))
  }
}

export const visitItems = <Item>(
  items: readonly Item[],
  onProgress: ProgressListener | undefined,
  visitItem: (item: Item) => void
): Promise<void> => visitBatches(items, onProgress, batch => batch.forEach(visitItem))
