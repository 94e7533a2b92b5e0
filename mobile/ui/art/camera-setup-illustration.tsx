import type { ReactElement } from 'react'

import { IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { MatScene } from './mat-scene'
import { createSitUpPose } from './poses'
import { FilledDisc, FilledPath, FilledRect, Label, StrokedPath } from './primitives'

const POSE = createSitUpPose(38, 'crossed')
const [HIP, , SHOULDER] = POSE.torso
const [[, KNEE]] = POSE.legs
const KEYPOINTS = [SHOULDER, HIP, KNEE]
const SKELETON_PATH = `M${KEYPOINTS.map(([x, y]) => `${x} ${y}`).join('L')}`

export const CameraSetupIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <FilledPath path="M62 6H258Q264 6 264 12V106L176 166H144L56 106V12Q56 6 62 6Z" color="accentSurface" />
    <StrokedPath
      path="M56 22V12Q56 6 62 6H72M248 6H258Q264 6 264 12V22M264 90V100Q264 106 258 106H248M72 106H62Q56 106 56 100V90"
      color="accentGraphic"
    />
    <MatScene hipX={167} matY={92} scale={0.88}>
      <Figure pose={POSE} color="text" />
      <StrokedPath path={SKELETON_PATH} color="outline" width={2} />
      {KEYPOINTS.map(([x, y]) => (
        <FilledDisc key={x} disc={[x, y, 4.5]} color="accent" />
      ))}
    </MatScene>
    <StrokedPath path="M140 186L135 195M180 186L185 195" color="outline" />
    <FilledRect x={128} y={156} width={64} height={34} radius={7} color="text" />
    <FilledRect x={131} y={159} width={58} height={28} radius={4} color="accent" />
    <StrokedPath path="M160 110V148M155 115L160 110L165 115M155 143L160 148L165 143" color="accentGraphic" width={2} />
    <Label text="2 m" x={184} y={136} fontSize={20} color="text" />
  </IllustrationCanvas>
)
