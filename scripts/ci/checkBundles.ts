// Fails unless both phone bundles build, contain the app and contain no development tooling.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { exportBundles } from './exportBundles';

const TOOLING_PATTERN =
  /^\/?(dev|scripts|__tests__|e2e)\/|node_modules\/(react-native-web|sql\.js)\//;

for (const { platform, bundlePath } of exportBundles()) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // This also proves that the source paths have the form that TOOLING_PATTERN expects.
  assert(
    sources.some((source) => /^\/?app\/App\.tsx$/.test(source)),
    `The ${platform} bundle does not contain app/App.tsx.`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development tooling.`,
  );
  console.log(`${platform}: ${sources.length} modules, none from development tooling`);
}
