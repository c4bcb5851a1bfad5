import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const blue = '#2563eb';
const appId = process.env.APP_ID ?? 'org.chalkline.app';
const cameraPermission = 'Chalkline uses the camera to scan library barcodes and to photograph attachments.';

const firebaseDirectory = process.env.FIREBASE_CONFIG_DIR;
const getFirebaseFile = (name: string) => (firebaseDirectory ? `${firebaseDirectory}/${name}` : undefined);
const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** `root` is the relative path from the Expo project to this directory. */
export function chalklineConfig(root: string): ExpoConfig {
  const image = (name: string) => `${root}/assets/images/${name}.png`;
  return {
    name: 'Chalkline',
    slug: 'chalkline',
    scheme: 'chalkline',
    version: '1.2.0',
    platforms: ['android', 'ios', 'web'],
    icon: image('icon'),
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // The share sheet's "Save Image" needs this text.
      infoPlist: {
        NSPhotoLibraryAddUsageDescription: 'Chalkline saves the picture that you chose to your photos.',
      },
      googleServicesFile: getFirebaseFile('GoogleService-Info.plist'),
    },
    android: {
      package: appId,
      googleServicesFile: getFirebaseFile('google-services.json'),
      allowBackup: false,
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
      ],
      adaptiveIcon: { foregroundImage: image('mark'), backgroundColor: blue },
    },
    web: { favicon: image('logo'), output: 'single', themeColor: blue },
    plugins: [
      ...(firebaseDirectory ? firebasePlugins : []),
      'expo-font',
      'expo-sharing',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-splash-screen', { image: image('mark'), imageWidth: 220, backgroundColor: blue }],
      ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        {
          cameraPermission,
          photosPermission: 'Chalkline opens your photos so that you can attach one.',
          microphonePermission: false,
        },
      ],
    ],
    experiments: { baseUrl: '/app', reactCompiler: true },
    extra: { serverUrl: process.env.SERVER_URL, hasFirebase: Boolean(firebaseDirectory) },
  };
}

export default withAndroidManifest(chalklineConfig('.'), (config) => {
  // Otherwise the CAMERA permission hides the app from devices without an autofocus camera.
  config.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((feature) => ({
    $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
  }));
  // The app is in English, so a right-to-left system language must not mirror it.
  AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$['android:supportsRtl'] = 'false';
  return config;
});
