export * from './icon-button'
export * from './labelled-buttons'
export * from './touchable'
