import { observablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { CacheStorage, SecureStorage } from '../types';

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const CACHE_ID = 'cache';
const CACHE_KEY_NAME = 'cacheEncryptionKey';

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function loadEncryptionKey(): string {
  const storedKey = secureStorage.getItem(CACHE_KEY_NAME);
  if (storedKey) return storedKey;
  // An iOS backup restores the cache to a new phone without its key, which leaves it unreadable.
  deleteMMKV(CACHE_ID);
  // MMKV takes the key as a string of 32 bytes, which is the base64 length of 24.
  const newKey = btoa(String.fromCharCode(...getRandomBytes(24)));
  secureStorage.setItem(CACHE_KEY_NAME, newKey);
  return newKey;
}

export function createCacheStorage(): CacheStorage {
  const configuration = {
    id: CACHE_ID,
    encryptionKey: loadEncryptionKey(),
    encryptionType: 'AES-256',
  } as const;
  return {
    plugin: observablePersistMMKV(configuration),
    clear: () => createMMKV(configuration).clearAll(),
  };
}
