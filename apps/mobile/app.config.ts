import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

const APP_ID = 'app.livevenuecrowd';
const BASE_COLOUR = '#08080A';
const MOTION_USE =
  'Motion tells how far you have turned while counting, so nobody is counted twice.';

const config: ExpoConfig = {
  name: 'Live Venue Crowd',
  slug: 'live-venue-crowd',
  scheme: 'livevenuecrowd',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BASE_COLOUR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSCameraUsageDescription:
        'The camera counts the people in a room on your phone. No picture is kept or sent.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BASE_COLOUR },
    // Without the second, which asks the user nothing, the gyroscope reports five times a second.
    permissions: ['android.permission.CAMERA', 'android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries ask for these at build time; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BASE_COLOUR },
  plugins: [
    'expo-router',
    'expo-asset',
    'expo-font',
    // Android draws only an icon's outline, and the app's own is a filled square.
    ['expo-notifications', { icon: './assets/mark.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: MOTION_USE }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sorts places by distance, and checks that you are at a place when you count it or arrive.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USE,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: BASE_COLOUR },
    ],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { deploymentTarget: '16.4' } },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  // Only the web export sets a base URL: in a phone build it would move the assets too.
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
  extra: {
    serverUrl: process.env.SERVER_URL,
    googleMaps: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};

// expo-notifications always asks for Apple's push service, which a free Apple account cannot sign
// for. Every notification here is local.
export default withEntitlementsPlist(config, (entitled) => {
  delete entitled.modResults['aps-environment'];
  return entitled;
});
