import { ObservablePersistLocalStorageBase } from '@legendapp/state/persist-plugins/local-storage';
import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createFakeApi } from '@/dev/fake-api/createFakeApi';

/** A phone for one test. Its storage outlives a launch, so launching on it again is a cold start. */
export function createTestDevice(state) {
  const secureItems = new Map();
  const cacheItems = new Map();
  const fakeApi = createFakeApi(state);
  const interceptors = new Map();
  let networkListener;

  const device = {
    secureItems,
    cacheItems,
    isOnline: true,
    hasCameraPermission: true,
    /** What the system prompt answers. */
    isCameraPromptAccepted: true,
    isBrightnessRaised: false,
    /** Every request that left the phone, as "METHOD /path". */
    requests: [],

    setOnline(isOnline) {
      device.isOnline = isOnline;
      networkListener?.(isOnline);
    },

    /**
     * Answers "METHOD /path" with `handler(request, forward)`; `forward()` asks the fake API.
     * A handler that throws is a network failure. Returns a function that removes it.
     */
    intercept(route, handler) {
      interceptors.set(route, handler);
      return () => interceptors.delete(route);
    },

    createServices: (overrides = {}) => ({
      apiUrl: 'https://api.example.com',
      deviceLocale: 'en',
      deviceTimezone: 'America/Sao_Paulo',
      fetch: fetchFromFake,
      generateUuid: randomUUID,
      copyText: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      secureStorage: {
        getItem: (key) => secureItems.get(key) ?? null,
        setItem: (key, value) => secureItems.set(key, value),
        deleteItem: async (key) => secureItems.delete(key),
      },
      cacheStorage: {
        plugin: new ObservablePersistLocalStorageBase({
          getItem: (key) => cacheItems.get(key) ?? null,
          setItem: (key, value) => cacheItems.set(key, value),
          removeItem: (key) => cacheItems.delete(key),
        }),
        clear: () => cacheItems.clear(),
      },
      network: {
        subscribe(listener) {
          networkListener = listener;
          listener(device.isOnline);
        },
      },
      brightness: {
        raise: async () => (device.isBrightnessRaised = true),
        restore: async () => (device.isBrightnessRaised = false),
      },
      camera: {
        hasPermission: async () => device.hasCameraPermission,
        requestPermission: async () => (device.hasCameraPermission = device.isCameraPromptAccepted),
        openSettings: jest.fn(async () => undefined),
        // Tests fire `scan` and `pick` events on these two.
        Scanner: (props) => <View testID="scanner" {...props} />,
      },
      DatePicker: (props) => <View testID="date-picker" {...props} />,
      haptics: { signalSuccess: jest.fn(), signalError: jest.fn(), signalSelection: jest.fn() },
      files: {
        pickFile: jest.fn(async () => null),
        shareFile: jest.fn(async () => undefined),
        shareRemoteFile: jest.fn(async () => undefined),
        deleteSharedFiles: jest.fn(),
      },
      ...overrides,
    }),
  };

  async function fetchFromFake(request, { signal }) {
    if (!device.isOnline) throw new TypeError('Network request failed');
    const route = `${request.method} ${new URL(request.url).pathname}`;
    device.requests.push(route);
    const forward = () => fakeApi.fetch(request.clone());
    const abortPromise = new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
    return Promise.race([
      abortPromise,
      interceptors.has(route) ? interceptors.get(route)(request, forward) : forward(),
    ]);
  }

  return device;
}

export function respondWithJson(body) {
  return () => new Response(JSON.stringify(body));
}

export function respondWithError(code, details) {
  return () => new Response(JSON.stringify({ code, message: code, details }), { status: 400 });
}

export function neverRespond() {
  return new Promise(() => undefined);
}
