import type { ReactElement } from 'react'
import { View, type Animated } from 'react-native'
import { G } from 'react-native-svg'

import { IllustrationCanvas, RotatingLayer } from './canvas'
import { Figure, Limb } from './figure'
import { createArcPath, type Disc } from './geometry'
import { MatScene } from './mat-scene'
import { createSitUpPose, SIT_UP_HIP_HEIGHT } from './poses'
import { FilledDisc, FilledPath, StrokedPath } from './primitives'

const LYING_POSE = createSitUpPose(0, 'crossed')
const RAISED_ANGLE = 66
/** The upper body turns as one piece, so it keeps the curl of this angle throughout. */
const CURL_ANGLE = 30
const CURLED_POSE = createSitUpPose(CURL_ANGLE, 'crossed')
const LYING_ROTATION = `${-CURL_ANGLE}deg`
const RAISED_ROTATION = `${RAISED_ANGLE - CURL_ANGLE}deg`
const SCENE = { hipX: 172, matY: 178, scale: 1.55 }
const HIP_Y = SCENE.matY - SIT_UP_HIP_HEIGHT * SCENE.scale
const UPPER_BODY_DISC: Disc = [SCENE.hipX, HIP_Y, 150]
const ARROW_RADIUS = 101
const ARROW_END_ANGLE = 237

const FRONT_TORSO_PATH = 'M-14 -9H14L11 27Q0 31 -11 27Z'
const FRONT_ARM_PATHS = ['M-17 -5L-19 17L7 1', 'M17 -5L19 17L-7 1']

/** A front view of the chest, since the side view hides one arm. */
const CrossedArmsInset = (): ReactElement => (
  <>
    <FilledDisc disc={[0, 0, 38]} color="accentSurface" />
    <FilledDisc disc={[0, -20, 8.5]} color="text" />
    <FilledPath path={FRONT_TORSO_PATH} color="text" />
    {FRONT_ARM_PATHS.map(path => (
      <G key={path}>
        <StrokedPath path={path} color="onAccent" width={9.5} />
        <StrokedPath path={path} color="accent" width={7} />
      </G>
    ))}
  </>
)

/** `elevation` runs from 0, lying, to 1, raised. Without it the figure is raised. */
export const FormIllustration = ({ elevation }: { elevation?: Animated.Value }): ReactElement => (
  <View>
    <IllustrationCanvas>
      <MatScene {...SCENE}>
        <Figure pose={LYING_POSE} color="track" />
        <Limb joints={CURLED_POSE.legs[0]} color="text" />
        <StrokedPath path={createArcPath([0, 0, ARROW_RADIUS], 195, ARROW_END_ANGLE)} color="accentGraphic" width={2} />
        <G transform={`rotate(${ARROW_END_ANGLE}) translate(${ARROW_RADIUS} 0)`}>
          <StrokedPath path="M-5.3 -5.5L0 0L4.7 -6" color="accentGraphic" width={2} />
        </G>
      </MatScene>
      <G transform="translate(270 42)">
        <CrossedArmsInset />
      </G>
    </IllustrationCanvas>
    <RotatingLayer
      disc={UPPER_BODY_DISC}
      angle={
        elevation?.interpolate({ inputRange: [0, 1], outputRange: [LYING_ROTATION, RAISED_ROTATION] }) ??
        RAISED_ROTATION
      }
    >
      <G transform={`translate(${SCENE.hipX} ${HIP_Y}) scale(${SCENE.scale})`}>
        <Figure pose={CURLED_POSE} hasLegs={false} color="text" foregroundArmColor="accent" />
      </G>
    </RotatingLayer>
  </View>
)
