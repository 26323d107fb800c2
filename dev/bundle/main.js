// Checks as much of a release build as is possible without the Android SDK or Xcode.
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '../environment.js';
import {
  assertBundleSize,
  assertLazyStartup,
  assertNoDevelopmentModules,
} from './assertions.js';
import { runStartup } from './startup.js';

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform],
);
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundle');

const execFileAsync = promisify(execFile);

async function runReactNativeCommand(args) {
  const { stdout } = await execFileAsync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        DANDALI_API_URL: 'https://api.dandali.example',
        // Babel allocates many short-lived objects, so a larger young generation saves collections.
        NODE_OPTIONS: '--max-semi-space-size=64',
        ...process.env,
        TRANSFORM_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'transforms'),
      },
    },
  );
  return stdout;
}

async function checkNativeLibraries() {
  const { dependencies } = JSON.parse(await runReactNativeCommand(['config']));
  for (const { name, platforms } of Object.values(dependencies)) {
    if (!platforms.android || !platforms.ios) {
      throw new Error(`${name} is not autolinked for both Android and iOS`);
    }
  }
  await runReactNativeCommand([
    'codegen',
    '--platform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log(`${Object.keys(dependencies).length} libraries autolinked`);
}

/** Returns the project-relative path of each module, indexed by its Metro module id. */
function readModulePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  // The polyfills, which have no id, precede the entry file.
  return sourcePaths.slice(sourcePaths.indexOf('index.js'));
}

async function buildBundle(platform) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  mkdirSync(platformDirectory, { recursive: true });
  await runReactNativeCommand([
    'bundle',
    '--config=dev/bundle/metro.config.cjs',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--assets-dest=${platformDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const modulePaths = readModulePaths(`${bundlePath}.map`);
  return { platform, bundlePath, modulePaths };
}

// A release build also optimises (-O), which takes six times as long and accepts the same syntax.
function compileBytecode(bundlePath) {
  return execFileAsync(HERMESC_PATH, [
    '-O0',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

async function checkBundle(bundle) {
  const { platform, bundlePath, modulePaths } = bundle;
  assertNoDevelopmentModules(bundle);
  const evaluatedPaths = await runStartup(bundle);
  assertLazyStartup(bundle, evaluatedPaths);
  await compileBytecode(bundlePath);
  console.log(
    `${platform}: minified bundle ${formatFileSize(bundlePath)}; ${evaluatedPaths.length} of ${modulePaths.length} modules evaluated at start-up`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
// The iOS build reuses the Android transforms, so it runs second. Single-threaded steps run beside each build.
const [androidBundle] = await Promise.all([
  buildBundle('android'),
  checkNativeLibraries(),
]);
assertBundleSize(androidBundle);
await Promise.all([
  buildBundle('ios').then(checkBundle),
  checkBundle(androidBundle),
]);
