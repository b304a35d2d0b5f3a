import { WINDOW } from './view.mjs';

const ANIMATION_MS = 150;
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** A module that accepts any call, and answers only those listed. */
export const lenient = (members = {}, otherwise = () => {}) =>
  new Proxy(members, { get: (_, name) => (name in members || name === 'then' ? members[name] : otherwise) });

const withConstants = (constants, members) => lenient({ getConstants: () => constants, ...members });

/** These have nothing to say to the app. */
const SILENT = [
  ...['AccessibilityInfo', 'AccessibilityManager', 'ImageLoader', 'KeyboardObserver', 'SoundManager'],
  ...['RNSModule', 'RNSVGRenderableModule', 'RNSVGSvgViewModule', 'StatusBarManagerCompat'],
  ...['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'],
];

function runtimeModules({ engine, fabric, platform, report }) {
  const { loop, global } = engine;
  const screen = { ...WINDOW, scale: 3, fontScale: 1 };
  const system = platform === 'ios' ? { osVersion: '26.0', interfaceIdiom: 'phone' } : { Version: 36 };
  const animations = new Map();
  const animated = lenient({
    queueAndExecuteBatchedOperations: undefined,
    startAnimatingNode: (id, _node, { toValue }, end) =>
      animations.set(
        id,
        loop.after(ANIMATION_MS, () => end({ finished: true, value: toValue })),
      ),
    stopAnimation: (id) => global.clearTimeout(animations.get(id)),
  });
  return {
    PlatformConstants: withConstants({ ...system, reactNativeVersion: { major: 0, minor: 88, patch: 2 } }),
    DeviceInfo: withConstants({ Dimensions: { window: screen, screen }, isEdgeToEdge: true }),
    SourceCode: withConstants({ scriptURL: 'file:///index.bundle' }),
    AppState: withConstants({ initialAppState: 'active' }),
    StatusBarManager: withConstants({ HEIGHT: INSETS.top }),
    Appearance: lenient({ getColorScheme: () => 'light' }),
    ExceptionsManager: lenient({
      reportException: ({ message, stack }) =>
        report(
          [message, ...stack.map((at) => `    at ${at.methodName} (${at.file}:${at.lineNumber})`)].join('\n'),
        ),
    }),
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    // With no answer, each flag takes its default.
    NativeReactNativeFeatureFlagsCxx: lenient(),
    NativeDOMCxx: fabric.dom(),
    NativeMicrotasksCxx: { queueMicrotask: (callback) => void engine.Promise.resolve().then(callback) },
    NativePerformanceCxx: lenient({
      now: loop.readClock,
      timeOrigin: () => 0,
      getSupportedPerformanceEntryTypes: () => [],
    }),
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (callback) => loop.post(() => callback({ timeRemaining: () => 50 }), 5),
      cancelIdleCallback: (task) => global.nativeRuntimeScheduler.unstable_cancelCallback(task),
    },
  };
}

/** Worklets are accepted and never run, since there is no UI thread. The app has none of its own. */
function workletModules({ global }) {
  const installer = (name, members) =>
    lenient({
      installTurboModule() {
        global[name] = lenient({ getStaticFeatureFlag: () => false, ...members }, () => ({}));
        return true;
      },
    });
  return {
    WorkletsModule: installer('__workletsModuleProxy', {
      synchronizableGetBlocking: () => false,
      synchronizableGetDirty: () => false,
    }),
    ReanimatedModule: installer('__reanimatedModuleProxy', { getSettledUpdates: () => [] }),
  };
}

/** React Native's own native modules, and those of the libraries that are not Expo's. Any other is missing. */
export function nativeModules(phone) {
  const { engine, gestures } = phone;
  const linking = lenient({ getInitialURL: () => engine.async(() => null) });
  const configure = (tag, config) => Object.assign(gestures.get(tag) ?? {}, { config });
  return {
    ...Object.fromEntries(SILENT.map((name) => [name, withConstants({})])),
    ...runtimeModules(phone),
    ...workletModules(engine),
    ShareModule: { share: ({ message }) => engine.async(() => void (phone.sharedText = message)) },
    ActionSheetManager: withConstants(
      {},
      {
        showShareActionSheetWithOptions({ message }, _fail, done) {
          phone.sharedText = message;
          done(true);
        },
      },
    ),
    IntentAndroid: linking,
    LinkingManager: linking,
    DeviceEventManager: { invokeDefaultBackPressHandler: () => (phone.hasLeftApp = true) },
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: { frame: WINDOW, insets: INSETS } }),
    KeyboardController: withConstants({}, { dismiss: () => phone.keyboard.blur() }),
    RNGestureHandlerModule: lenient({
      createGestureHandler: (name, tag, config) => gestures.set(tag, { name, config }),
      setGestureHandlerConfig: configure,
      updateGestureHandlerConfig: (tag, config) =>
        configure(tag, { ...gestures.get(tag)?.config, ...config }),
      dropGestureHandler: (tag) => gestures.delete(tag),
      installUIRuntimeBindings: () => true,
    }),
    RNCDatePicker: lenient({ open: () => new engine.Promise((answer) => (phone.dateDialog = { answer })) }),
  };
}
