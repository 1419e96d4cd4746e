// The equipment of a motion. Lengths are in metres, angles in degrees and positions in world axes.
import type { Side } from '../figure/skeleton';
import type { Triple } from '../geometry/math';

export type FloorPoint = readonly [x: number, z: number];

/** Follows the pose. */
type HeldEquipment =
  /** Centred on the pose's `barPosition`. The default `plateRadius` of 0.225 rests on the floor. */
  | { type: 'barbell'; plateRadius?: number }
  /** One in each hand, unless `side` selects a hand. The heads have a radius of 0.07. */
  | { type: 'dumbbells'; side?: Side }
  /** One dumbbell between both hands: upright, or extending in the direction of the fingers. */
  | { type: 'sharedDumbbell'; axis: 'vertical' | 'fingers' }
  /** Held in both hands; the bell continues the line of the fingers. */
  | { type: 'kettlebell' }
  /** Stretched between the hands. */
  | { type: 'band' }
  /** Passes under the feet at loop fraction `underfootTime`, and `turnCount` times per loop. */
  | { type: 'jumpRope'; turnCount: number; underfootTime: number };

/** Its long axis is z, or x with `yaw: 90`. Defaults: [0, -0.36], height 0.43, length 1.12. */
export interface FlatBench {
  type: 'bench';
  center?: FloorPoint;
  yaw?: number;
  height?: number;
  length?: number;
}

/** The seat extends to +z from `hinge`, and the backrest rises to -z at `angle` above horizontal. */
export interface InclineBench {
  type: 'inclineBench';
  hinge: Triple;
  angle: number;
}

/** A weight stack behind `pulley`, as seen from the origin, and a cable to `attachment`. */
export interface CableTower {
  type: 'cable';
  pulley: Triple;
  /** 'bar' is centred on the pose's `barPosition`; 'rope' and 'rowHandle' join both hands. */
  attachment: 'leftHand' | 'rightHand' | 'leftAnkle' | 'rope' | 'rowHandle' | 'bar';
  /** Horizontal distance from `pulley` to the stack. Defaults to 0.14. */
  armLength?: number;
  /** Defaults to 0.5. */
  barLength?: number;
}

/** Stands on the floor. Cables, the sled and the roller follow the pose. */
type FixedEquipment =
  | FlatBench
  | InclineBench
  | CableTower
  | { type: 'box'; center: FloorPoint; size: Triple }
  /** The bar is at the pose's `barPosition`, at any height. */
  | { type: 'barRack' }
  /** Two bars parallel to z, at x = ±`halfWidth`. */
  | { type: 'dipBars'; height: number; halfWidth: number }
  /** The face that the figure touches is the plane at `z`, which must not be 0. */
  | { type: 'wall'; z: number }
  /** A padded roller parallel to x on a post, such as the thigh pad of a lat pulldown. */
  | { type: 'thighPad'; center: Triple }
  /** A plate under the soles of both feet, on a post. */
  | { type: 'footPlate' }
  /** A sled under the soles, on 45-degree rails that rise to +z. Add an `inclineBench` as seat. */
  | { type: 'legPressSled' }
  /** A roller behind the ankles on a lever that pivots at the knees. Add a `bench` to lie on. */
  | { type: 'legCurlLever' };

export type Equipment = HeldEquipment | FixedEquipment;
