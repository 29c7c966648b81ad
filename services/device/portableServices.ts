import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import type { Services } from '../types';
import { camera } from './camera';

/** The services whose libraries need no particular platform. */
export const portableServices = {
  deviceLocale: getLocales()[0].languageCode === 'pt' ? 'pt-BR' : 'en',
  deviceTimezone: getCalendars()[0].timeZone ?? 'America/Sao_Paulo',
  fetch: (request, init) => fetch(request, init),
  generateUuid: randomUUID,
  async copyText(text) {
    await setStringAsync(text);
  },
  camera,
  haptics: {
    signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    signalError: () => void notificationAsync(NotificationFeedbackType.Error),
    signalSelection: () => void selectionAsync(),
  },
} satisfies Partial<Services>;
