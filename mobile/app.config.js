const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ID = 'app.rigyard.mobile';
const BLACK = '#000000';
const MARK = './assets/mark.png';

const CAMERA = {
  cameraPermission: 'Rigyard uses the camera to photograph your machines and scan their labels.',
  microphonePermission: false,
};

// The template and the libraries ask for these, and the app uses none of them.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

/** Android's release builds refuse plain HTTP, which a server on the yard's own network may speak. */
const allowPlainHttpServer = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const isPlain = /^http:/i.test(process.env.EXPO_PUBLIC_API_URL ?? '');
    application.$['android:usesCleartextTraffic'] = String(isPlain);
    return mod;
  });

module.exports = allowPlainHttpServer({
  name: 'Rigyard',
  slug: 'rigyard',
  version: '2.0.0',
  scheme: 'rigyard',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Rigyard connects to its server on this network.',
    },
  },
  android: {
    package: ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BLACK },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Built with Xcode 27, an app with no scene manifest stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: MARK, imageWidth: 200, backgroundColor: BLACK }],
    ['expo-camera', { ...CAMERA, recordAudioAndroid: false }],
    // The picker never asks for this, but the App Store wants the words from any app that links it.
    [
      'expo-image-picker',
      { ...CAMERA, photosPermission: 'Rigyard adds the photos you choose to your machines.' },
    ],
  ],
});
