import { SIDES } from '../figure/skeleton';
import { createVector } from '../geometry/math';
import type { ColoredMesh } from '../geometry/mesh';
import type { Equipment } from '../motion/equipmentFormat';
import type { PosedSkeleton } from '../motion/posing';
import {
  createBand,
  createBarbell,
  createDumbbell,
  createJumpRope,
  createKettlebell,
  createSharedDumbbell,
} from './heldEquipment';
import {
  createCableTower,
  createFootPlate,
  createLegCurlLever,
  createLegPressSled,
  createThighPad,
} from './machines';
import { getGrip } from './parts';
import {
  createBarRack,
  createBox,
  createDipBars,
  createFlatBench,
  createInclineBench,
  createWall,
} from './supports';

/** `time` is the loop fraction. */
export function createEquipmentMeshes(
  equipment: Equipment,
  skeleton: PosedSkeleton,
  time: number,
): ColoredMesh[] {
  switch (equipment.type) {
    case 'barbell':
      return createBarbell(skeleton.barCenter, equipment.plateRadius);
    case 'dumbbells':
      return (equipment.side ? [equipment.side] : SIDES)
        .map((side) => getGrip(skeleton, side))
        .flatMap(({ center, thumbAxis }) => createDumbbell(center, thumbAxis));
    case 'sharedDumbbell':
      return createSharedDumbbell(skeleton, equipment.axis);
    case 'kettlebell':
      return createKettlebell(skeleton);
    case 'band':
      return createBand(skeleton);
    case 'jumpRope':
      return createJumpRope(skeleton, (time - equipment.underfootTime) * equipment.turnCount);
    case 'bench':
      return createFlatBench(equipment);
    case 'inclineBench':
      return createInclineBench(equipment);
    case 'box':
      return createBox(equipment.center, equipment.size);
    case 'barRack':
      return createBarRack(skeleton.barCenter);
    case 'dipBars':
      return createDipBars(equipment.height, equipment.halfWidth);
    case 'wall':
      return createWall(equipment.z);
    case 'cable':
      return createCableTower(equipment, skeleton);
    case 'thighPad':
      return createThighPad(createVector(equipment.center));
    case 'footPlate':
      return createFootPlate(skeleton);
    case 'legPressSled':
      return createLegPressSled(skeleton);
    case 'legCurlLever':
      return createLegCurlLever(skeleton);
  }
}
