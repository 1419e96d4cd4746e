import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

/** Android grants these at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const IOS_USAGE_KEYS = ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'];

interface ManifestElement {
  $: Record<string, string>;
}

function runJsonTool(name: string, args: string[]) {
  const output = execFileSync(
    join(ROOT_DIRECTORY, 'node_modules/.bin', name),
    [...args, '--json'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

/** The Gradle projects that a build links: Expo modules, React Native libraries and the core. */
function listAndroidProjectDirectories(): string[] {
  const args = ['--platform', 'android'];
  const { modules } = runJsonTool('expo-modules-autolinking', ['resolve', ...args]) as {
    modules: { projects: { sourceDir: string }[] }[];
  };
  const { dependencies } = runJsonTool('expo-modules-autolinking', [
    'react-native-config',
    ...args,
  ]) as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  };
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    join(ROOT_DIRECTORY, 'node_modules/react-native/ReactAndroid'),
  ];
}

/** The introspected config omits what the libraries' own manifests add to a release build. */
function listLibraryPermissions(): string[] {
  return listAndroidProjectDirectories()
    .flatMap((directory) =>
      ['main', 'release'].map((name) => join(directory, 'src', name, 'AndroidManifest.xml')),
    )
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

const config = runJsonTool('expo', ['config', '--type', 'introspect']);
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const declared: ManifestElement[] = android.manifest.manifest['uses-permission'];
  const blocked = declared
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const merged = [
    ...new Set([...declared.map(({ $ }) => $['android:name']), ...listLibraryPermissions()]),
  ].filter((name) => !blocked.includes(name));

  it('has the microphone as its only runtime permission', () => {
    expect(merged.filter((name) => !INSTALL_TIME_PERMISSIONS.includes(name))).toEqual([
      'android.permission.RECORD_AUDIO',
    ]);
  });

  it('has the install-time permissions that screen-off training needs', () => {
    expect(merged).toEqual(
      expect.arrayContaining(
        INSTALL_TIME_PERMISSIONS.filter((name) => /FOREGROUND|WAKE|AUDIO/.test(name)),
      ),
    );
  });

  it('has cloud backup turned off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  it('can prompt only for the microphone and speech recognition', () => {
    // expo-dev-launcher removes its own local network prompt from release builds.
    const keys = Object.keys(ios.infoPlist).filter(
      (key) =>
        key.endsWith('UsageDescription') && !ios.infoPlist[key].includes('Expo Dev Launcher'),
    );
    expect(keys.sort()).toEqual(IOS_USAGE_KEYS);
  });

  it('has no entitlement, and audio as its only background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it.each(IOS_USAGE_KEYS)('has %s in three languages', (key) => {
    const texts = ['en', 'id', 'zh-Hans'].map(
      (locale) =>
        JSON.parse(readFileSync(join(ROOT_DIRECTORY, config.locales[locale]), 'utf8')).ios[key],
    );
    expect(new Set(texts.filter(Boolean)).size).toBe(3);
    expect(ios.infoPlist[key]).toBe(texts[0]);
  });
});
