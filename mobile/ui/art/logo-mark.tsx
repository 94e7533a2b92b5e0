import type { ReactElement } from 'react'

import { SquareCanvas } from './canvas'
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from './logo-geometry'
import { FilledPath } from './primitives'

export const LogoMark = ({ size }: { size: number }): ReactElement => (
  <SquareCanvas size={size} viewBoxSize={LOGO_VIEW_BOX_SIZE}>
    <FilledPath path={LOGO_PATH} color="accent" />
  </SquareCanvas>
)
