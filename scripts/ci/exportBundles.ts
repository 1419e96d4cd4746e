import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';

/** Hermes ships no bytecode compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

export interface PhoneBundle {
  platform: string;
  bundlePath: string;
  /** The modules in the bundle, from its source map. */
  sourcePaths: string[];
  assetPaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Runs the Expo CLI without network access. */
export function runExpo(commandArguments: string[], workingDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

/** Exports the iOS and Android release bundles. */
export function exportBundles(): PhoneBundle[] {
  runExpo([
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  const metadata = readOutputJson<ExportMetadata>('metadata.json');
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bundlePath: path.join(OUTPUT_DIRECTORY, bundle),
    sourcePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
    assetPaths: [...new Set(assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path)))],
  }));
}
