import { MINUTE_MS, type Settings, type Trip } from '@pylon/core';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createApp } from '@/create-app';
import type { ConfirmationRequest, DateTimeInputProps } from '@/dependencies';
import type { TabParamList } from '@/navigation/routes';
import { createServices, type Services } from '@/services/create-services';
import type { DeviceStatus } from '@/stores/device-status-store';
import { createSettingsStore } from '@/stores/settings-store';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';
import { startStubServer, type StubState } from './stub-server';

// Real HTTP requests on a loaded machine can exceed the default of 1 s.
configure({ asyncUtilTimeout: 20_000 });

const teardownSteps: (() => unknown)[] = [];

afterEach(async () => {
  for (const runStep of teardownSteps.splice(0)) await runStep();
});

interface RenderAppOptions {
  stub?: Partial<StubState>;
  favorites?: Trip[];
  settings?: Partial<Settings>;
  storage?: MemoryStorage;
  isOnline?: boolean;
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMs?: number;
}

/** Change it with `fireEvent(screen.getByLabelText('Start time'), 'change', time)`. */
function FakeDateTimeInput({ accessibilityLabel, time }: DateTimeInputProps) {
  return <View accessibilityLabel={accessibilityLabel} accessibilityValue={{ now: time }} />;
}

function seedStorage(storage: MemoryStorage, { favorites = [], settings = {} }: RenderAppOptions) {
  for (const [sortIndex, trip] of favorites.entries()) {
    storage.items.set(`favorites/v1/${trip.id}`, JSON.stringify({ ...trip, sortIndex }));
  }
  createSettingsStore(storage).getState().updateSettings(settings);
}

/** Removes the backoff between retries, whose timers would outlast the test. */
function disableRetryDelay({ queryClient }: Services) {
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { ...queries, retryDelay: 0 }, mutations: { ...mutations, retryDelay: 0 } });
}

/** Renders the whole app against a new stub server and waits for Home. Both stop when the test ends. */
export async function renderApp(options: RenderAppOptions = {}) {
  // Responses and timers update the app at any moment, as on a phone, so React must not expect them inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const { storage = createMemoryStorage(), isOnline = true, clockSkewMs = 0 } = options;
  const server = await startStubServer(options.stub);
  const deviceStatus = { isOnline, isForeground: true };
  const confirmAction = jest.fn(async (_request: ConfirmationRequest) => true);
  const openSystemSettings = jest.fn(async () => undefined);
  const errorReporter = { reportError: jest.fn(), recordFailedRequest: jest.fn() };
  let services: Services;

  async function launchApp() {
    services = createServices({
      apiUrl: server.url,
      storage,
      errorReporter,
      getDeviceTime: () => server.time + clockSkewMs,
      watchDeviceStatus: onChange => onChange(deviceStatus),
    });
    disableRetryDelay(services);
    const App = createApp({ ...services, confirmAction, openSystemSettings, DateTimeInput: FakeDateTimeInput });
    render(<App />);
    await act(() => services.hydration);
  }

  function stopServices() {
    services.queryClient.clear();
  }

  function setDeviceStatus(changes: Partial<DeviceStatus>) {
    Object.assign(deviceStatus, changes);
    act(() => services.deviceStatusStore.setState(changes));
  }

  seedStorage(storage, options);
  if (!isOnline) server.failures = { '*': 'disconnect' };
  teardownSteps.push(stopServices, server.close);
  await launchApp();

  return {
    server,
    storage,
    confirmAction,
    openSystemSettings,
    errorReporter,
    get services() {
      return services;
    },
    /** Ends the process and launches the app again on the same storage. */
    async restart() {
      screen.unmount();
      stopServices();
      await launchApp();
    },
    /** Does what the next automatic refresh would do, and waits for its responses. */
    async refresh() {
      await act(() => services.refreshQueries());
    },
    /** Moves the clocks of the server and the phone. No request is sent. */
    advanceTime(minutes: number) {
      server.time += minutes * MINUTE_MS;
      act(() => services.clock.publishTime());
    },
    setAirplaneMode(isEnabled: boolean) {
      server.failures = isEnabled ? { '*': 'disconnect' } : {};
      setDeviceStatus({ isOnline: !isEnabled });
    },
    setForeground(isForeground: boolean) {
      setDeviceStatus({ isForeground });
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Waits for the element with the accessibility label `label` and presses it. */
export async function pressButton(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export function openTab(name: keyof TabParamList) {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
}
