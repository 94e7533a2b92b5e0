/** Starts `operation` and discards its error, thrown or rejected. For effects whose failure the app cannot act on. */
export const runBestEffort = (operation: () => unknown): void => {
  new Promise(resolve => resolve(operation())).catch(() => {})
}
