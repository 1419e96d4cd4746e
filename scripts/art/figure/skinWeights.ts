// Bone weights: each vertex copies the nearest volume's bones, then the weights diffuse over the
// surface. Diffusion follows mesh edges, so it cannot leak from an arm to the ribs.
import { Vector3 } from 'three';
import { computeSmoothstep } from '../geometry/math';
import { type Adjacency, mapVertices, smoothVertexValues } from '../geometry/mesh';
import { BODY_VOLUMES } from './bodyVolumes';
import { type Bone, BONE_COUNT, getBoneIndex, JOINTS } from './skeleton';
import type { BodyPart } from './volume';

export const INFLUENCES_PER_VERTEX = 6;
const DIFFUSION_ITERATION_COUNT = 70;
const BODY_DIFFUSION_STRENGTH = 0.9;
/** Hands need narrow transitions between phalanges. */
const HAND_DIFFUSION_STRENGTH = 0.04;
const HAND_MINIMUM_X = JOINTS.wrist.x + 0.01;

/** [weight 0, weight 1] edges: bind coordinates on the trunk, distances from a joint on limbs. */
const RAMPS = {
  thigh: [1.03, 0.79],
  waist: [1, 1.14],
  chest: [1.14, 1.32],
  girdleX: [0.04, 0.18],
  girdleY: [1.32, 1.47],
  upperArm: [0.05, 0.2],
  forearmTwist: [0.05, 0.22],
  toes: [-0.015, 0.015],
} as const;

/** Both arrays hold INFLUENCES_PER_VERTEX entries per vertex, by descending weight. */
export interface SkinWeights {
  boneIndices: Uint8Array;
  boneWeights: Float32Array;
}

type BoneWeights = [Bone, number][];

export function computeSkinWeights(positions: Float32Array, adjacency: Adjacency): SkinWeights {
  const vertexCount = positions.length / 3;
  const denseWeights = new Float32Array(vertexCount * BONE_COUNT);
  const point = new Vector3();
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    point.fromArray(positions, vertex * 3);
    const side = point.x > 0 ? 'left' : 'right';
    point.x = Math.abs(point.x);
    for (const [bone, weight] of getPartWeights(findNearestPart(point), point)) {
      denseWeights[vertex * BONE_COUNT + getBoneIndex(bone, side)] += weight;
    }
  }
  const strengths = mapVertices(positions, (x) =>
    Math.abs(x) > HAND_MINIMUM_X ? HAND_DIFFUSION_STRENGTH : BODY_DIFFUSION_STRENGTH,
  );
  const options = { adjacency, strengths, iterationCount: DIFFUSION_ITERATION_COUNT };
  return selectLargestWeights(smoothVertexValues(denseWeights, options));
}

function findNearestPart({ x, y, z }: Vector3): BodyPart {
  let nearestPart: BodyPart = 'torso';
  let nearestDistance = Infinity;
  for (const volume of BODY_VOLUMES) {
    const distance = volume.getDistance(x, y, z);
    if (distance < nearestDistance) [nearestPart, nearestDistance] = [volume.part, distance];
  }
  return nearestPart;
}

function getPartWeights(part: BodyPart, point: Vector3): BoneWeights {
  switch (part) {
    case 'torso':
    case 'thigh':
      return getTorsoWeights(point);
    case 'upperArm':
      return splitWeight(
        'upperArmRoot',
        'upperArm',
        computeSmoothstep(...RAMPS.upperArm, point.distanceTo(JOINTS.shoulder)),
      );
    case 'forearm':
      return splitWeight(
        'forearm',
        'forearmTwist',
        computeSmoothstep(...RAMPS.forearmTwist, point.distanceTo(JOINTS.elbow)),
      );
    case 'foot':
      return splitWeight(
        'foot',
        'toes',
        computeSmoothstep(...RAMPS.toes, point.z - JOINTS.ballOfFoot.z),
      );
    default:
      return [[part, 1]];
  }
}

function splitWeight(proximal: Bone, distal: Bone, distalWeight: number): BoneWeights {
  return [
    [proximal, 1 - distalWeight],
    [distal, distalWeight],
  ];
}

/** Ramps along the spine. The girdle ramp covers the scapula and the outer chest. */
function getTorsoWeights({ x, y }: Vector3): BoneWeights {
  const abovePelvis = computeSmoothstep(...RAMPS.waist, y);
  const aboveWaist = computeSmoothstep(...RAMPS.chest, y);
  // The thigh weight reaches the midline, so the seat of the shorts flexes without a cleft.
  const thigh = computeSmoothstep(...RAMPS.thigh, y);
  const shoulderGirdle =
    computeSmoothstep(...RAMPS.girdleX, x) * computeSmoothstep(...RAMPS.girdleY, y);
  return [
    ['thigh', thigh],
    ['pelvis', (1 - abovePelvis) * (1 - thigh)],
    ['waist', abovePelvis - aboveWaist],
    ['chest', aboveWaist * (1 - shoulderGirdle)],
    ['shoulderGirdle', aboveWaist * shoulderGirdle],
  ];
}

/** Consumes `denseWeights`. Skinning normalises the blend, so the weights need not sum to 1. */
function selectLargestWeights(denseWeights: Float32Array): SkinWeights {
  const influenceCount = (denseWeights.length / BONE_COUNT) * INFLUENCES_PER_VERTEX;
  const boneIndices = new Uint8Array(influenceCount);
  const boneWeights = new Float32Array(influenceCount);
  for (let i = 0; i < influenceCount; i++) {
    const offset = Math.floor(i / INFLUENCES_PER_VERTEX) * BONE_COUNT;
    let largestBone = 0;
    for (let bone = 1; bone < BONE_COUNT; bone++) {
      if (denseWeights[offset + bone] > denseWeights[offset + largestBone]) largestBone = bone;
    }
    boneIndices[i] = largestBone;
    boneWeights[i] = denseWeights[offset + largestBone];
    denseWeights[offset + largestBone] = 0;
  }
  return { boneIndices, boneWeights };
}
