export { guardTopEdge, scheduleLayoutCheck } from './guard-registry'
export { ModalLayer } from './modal-layer'
export * from './use-press-guard'
