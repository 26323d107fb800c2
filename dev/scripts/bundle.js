// Checks as much of a release build as is possible without the Android SDK or Xcode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../environment.js';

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
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', path.sep);

function runReactNativeCommand(args) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: PROJECT_DIRECTORY,
      env: { DANDALI_API_URL: 'https://api.dandali.example', ...process.env },
      encoding: 'utf8',
    },
  );
}

function countAutolinkedLibraries(platform) {
  const { dependencies } = JSON.parse(
    runReactNativeCommand(['config', '--platform', platform]),
  );
  return Object.values(dependencies).filter(
    dependency => dependency.platforms[platform],
  ).length;
}

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source =>
    path.resolve(PROJECT_DIRECTORY, source).startsWith(DEV_DIRECTORY),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle includes ${developmentSources.join(', ')}`,
    );
  }
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });

  const libraryCount = countAutolinkedLibraries(platform);
  runReactNativeCommand([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
  runReactNativeCommand([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode do not minify either, because Hermes compiles the bundle.
    `--minify=${process.argv.includes('--minify')}`,
    '--entry-file=index.js',
    `--assets-dest=${outputDirectory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  console.log(
    `${platform}: ${libraryCount} libraries autolinked; bundle ${formatFileSize(bundlePath)}; Hermes bytecode ${formatFileSize(`${bundlePath}.hbc`)}`,
  );
}
