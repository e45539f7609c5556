const APP_ID = 'app.fanlight.mobile';
const PRIMARY_COLOR = '#C93F0E';
const CAMERA_PERMISSION = 'Fanlight uses the camera to add photos and to scan passes and key cards.';
const FACE_ID_PERMISSION = 'Fanlight uses Face ID to make sure only you can show your key card.';

module.exports = {
  name: 'Fanlight',
  slug: 'fanlight',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Libraries add these for features that the app does not use.
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker requires it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: '#FFE3B8' }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Fanlight uses the photos you choose for requests, posts and listings.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    'expo-background-task',
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Fanlight uses NFC to send your key card to the door reader.',
        // The door reader's application identifier. See docs/door-readers.md.
        selectIdentifiers: ['F046414E4C49474854'],
        includeNdefEntitlement: false,
      },
    ],
  ],
  extra: {
    apiUrl: process.env.FANLIGHT_API_URL?.replace(/\/+$/, ''),
    sentryDsn: process.env.SENTRY_DSN,
  },
};
