// Draws a few stills of each selected exercise on a contact sheet, and prints the faults it finds.
// Usage: tsx scripts/art/previewExercises.ts [exercise or category id ...]
//   [--times 0,0.25,0.5] [--size 320] [--view yaw,pitch] [--joints] [--output output/preview.jpg]
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { loadFigure } from './figure/figureCache';
import { SIDES } from './figure/skeleton';
import type { Motion } from './motion/motionFormat';
import { getPosedPoint, solvePose } from './motion/posing';
import { samplePose } from './motion/timeline';
import { findMotionFaults, TRACKED_JOINTS } from './motion/validation';
import { selectExerciseIds } from './motions';
import { fitCamera } from './rendering/camera';
import { type Strip, writeContactSheet } from './rendering/contactSheet';
import { createFloor } from './rendering/floor';
import { buildScene, drawScene } from './rendering/scene';
import { findFloorPenetration } from './rendering/sceneValidation';
import { createSubject } from './rendering/subject';

function parseNumbers(list: string): number[] {
  return list.split(',').map(Number);
}

function printJoints(motion: Motion, time: number): void {
  const skeleton = solvePose(samplePose(motion, time));
  for (const side of SIDES) {
    const joints = TRACKED_JOINTS.map(({ name, bone, point }) => {
      const coordinates = getPosedPoint(skeleton, bone, side, point).toArray();
      return `${name} [${coordinates.map((value) => value.toFixed(3))}]`;
    });
    console.log(`  ${time} ${side}: ${joints.join(' ')}`);
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      times: { type: 'string', default: '0,0.25,0.5' },
      size: { type: 'string', default: '320' },
      view: { type: 'string' },
      joints: { type: 'boolean', default: false },
      output: { type: 'string', default: 'output/preview.jpg' },
    },
  });
  const figure = loadFigure();
  const times = parseNumbers(values.times);
  const strips = selectExerciseIds(positionals).map((id): Strip => {
    const subject = createSubject(figure, id);
    const { motion } = subject;
    const [yaw, pitch] = values.view
      ? parseNumbers(values.view)
      : [motion.view.yaw, motion.view.pitch];
    const scenes = times.map((time) => buildScene(subject, time));
    const faults = [...findMotionFaults(motion), ...findFloorPenetration(scenes)];
    console.log(`${id}: ${faults.join('; ') || 'ok'}`);
    if (values.joints) times.forEach((time) => printJoints(motion, time));
    const meshes = scenes.flatMap((scene) => scene.meshes);
    const floor = createFloor(meshes, motion.floor);
    const camera = fitCamera([...meshes, floor], { yaw, pitch });
    const stills = scenes.map((scene) => drawScene(scene, floor, camera, Number(values.size)));
    return { label: id, hasFaults: faults.length > 0, stills };
  });
  await mkdir(dirname(values.output), { recursive: true });
  await writeContactSheet(strips, values.output);
  console.log(`Wrote ${values.output}`);
}

void runCommand();
