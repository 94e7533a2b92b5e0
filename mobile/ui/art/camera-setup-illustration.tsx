import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { G } from 'react-native-svg'

import { FittedCanvas, IllustrationCanvas } from './canvas'
import { Figure } from './figure'
import { createPolylinePath } from './geometry'
import { MatScene } from './mat-scene'
import { Phone } from './phone'
import { createSitUpPose } from './poses'
import { FilledDisc, FilledPath, Label, StrokedPath } from './primitives'

const POSE = createSitUpPose(38, 'crossed')
const [HIP, , SHOULDER] = POSE.torso
const [[, KNEE]] = POSE.legs
const KEYPOINTS = [SHOULDER, HIP, KNEE]
const SKELETON_PATH = createPolylinePath(KEYPOINTS)

const CameraSetupScene = (): ReactElement => (
  <>
    <FilledPath
      path="M62 6H258Q264 6 264 12V100Q264 105 259 108L170 166H150L61 108Q56 105 56 100V12Q56 6 62 6Z"
      color="accentSurface"
    />
    <StrokedPath
      path="M56 22V12Q56 6 62 6H72M248 6H258Q264 6 264 12V22M264 90V100Q264 106 258 106H248M72 106H62Q56 106 56 100V90"
      color="accentGraphic"
    />
    <MatScene hipX={167} matY={92} scale={0.88}>
      <Figure pose={POSE} color="text" />
      <StrokedPath path={SKELETON_PATH} color="accent" />
      {KEYPOINTS.map(([x, y]) => (
        <G key={x}>
          <FilledDisc disc={[x, y, 6]} color="onAccent" />
          <FilledDisc disc={[x, y, 4]} color="accent" />
        </G>
      ))}
    </MatScene>
    <FilledPath path="M190 162L211 195H190Z" color="outline" />
    <G transform="translate(160 175) rotate(-90)">
      <Phone />
    </G>
    <G transform="translate(162 182) scale(0.3)">
      <Figure pose={POSE} color="onAccent" />
    </G>
    <StrokedPath path="M100 195H220" color="outline" width={2} />
    <StrokedPath path="M160 106V147M155 111L160 106L165 111M155 142L160 147L165 142" color="accentGraphic" width={2} />
    <Label
      text={t({ message: '2 m', comment: 'Two metres, in a drawing.' })}
      x={184}
      y={133}
      fontSize={20}
      color="text"
    />
  </>
)

export const CameraSetupIllustration = (): ReactElement => (
  <IllustrationCanvas>
    <CameraSetupScene />
  </IllustrationCanvas>
)

/** Fits its parent, without the empty margins at the sides. */
export const FittedCameraSetupIllustration = (): ReactElement => (
  <FittedCanvas viewBox="52 0 216 200">
    <CameraSetupScene />
  </FittedCanvas>
)
