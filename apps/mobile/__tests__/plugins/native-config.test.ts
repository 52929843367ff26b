import { execFileSync } from 'node:child_process';
import path from 'node:path';

interface ManifestElement {
  $: Record<string, string>;
}

/** Runs every config plugin of app.json, as `expo prebuild` does, without writing the native projects. */
function introspectNativeConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    }
  );
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectNativeConfig();
const { manifest } = android.manifest;

it('declares the foreground service with its type and the reason for that type', () => {
  expect(manifest.application[0].service).toMatchObject([
    {
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'specialUse',
      },
      property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
    },
  ]);
});

it("requests only the expected permissions in the app's Android manifest", () => {
  const permissions: ManifestElement[] = manifest['uses-permission'];

  expect(
    permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'])
      .sort()
  ).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

it('provides the icon without which the service cannot start', () => {
  const metadata: ManifestElement[] = manifest.application[0]['meta-data'];

  expect(metadata.map(({ $ }) => $['android:resource'])).toContain('@drawable/notification_icon');
});

it('entitles the iOS app to time-sensitive notifications', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

it('permits the background task on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
});

it('permits plain HTTP on iOS to the local network only, where the development server runs', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
