// Stands in for native code only, so that the libraries' own JavaScript is loaded and run.
import 'react-native-gesture-handler/jestSetup';
import { randomBytes } from 'node:crypto';
import { Dimensions, NativeModules, TurboModuleRegistry, UIManager } from 'react-native';

const subscription = { remove() {} };

/** A module that has the given members, and answers any other call with nothing. */
const idle = (members = {}) =>
  new Proxy(
    { getConstants: () => members, addListener: () => subscription, then: undefined, ...members },
    { get: (known, name) => (name in known ? known[name] : async () => null) },
  );

const frame = { x: 0, y: 0, width: 390, height: 844 };
Dimensions.set({ window: { ...frame, scale: 3, fontScale: 1 } });

Object.assign(NativeModules, {
  RNGetRandomValues: { getRandomBase64: (length) => randomBytes(length).toString('base64') },
  RNCSafeAreaContext: idle({
    initialWindowMetrics: { frame, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  }),
  TrackPlayerModule: idle(),
  RNSModule: idle(),
  RNBootSplash: idle({ hide: jest.fn(async () => {}) }),
  NotifeeApiModule: idle({
    requestPermission: async () => ({ authorizationStatus: 1 }),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  }),
});

jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => TurboModuleRegistry.get(name) ?? idle());

UIManager.getViewManagerConfig.mockReturnValue({ Commands: {} });

class Shared {}

globalThis.expo = {
  EventEmitter: Shared,
  NativeModule: Shared,
  SharedObject: Shared,
  SharedRef: Shared,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: { ExpoAsset: idle(), ExpoImage: idle(), ExponentConstants: {} },
};

// Nitro's objects are made in C++.
const mockObject = idle({ createDeviceFactory: async () => idle({ cameraDevices: [] }) });
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockObject },
  getHostComponent: (name) => name,
}));
jest.mock('react-native-nitro-image', () => ({}));
