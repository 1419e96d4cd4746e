// Writes assets/data/licences.json: the licence of every direct dependency, and of every other
// package with code in the phone bundles. Run it after changing the dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json';
import { exportBundles } from './ci/exportBundles';

const OUTPUT_PATH = 'assets/data/licences.json';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.+\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface Licence {
  name: string;
  licence: string;
  text: string;
}

function listBundledPackageDirectories(): string[] {
  return exportBundles()
    .flatMap(({ sourcePaths }) => sourcePaths)
    .flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

/** Joins hard-wrapped lines, so that the text wraps to the width of the screen. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readLicence(directory: string): Licence {
  const { name, license } = readJson<{ name: string; license?: string }>(
    join(directory, 'package.json'),
  );
  if (!license) throw new Error(`${directory}/package.json has no license field.`);
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .map((fileName) => unwrapParagraphs(readFileSync(join(directory, fileName), 'utf8')));
  return { name, licence: license, text: texts.join('\n\n') };
}

const directories = new Set([
  ...listBundledPackageDirectories(),
  ...Object.keys(manifest.dependencies).map((name) => `node_modules/${name}`),
]);
const licencesByName = new Map(
  [...directories].map(readLicence).map((entry) => [entry.name, entry]),
);
const licences = [...licencesByName.values()].sort((left, right) =>
  left.name.localeCompare(right.name, 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
