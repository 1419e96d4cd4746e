// Fails unless both phone bundles build, contain the app and contain no development tooling.
import assert from 'node:assert/strict';
import { exportBundles } from './exportBundles';

const TOOLING_PATTERN =
  /^\/?(dev|scripts|__tests__|e2e)\/|node_modules\/(react-native-web|sql\.js)\//;

for (const { platform, sourcePaths } of exportBundles()) {
  // This also proves that the source paths have the form that TOOLING_PATTERN expects.
  assert(
    sourcePaths.some((source) => /^\/?app\/App\.tsx$/.test(source)),
    `The ${platform} bundle does not contain app/App.tsx.`,
  );
  assert.deepEqual(
    sourcePaths.filter((source) => TOOLING_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development tooling.`,
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none from development tooling`);
}
