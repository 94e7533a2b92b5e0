export * from './icon-button'
export * from './labelled-buttons'
export * from './touchable'
export * from './use-press-guard'
