import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A4A30';
const APPLICATION_ID = process.env.APP_ID ?? 'ng.jobportal.app';

const serverUrl = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
const linkHost = serverUrl?.protocol === 'https:' ? serverUrl.host : undefined;

if (process.env.EAS_BUILD_PLATFORM === 'android' && !process.env.GOOGLE_MAPS_API_KEY)
  throw new Error(
    'GOOGLE_MAPS_API_KEY is not set. Without it, Android crashes when it shows a map',
  );

const config: ExpoConfig = {
  name: 'Nigerian Job Portal',
  slug: 'nigerian-job-portal',
  scheme: 'ngjobs',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_COLOR },
    // The cache and the drafts hold personal data.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The system's pickers need no storage permission.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/vacancies' },
          },
        ]
      : [],
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  web: { output: 'single', lang: 'en-NG' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production', default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a picture to use as your company logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to show jobs near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
