import { statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 5_500_000;

// The editor, PDF, call and player code, as prefixes of module paths.
const LAZY_PATH_PREFIXES = [
  'node_modules/react-native-pell-rich-editor/',
  'node_modules/react-native-webview/',
  'node_modules/@native-html/',
  'src/native/RichTextEditor',
  'src/screens/Content/Articles/',

  'node_modules/react-native-pdf/',
  'src/native/PdfView',
  'src/screens/Document/DocumentScreen',

  'node_modules/react-native-webrtc/',
  'node_modules/react-native-incall-manager/',
  'src/native/calls',
  'src/screens/Call/',

  'node_modules/react-native-video/',
  'src/native/AudioPlayer',
  'src/screens/Content/Podcasts/',
];

// A feature's index.js only maps route names to functions that load its screens.
const SCREEN_INDEX_PATTERN = /^src\/screens\/\w+\/index\.js$/;

export function assertBundleSize({ platform, bundlePath }) {
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The minified ${platform} bundle has ${size} bytes; MAX_BUNDLE_BYTES is ${MAX_BUNDLE_BYTES}`,
    );
  }
}

export function assertNoDevelopmentModules({ platform, modulePaths }) {
  const developmentPaths = modulePaths.filter(path => path.startsWith('dev/'));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle includes ${developmentPaths.join(', ')}`,
    );
  }
}

export function assertLazyStartup({ platform, modulePaths }, evaluatedPaths) {
  for (const prefix of LAZY_PATH_PREFIXES) {
    const isLazyModule = path =>
      path.startsWith(prefix) && !SCREEN_INDEX_PATTERN.test(path);
    if (!modulePaths.some(isLazyModule)) {
      throw new Error(
        `${prefix} in LAZY_PATH_PREFIXES matches no module of the ${platform} bundle`,
      );
    }
    const eagerPath = evaluatedPaths.find(isLazyModule);
    if (eagerPath) {
      throw new Error(
        `The ${platform} bundle evaluates ${eagerPath} at start-up`,
      );
    }
  }
}
