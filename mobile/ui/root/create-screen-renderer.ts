import { createElement, type ComponentType, type ReactElement } from 'react'

/**
 * Returns the `children` of a `Screen`. Unlike its `component`, a new render function renders the screen again, so a
 * navigator that calls `useActiveLocale` translates its screens without remounting them.
 */
export const createScreenRenderer =
  <Props extends object>(component: ComponentType<Props>) =>
  (props: Props): ReactElement =>
    createElement(component, props)
