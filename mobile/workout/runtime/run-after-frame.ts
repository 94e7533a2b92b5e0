/** Keeps `task` out of the frame that paints a rep. */
export const runAfterFrame = (task: () => void): void => void requestAnimationFrame(() => setTimeout(task, 0))
