export * from './icon-button'
export * from './labeled-buttons'
export * from './touchable'
