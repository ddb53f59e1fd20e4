const BRAND_COLOR = '#00C7BE';
const APPLICATION_ID = 'app.majung.mobile';

const PERMISSION_REASONS = {
  en: {
    NSFaceIDUsageDescription: 'Majung uses Face ID to unlock the passports saved on this phone.',
    NSLocationWhenInUseUsageDescription:
      'Majung uses your location to show nearby posts, phrases and stores, and your coordinates in an emergency.',
    NSPhotoLibraryUsageDescription:
      'Majung opens your library so that you can choose photos and videos to share.',
    NSPhotoLibraryAddUsageDescription:
      "Majung saves a store's payment QR so that you can open it in your bank app.",
  },
  ko: {
    NSFaceIDUsageDescription: '이 휴대폰에 저장한 여권을 열 때 Face ID를 사용해요.',
    NSLocationWhenInUseUsageDescription:
      '주변 게시물, 표현, 가게와 긴급 상황에서 쓸 현재 좌표를 보여 드리려고 위치를 사용해요.',
    NSPhotoLibraryUsageDescription: '공유할 사진과 동영상을 고를 수 있도록 보관함을 열어요.',
    NSPhotoLibraryAddUsageDescription: '은행 앱에서 열 수 있도록 가게의 결제 QR을 저장해요.',
  },
};

// The native template and the libraries' manifests ask for these, and the app uses none of them.
// DETECT_SCREEN_CAPTURE must stay: without it, expo-screen-capture throws at launch on Android 14.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

export default {
  name: 'Majung',
  slug: 'majung',
  scheme: 'majung',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: {
      ios: { CFBundleDisplayName: 'Majung', ...PERMISSION_REASONS.en },
      android: { app_name: 'Majung' },
    },
    ko: {
      ios: { CFBundleDisplayName: '마중', ...PERMISSION_REASONS.ko },
      android: { app_name: '마중' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ...PERMISSION_REASONS.en,
      CFBundleAllowMixedLocalizations: true,
      // Local networking lets a development build reach Metro and the dev backend.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withReleaseApiUrlCheck.js',
    './plugins/withoutBackup.js',
    // Changes are applied from the last plugin to the first, so this precedes expo-notifications.
    './plugins/withoutPushEntitlement.js',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The debug manifest overrides this, so a development build reaches Metro and the dev backend.
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-mark.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
      },
    ],
    'expo-font',
    ['expo-secure-store', { configureAndroidBackup: false }],
    'expo-video',
  ],
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
};
