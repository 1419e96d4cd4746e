import { readFileSync } from 'node:fs';
import licences from '../../assets/data/licences.json';
import manifest from '../../package.json';

// `npm run licences` regenerates the list.
test.each(Object.keys(manifest.dependencies))('Licences states the licence of %s', (name) => {
  const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
  expect(licences.find((entry) => entry.name === name)?.licence).toBe(license);
});
