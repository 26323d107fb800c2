import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { createClock } from '@sinonjs/fake-timers';
import { createFakeNativeGlobals } from './fakeNativeGlobals.js';

const STARTUP_DURATION_MS = 5000;
const EXPECTED_SCREEN_PATH = 'src/screens/Square/SquareScreen.jsx';
const STORED_ITEMS = {
  'dandali:v1:session': JSON.stringify({
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    userId: '00000000-0000-4000-8000-000000000000',
    isProfileComplete: true,
  }),
};

// Metro's runtime assigns `__d`, and the bundle then calls `__d(factory, moduleId, dependencyIds)` for each module.
function observeModuleEvaluation(globals, onEvaluate) {
  let defineModule;
  function defineObservedModule(factory, moduleId, dependencyIds) {
    function runFactory(...args) {
      onEvaluate(moduleId);
      factory(...args);
    }
    defineModule(runFactory, moduleId, dependencyIds);
  }
  Object.defineProperty(globals, '__d', {
    get: () => defineObservedModule,
    set(value) {
      defineModule = value;
    },
  });
}

/** Launches a release bundle as a signed-in member, on a fake clock. Returns the paths of the evaluated modules. */
export async function runStartup({ platform, bundlePath, modulePaths }) {
  const clock = createClock();
  const errors = [];
  const evaluatedPaths = [];
  const globals = createFakeNativeGlobals({
    clock,
    storedItems: STORED_ITEMS,
    onError: error => errors.push(error),
  });
  observeModuleEvaluation(globals, moduleId =>
    evaluatedPaths.push(modulePaths[moduleId]),
  );

  vm.runInNewContext(readFileSync(bundlePath, 'utf8'), globals, {
    filename: bundlePath,
    displayErrors: false,
  });
  globals.RN$AppRegistry.runApplication('Dandali', {
    rootTag: 1,
    fabric: true,
  });
  await clock.tickAsync(STARTUP_DURATION_MS);

  if (errors.length > 0) {
    throw new AggregateError(errors, `The ${platform} bundle failed to start`);
  }
  if (!evaluatedPaths.includes(EXPECTED_SCREEN_PATH)) {
    throw new Error(
      `The ${platform} bundle started without evaluating ${EXPECTED_SCREEN_PATH}`,
    );
  }
  return evaluatedPaths;
}
