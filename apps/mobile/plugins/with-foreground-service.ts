import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  // React Native's headless service takes a wake lock, and the library does not declare the permission.
  'android.permission.WAKE_LOCK',
];

/** Android has no service type for following a transit trip without location, so the type is `specialUse`. */
const SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Follows the train of a trip that the rider started and tells the rider when to get off',
      },
    },
  ],
};

/** Gives the service of react-native-background-actions the type and permissions that Android 14+ requires. */
const withForegroundService: ConfigPlugin = config =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE.$['android:name']) ?? [];
    application.service = [...otherServices, SERVICE];
    return manifestConfig;
  });

// Expo loads a config plugin from the default export.
export default withForegroundService;
