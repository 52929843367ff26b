import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { NativeDateTimeInput } from '@/components/app/NativeDateTimeInput';
import { createApp } from '@/create-app';
import { createAndroidForegroundService } from '@/services/background/android-foreground-service';
import { createExpoBackgroundTask } from '@/services/background/expo-background-task';
import { startBackgroundWork } from '@/services/background/start-background-work';
import { createServices } from '@/services/create-services';
import { parseEnvironment } from '@/services/environment';
import { DISABLED_ERROR_REPORTER } from '@/services/monitoring/error-reporter';
import { createSentryErrorReporter } from '@/services/monitoring/sentry-error-reporter';
import { createExpoPushGateway } from '@/services/notifications/expo-push-gateway';
import { confirmAction } from '@/services/platform/confirm-action';
import { watchDeviceStatus } from '@/services/platform/device-status';

// Expo inlines a variable only where it is read by its full name.
const { apiUrl, sentryDsn } = parseEnvironment({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

const services = createServices({
  apiUrl,
  storage: AsyncStorage,
  errorReporter: sentryDsn ? createSentryErrorReporter(sentryDsn) : DISABLED_ERROR_REPORTER,
  pushGateway: createExpoPushGateway(AsyncStorage),
  getDeviceTime: Date.now,
  watchDeviceStatus,
});

startBackgroundWork(services, {
  backgroundTask: createExpoBackgroundTask(),
  foregroundService: Platform.OS === 'android' ? createAndroidForegroundService() : undefined,
});

void preventAutoHideAsync();

registerRootComponent(
  createApp({ ...services, confirmAction, openSystemSettings: openSettings, DateTimeInput: NativeDateTimeInput })
);
