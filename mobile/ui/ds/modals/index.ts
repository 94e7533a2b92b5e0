export * from './destructive-dialog'
export * from './dialog'
export { useAutoFocus } from './use-auto-focus'
