/** Receives a fraction from 0 to 1. The task awaits the result, so a listener can let a frame render. */
export type ProgressListener = (fraction: number) => void | Promise<void>

const ITEMS_PER_REPORT = 1000

/** Maps the progress of one stage to the interval from `start` to `end` of the whole task. */
export const scaleProgress =
  (onProgress: ProgressListener | undefined, start: number, end: number): ProgressListener =>
  fraction =>
    onProgress?.(start + fraction * (end - start))

export const visitWithProgress = async <Item>(
  items: readonly Item[],
  onProgress: ProgressListener | undefined,
  visitItem: (item: Item) => void
): Promise<void> => {
  for (let offset = 0; offset < items.length; offset += ITEMS_PER_REPORT) {
    await onProgress?.(offset / items.length)
    for (const item of items.slice(offset, offset + ITEMS_PER_REPORT)) visitItem(item)
  }
}
