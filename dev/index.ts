import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@/bootstrap/createApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/types';
import { createBrowserServices } from './browser/createBrowserServices';
import { silenceListWarning } from './browser/silenceListWarning';
import { createFakeApi } from './fake-api/createFakeApi';
import { createSampleState } from './fake-api/sampleState';

declare global {
  /** Set by the end-to-end tests, whose server is on another port. */
  var VALINHO_API_URL: string | undefined;
}

/** The server runs on the computer that serves the bundle. */
function getDevApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return globalThis.VALINHO_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

function createDevServices(): Services {
  const services =
    Platform.OS === 'web' ? createBrowserServices(getDevApiUrl()) : createDeviceServices(getDevApiUrl());
  if (process.env.EXPO_PUBLIC_USE_FAKE_API !== 'true') return services;
  // The fake needs no network, and no /health answers the reachability check.
  return {
    ...services,
    fetch: createFakeApi(createSampleState()).fetch,
    network: { subscribe: () => undefined },
  };
}

if (Platform.OS === 'web') silenceListWarning();
registerRootComponent(createApp(createDevServices()));
