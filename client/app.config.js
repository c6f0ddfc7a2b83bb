const APP_ID = 'app.roamfold';
const BRAND_NAVY = '#28486D';

/** `assetDirectory` is relative to the Expo project that uses the configuration. */
export function createExpoConfig(assetDirectory) {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    name: 'Roamfold',
    slug: 'roamfold',
    scheme: 'roamfold',
    version: '1.0.0',
    description: 'Plan a trip together, pack, keep bookings and share the journey.',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/mark.png`, backgroundColor: BRAND_NAVY },
    },
    web: { output: 'single', favicon: `${assetDirectory}/favicon.png`, themeColor: BRAND_NAVY },
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/mark.png`, imageWidth: 220, backgroundColor: BRAND_NAVY },
      ],
      'expo-font',
      [
        'expo-image-picker',
        {
          photosPermission: 'Roamfold adds the photos that you choose to your trips and profile.',
          cameraPermission: 'Roamfold uses the camera to take photos for your trips and profile.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Roamfold adds your location to the entry you’re writing.',
          // Never requested. Without `false`, the plugin declares each with its default text.
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
  };
}

export default createExpoConfig('./assets');
