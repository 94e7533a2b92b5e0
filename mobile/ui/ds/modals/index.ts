export * from './destructive-dialog'
export * from './dialog'
