// Checks what can be checked about the native projects without the platform SDKs. It compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join, relative } from 'node:path';
import { Language, Parser, type Node } from 'web-tree-sitter';

const ROOT_DIRECTORY = join(__dirname, '../..');
const MODULE_DIRECTORY = join(ROOT_DIRECTORY, 'modules/workout-audio');
const GRAMMAR_NAMES = { '.kt': 'kotlin', '.swift': 'swift' };
const NATIVE_CLASS_NAMES = {
  android: 'app.repcall.workoutaudio.WorkoutAudioModule',
  apple: 'WorkoutAudioModule',
};

function runTool(name: string, args: string[], workingDirectory: string): string {
  return execFileSync(join(ROOT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkAutolinking(): void {
  for (const [platform, className] of Object.entries(NATIVE_CLASS_NAMES)) {
    const args = ['resolve', '--platform', platform, '--json'];
    const output = runTool('expo-modules-autolinking', args, ROOT_DIRECTORY);
    assert(output.includes(`"${className}"`), `Autolinking for ${platform} omits ${className}.`);
    console.log(`Autolinking resolves ${className} for ${platform}.`);
  }
}

function checkPrebuild(): void {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'repcall-prebuild-'));
  try {
    for (const name of [
      'app.json',
      'package.json',
      'modules',
      'plugins',
      'assets/icons',
      'assets/locales',
    ]) {
      cpSync(join(ROOT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
    runTool('expo', ['prebuild', '--no-install'], projectDirectory);

    const assertContains = (path: string, text: string): void => {
      const content = readFileSync(join(projectDirectory, path), 'utf8');
      assert(content.includes(text), `The generated ${path} lacks "${text}".`);
    };
    assertContains('android/app/src/main/AndroidManifest.xml', 'android:allowBackup="false"');
    assertContains('android/app/src/main/AndroidManifest.xml', 'fontScale');
    assertContains('ios/Repcall/Info.plist', '<string>audio</string>');
    for (const locale of ['en', 'id', 'zh-Hans']) {
      const path = `ios/Repcall/Supporting/${locale}.lproj/InfoPlist.strings`;
      assertContains(path, 'NSMicrophoneUsageDescription');
    }
    console.log('expo prebuild generates both projects.');
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}

/** Returns the innermost node that holds a syntax error. */
function findSyntaxError(node: Node): Node | null {
  if (!node.hasError && !node.isMissing) return null;
  for (const child of node.children) {
    const error = child && findSyntaxError(child);
    if (error) return error;
  }
  return node;
}

async function checkSyntax(): Promise<void> {
  await Parser.init();
  const paths = readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const [extension, grammarName] of Object.entries(GRAMMAR_NAMES)) {
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`);
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    const sourcePaths = paths
      .filter((path) => extname(path) === extension)
      .map((path) => join(MODULE_DIRECTORY, path));
    assert(sourcePaths.length > 0, `No ${extension} file exists in ${MODULE_DIRECTORY}.`);

    for (const sourcePath of sourcePaths) {
      const name = relative(ROOT_DIRECTORY, sourcePath);
      const tree = parser.parse(readFileSync(sourcePath, 'utf8'));
      assert(tree, `The ${grammarName} parser returned no tree for ${name}.`);
      const error = findSyntaxError(tree.rootNode);
      assert(!error, `Syntax error at ${name}:${(error?.startPosition.row ?? 0) + 1}.`);
      console.log(`${name} parses.`);
    }
  }
}

async function checkNativeProject(): Promise<void> {
  await checkSyntax();
  checkAutolinking();
  checkPrebuild();
}

void checkNativeProject();
