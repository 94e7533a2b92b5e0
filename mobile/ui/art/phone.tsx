import type { ReactElement } from 'react'

import { FilledRect } from './primitives'

/** A phone in portrait orientation, 38 by 76, centered on the origin. */
export const Phone = (): ReactElement => (
  <>
    <FilledRect x={-19} y={-38} width={38} height={76} radius={8} color="text" />
    <FilledRect x={-17} y={-36} width={34} height={72} radius={6} color="onAccent" />
    <FilledRect x={-15.5} y={-34.5} width={31} height={69} radius={4.5} color="accent" />
    <FilledRect x={-5} y={-32} width={10} height={3} radius={1.5} color="onAccent" />
  </>
)
