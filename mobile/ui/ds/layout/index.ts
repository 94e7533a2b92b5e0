export * from './flex'
export * from './page'
export * from './page-header'
export * from './use-window-class'
