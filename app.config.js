const APP_ID = 'app.gradeline.mobile';
const LIGHT_BACKGROUND = '#f1e9da';
const DARK_BACKGROUND = '#14100d';

const FIREBASE_VARIABLES = {
  projectId: 'GRADELINE_FIREBASE_PROJECT_ID',
  apiKey: 'GRADELINE_FIREBASE_API_KEY',
  appId: 'GRADELINE_FIREBASE_APP_ID',
};

function readFirebaseOptions(environment) {
  const readValue = (variableName) => environment[variableName]?.trim();
  const missingNames = Object.values(FIREBASE_VARIABLES).filter((name) => !readValue(name));
  if (missingNames.length > 0) {
    throw new Error(
      `Missing ${missingNames.join(', ')}. Copy .env.example to .env and fill it in.`,
    );
  }
  return Object.fromEntries(
    Object.entries(FIREBASE_VARIABLES).map(([option, name]) => [option, readValue(name)]),
  );
}

export default function createAppConfig() {
  return {
    name: 'Gradeline',
    slug: 'gradeline',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LIGHT_BACKGROUND,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: LIGHT_BACKGROUND,
      },
      permissions: [
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'com.android.vending.BILLING',
      ],
      // Expo's template and the libraries declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // The backup rules keep the install id out of cloud backups and device-to-device transfers.
      ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 128,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
    ],
    extra: { firebase: readFirebaseOptions(process.env) },
  };
}
