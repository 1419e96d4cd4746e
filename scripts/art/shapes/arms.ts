// The exercise figure's arm, lowered to the side and resized for each body shape.
import { MathUtils, Vector3 } from 'three';
import { BODY_VOLUMES } from '../figure/bodyVolumes';
import { JOINTS } from '../figure/skeleton';
import { defineCapsule, defineEllipsoid } from '../figure/volume';
import { blendShapes, computeSmoothUnion, type DistanceFunction } from '../geometry/distanceShapes';
import { createAxisRotation, type Triple, X_AXIS, Z_AXIS } from '../geometry/math';

export interface ArmOptions {
  shoulder: Triple;
  /** Degrees between the arm and the vertical. */
  abduction: number;
  /** Size relative to the exercise figure. */
  scale: number;
  /** Radius of the smooth upper arm, before `scale`. */
  radius: number;
  /** 1 shows the figure's muscles, 0 only the smooth arm. */
  definition: number;
}

const BIND_ABDUCTION = 55;
/** Degrees. Brings the hands of the slightly bent arms back beside the thighs. */
const BACKWARD_TILT = 6;

const getMuscularDistance = blendShapes(
  BODY_VOLUMES.filter(({ part }) => part === 'upperArm' || part === 'forearm'),
);
const getHandDistance = blendShapes(
  BODY_VOLUMES.filter(({ part }) => /^(hand|thumb|finger)/.test(part)),
);

export function createArm(options: ArmOptions): DistanceFunction {
  const { shoulder, abduction, scale, radius, definition } = options;
  const getSmoothDistance = createSmoothArm(radius);
  const rotation = createAxisRotation(Z_AXIS, BIND_ABDUCTION - abduction).multiply(
    createAxisRotation(X_AXIS, -BACKWARD_TILT),
  );
  const point = new Vector3();
  return (worldX, worldY, worldZ) => {
    const { x, y, z } = point
      .set(worldX - shoulder[0], worldY - shoulder[1], worldZ - shoulder[2])
      .divideScalar(scale)
      .applyQuaternion(rotation)
      .add(JOINTS.shoulder);
    const armDistance = MathUtils.lerp(
      getSmoothDistance(x, y, z),
      getMuscularDistance(x, y, z),
      definition,
    );
    return scale * computeSmoothUnion(armDistance, getHandDistance(x, y, z), 0.014);
  };
}

function createSmoothArm(radius: number): DistanceFunction {
  const { shoulder, elbow, wrist } = JOINTS;
  const getUpperArmPoint = (fraction: number): Vector3 => shoulder.clone().lerp(elbow, fraction);
  const getForearmPoint = (fraction: number): Vector3 => elbow.clone().lerp(wrist, fraction);
  const elbowRadius = 0.012 + radius * 0.5;
  const forearmRadius = 0.014 + radius * 0.54;
  const wristRadius = 0.017 + radius * 0.14;
  return blendShapes([
    defineCapsule(
      'upperArm',
      getUpperArmPoint(0.05),
      elbow,
      [0.026 + radius * 0.55, elbowRadius],
      0.02,
    ),
    defineEllipsoid(
      'upperArm',
      getUpperArmPoint(-0.1),
      getUpperArmPoint(1.1),
      [radius * 0.93, radius],
      0.012,
    ),
    defineCapsule('forearm', elbow, wrist, [elbowRadius * 0.9, wristRadius], 0.006),
    defineEllipsoid(
      'forearm',
      getForearmPoint(-0.2),
      getForearmPoint(0.8),
      [forearmRadius, forearmRadius],
      0.01,
    ),
  ]);
}
