import type { Bounds } from './guard-registry'

/** The layout properties of React Native's DOM node API, which every host view has. */
export type LayoutElement = Record<
  'offsetLeft' | 'offsetTop' | 'offsetWidth' | 'offsetHeight' | 'scrollTop' | 'scrollHeight' | 'clientHeight',
  number
> & { offsetParent: LayoutElement | null }

type Origin = Omit<Bounds, 'right' | 'bottom'>

const ROOT_ORIGIN: Origin = { left: 0, top: 0, scrollOffset: 0, maxScrollOffset: 0 }

/** Controls share most of their ancestors, and each property is a native call. It lasts for one layout check. */
const originCache = new Map<LayoutElement, Origin>()

const getOrigin = (ancestor: LayoutElement | null): Origin => {
  if (!ancestor) return ROOT_ORIGIN
  const cachedOrigin = originCache.get(ancestor)
  if (cachedOrigin) return cachedOrigin
  const parentOrigin = getOrigin(ancestor.offsetParent)
  const origin = {
    left: parentOrigin.left + ancestor.offsetLeft,
    top: parentOrigin.top + ancestor.offsetTop,
    scrollOffset: Math.max(parentOrigin.scrollOffset, ancestor.scrollTop),
    maxScrollOffset: Math.max(parentOrigin.maxScrollOffset, ancestor.scrollHeight - ancestor.clientHeight),
  }
  if (originCache.size === 0) queueMicrotask(() => originCache.clear())
  originCache.set(ancestor, origin)
  return origin
}

/** Unlike `getBoundingClientRect`, offsets do not change with scrolling or a transform. */
export const measureView = (view: LayoutElement): Bounds => {
  const origin = getOrigin(view.offsetParent)
  const left = origin.left + view.offsetLeft
  const top = origin.top + view.offsetTop
  return { ...origin, left, top, right: left + view.offsetWidth, bottom: top + view.offsetHeight }
}
