import { ObservablePersistLocalStorage } from '@legendapp/state/persist-plugins/local-storage';
import type { ReactElement } from 'react';
import { portableServices } from '@/services/device/portableServices';
import type { DatePickerProps, Services } from '@/services/types';
import { browserFiles } from './browserFiles';

const SECURE_KEY_PREFIX = 'secure.';

function BrowserDatePicker({ value, minimumDate, onPick }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      min={minimumDate}
      onChange={({ target }) => target.validity.valid && target.value && onPick(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}

/** Stand-ins for what a browser lacks, so that the app can be previewed in one. Nothing is encrypted. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    ...portableServices,
    apiUrl,
    shareText: portableServices.copyText,
    secureStorage: {
      getItem: (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
      deleteItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
    cacheStorage: {
      plugin: new ObservablePersistLocalStorage(),
      clear() {
        for (const key of Object.keys(localStorage)) {
          if (!key.startsWith(SECURE_KEY_PREFIX)) localStorage.removeItem(key);
        }
      },
    },
    network: {
      subscribe(listener) {
        const reportState = (): void => listener(navigator.onLine);
        window.addEventListener('online', reportState);
        window.addEventListener('offline', reportState);
        reportState();
      },
    },
    brightness: { raise: async () => undefined, restore: async () => undefined },
    camera: {
      ...portableServices.camera,
      openSettings: async () => alert("Allow the camera in the browser's site settings."),
    },
    files: browserFiles,
    DatePicker: BrowserDatePicker,
  };
}
