export * from './fitted-numeral'
export * from './icon'
export * from './rich-paragraph'
export * from './text'
