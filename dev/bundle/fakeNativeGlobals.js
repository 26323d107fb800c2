const WINDOW_METRICS = { width: 360, height: 800, scale: 2, fontScale: 1 };
const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };

/** Returns an object on which every method that `members` lacks is `defaultMethod`. */
function createFake(members = {}, defaultMethod = () => {}) {
  return new Proxy(members, {
    get: (target, name) => (name in target ? target[name] : defaultMethod),
  });
}

// SafeAreaProvider renders its children only after its native view has reported the insets.
function createUiManager(clock) {
  let dispatchEvent;
  return createFake(
    {
      registerEventHandler(handler) {
        dispatchEvent = handler;
      },
      createNode(tag, viewName, rootTag, props, instanceHandle) {
        if (viewName === 'RNCSafeAreaProvider') {
          clock.setTimeout(() =>
            dispatchEvent(instanceHandle, 'topInsetsChange', {
              insets: INSETS,
            }),
          );
        }
        return {};
      },
    },
    () => ({}),
  );
}

function createNativeModule(members) {
  return createFake({ getConstants: () => ({}), ...members }, async () => null);
}

function createNativeModules({ clock, storedItems, onError }) {
  const modules = {
    DeviceInfo: createNativeModule({
      getConstants: () => ({
        Dimensions: { window: WINDOW_METRICS, screen: WINDOW_METRICS },
      }),
    }),
    ExceptionsManager: createNativeModule({ reportException: onError }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: createFake({ now: () => clock.now }),
    // An undefined flag takes its default value.
    NativeReactNativeFeatureFlagsCxx: createFake(),
    RNAsyncStorage: createNativeModule({
      legacy_getAllKeys: async () => Object.keys(storedItems),
      legacy_multiGet: async keys => keys.map(key => [key, storedItems[key]]),
    }),
    RNCNetInfo: createNativeModule({
      getCurrentState: async () => ({ isConnected: true }),
    }),
    RNLocalize: createNativeModule({
      getLocales: () => [{ languageTag: 'en-KE' }],
    }),
  };
  return new Proxy(modules, {
    get: (target, name) => target[name] ?? createNativeModule(),
  });
}

/** Returns the globals that React Native's host installs before it runs a bundle. Requests stay pending. */
export function createFakeNativeGlobals({ clock, storedItems, onError }) {
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: createNativeModules({ clock, storedItems, onError }),
    nativeFabricUIManager: createUiManager(clock),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: createFake({}, () => ({})),
    __reanimatedModuleProxy: createFake(),
    setTimeout: clock.setTimeout,
    clearTimeout: clock.clearTimeout,
    setInterval: clock.setInterval,
    clearInterval: clock.clearInterval,
    requestAnimationFrame: clock.requestAnimationFrame,
    cancelAnimationFrame: clock.cancelAnimationFrame,
  };
}
