import Constants from 'expo-constants';
import { Share } from 'react-native';
import type { Services } from '../types';
import { createBrightness } from './brightness';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { createNetwork } from './network';
import { portableServices } from './portableServices';
import { createCacheStorage, secureStorage } from './storage';

export function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built.');
  return apiUrl.replace(/\/$/, '');
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    ...portableServices,
    apiUrl,
    async shareText(message) {
      await Share.share({ message });
    },
    secureStorage,
    cacheStorage: createCacheStorage(),
    network: createNetwork(apiUrl),
    brightness: createBrightness(),
    files,
    DatePicker,
  };
}
