// Meshing takes several seconds, so the figure is cached under a hash of the code that defines it.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { buildFigure, type Figure } from './figure';

const CACHE_DIRECTORY = 'output/cache';
const SOURCE_DIRECTORIES = ['scripts/art/figure', 'scripts/art/geometry'];

export function loadFigure(): Figure {
  const path = join(CACHE_DIRECTORY, `figure-${hashSources()}.bin`);
  if (existsSync(path)) return deserialize(readFileSync(path)) as Figure;
  const figure = buildFigure();
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // The rename is atomic, so a parallel render never reads a partial file.
  const temporaryPath = `${path}.${process.pid}`;
  writeFileSync(temporaryPath, serialize(figure));
  renameSync(temporaryPath, path);
  return figure;
}

function hashSources(): string {
  const hash = createHash('sha1');
  for (const directory of SOURCE_DIRECTORIES) {
    for (const fileName of readdirSync(directory).sort()) {
      hash.update(readFileSync(join(directory, fileName)));
    }
  }
  return hash.digest('hex');
}
