import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { startBackgroundWork } from '@/services/background/start-background-work';
import { createServices } from '@/services/create-services';
import { DISABLED_ERROR_REPORTER } from '@/services/monitoring/error-reporter';
import { watchDeviceStatus } from '@/services/platform/device-status';
import { confirmInBrowser, describeSystemSettings } from './browser-dialogs';
import { createBrowserPushGateway } from './browser-notifications';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createFakeBackgroundTask } from './fake-background-task';

const DEFAULT_API_URL = 'http://localhost:3000';

const services = createServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL,
  storage: AsyncStorage,
  errorReporter: DISABLED_ERROR_REPORTER,
  pushGateway: createBrowserPushGateway(),
  getDeviceTime: Date.now,
  watchDeviceStatus,
});

startBackgroundWork(services, { backgroundTask: createFakeBackgroundTask() });

registerRootComponent(
  createApp({
    ...services,
    confirmAction: confirmInBrowser,
    openSystemSettings: describeSystemSettings,
    DateTimeInput: BrowserDateTimeInput,
  })
);
