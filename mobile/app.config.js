// The Expo configuration of the phone app, with the build settings that it reads from the environment.
import { parseApiUrl } from './config/apiUrl.js';
import { STORAGE_CAPACITY_MB } from './config/storage.js';

const ACCENT_COLOR = '#0B7A75';
const LIGHT_BACKGROUND_COLOR = '#F4F6F6';
const DARK_BACKGROUND_COLOR = '#0A0E0F';

const CAMERA_PERMISSION = 'Cellhaul uses the camera to scan unit labels and to photograph work and documents.';
const PHOTOS_PERMISSION = 'Cellhaul attaches the photos that you choose to checklists and documents.';
const LOCATION_PERMISSION = 'Cellhaul uses your location when you add it to a record or share a shipment’s position.';

// Added by Expo's template or by a library, for features that the app does not use.
// WRITE_EXTERNAL_STORAGE stays, because expo-image-picker needs it to open the camera before Android 10.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

function createPlugins({ androidGoogleMapsApiKey }) {
  return [
    'expo-router',
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_PERMISSION, photosPermission: PHOTOS_PERMISSION, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['./plugins/withStorageCapacity.js', { capacityMb: STORAGE_CAPACITY_MB }],
  ];
}

export default function createConfig() {
  const applicationId = process.env.APPLICATION_ID || 'com.cellhaul.app';
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
  const buildProfile = process.env.EAS_BUILD_PROFILE;

  // A release build with an unusable server address would fail on launch, so it fails here instead.
  const isReleaseBuild = Boolean(buildProfile) && !buildProfile.startsWith('development');
  if (isReleaseBuild) parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: false });

  return {
    name: 'Cellhaul',
    slug: 'cellhaul',
    version: '1.1.0',
    scheme: 'cellhaul',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: applicationId,
      // A restored backup would hold cached records and queued actions without the session that owns them.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins({ androidGoogleMapsApiKey }),
    extra: {
      hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
