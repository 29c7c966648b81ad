const { version } = require('./package.json');

const VARIANTS = {
  development: { name: 'Valinho Dev', applicationId: 'br.com.valinho.app.dev', scheme: 'valinho-dev' },
  preview: {
    name: 'Valinho Preview',
    applicationId: 'br.com.valinho.app.preview',
    scheme: 'valinho-preview',
  },
  production: { name: 'Valinho', applicationId: 'br.com.valinho.app', scheme: 'valinho' },
};

// The brand colors of constants/tokens.ts, which Expo's config loader cannot import.
const AMBER = '#FABB5B';
const DARK_BACKGROUND = '#14120E';

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function createConfig() {
  const APP_ENV = process.env.APP_ENV ?? 'development';
  const API_URL = process.env.API_URL;
  const variant = VARIANTS[APP_ENV];
  if (!variant)
    throw new Error(`APP_ENV must be one of ${Object.keys(VARIANTS).join(', ')}; received "${APP_ENV}".`);

  const isDevelopment = APP_ENV === 'development';
  if (!isDevelopment && !API_URL?.startsWith('https://')) {
    throw new Error(`API_URL must be an https URL when APP_ENV is ${APP_ENV}.`);
  }

  return {
    name: variant.name,
    slug: 'valinho',
    scheme: variant.scheme,
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android'],
    icon: './assets/images/icon.png',
    locales: { en: './assets/locales/en.json', 'pt-BR': './assets/locales/pt-BR.json' },
    ios: {
      bundleIdentifier: variant.applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopment },
      },
    },
    android: {
      package: variant.applicationId,
      // A restored cache would be unreadable, since its key stays in the old phone's keystore.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: AMBER,
      },
      blockedPermissions: [
        'WRITE_SETTINGS',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ].map((permission) => `android.permission.${permission}`),
    },
    plugins: [
      'expo-router',
      'expo-font',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
      [
        'expo-camera',
        {
          cameraPermission: require('./assets/locales/en.json').ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 128,
          backgroundColor: AMBER,
          dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['expo-build-properties', { android: { usesCleartextTraffic: isDevelopment } }],
    ],
    experiments: { typedRoutes: true },
    extra: { apiUrl: API_URL },
  };
};
