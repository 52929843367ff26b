import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { createApp } from '@/create-app';
import type { ConfirmationRequest, DateTimeInputProps } from '@/dependencies';
import type { TabParamList } from '@/navigation/routes';
import type { NotificationTarget } from '@/services/notifications/push-gateway';
import { startTestDevice, type TestDeviceOptions } from './test-device';

// Real HTTP requests on a loaded machine can exceed the default of 1 s.
configure({ asyncUtilTimeout: 20_000 });

/** Change it with `fireEvent(screen.getByLabelText('Start time'), 'change', time)`. */
function FakeDateTimeInput({ accessibilityLabel, time }: DateTimeInputProps) {
  return <View accessibilityLabel={accessibilityLabel} accessibilityValue={{ now: time }} />;
}

function wrapInAct<Arguments extends unknown[]>(action: (...args: Arguments) => void) {
  return (...args: Arguments) => act(() => action(...args));
}

function wrapInAsyncAct<Arguments extends unknown[]>(action: (...args: Arguments) => Promise<void>) {
  return async (...args: Arguments) => await act(() => action(...args));
}

/** Renders the whole app on a new test device and waits for Home. The device's actions return once React has rendered. */
export async function renderApp(options: TestDeviceOptions = {}) {
  // Responses and timers update the app at any moment, as on a phone, so React must not expect them inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // React Native's Jest preset reports a font scale of 2, which selects the large-text layouts.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

  const device = await startTestDevice(options);
  const restartDevice = device.restart;
  const confirmAction = jest.fn(async (_request: ConfirmationRequest) => true);
  const openSystemSettings = jest.fn(async () => undefined);

  async function mountApp() {
    const App = createApp({ ...device.services, confirmAction, openSystemSettings, DateTimeInput: FakeDateTimeInput });
    render(<App />);
    await act(() => device.services.hydration);
  }

  await mountApp();
  return Object.assign(device, {
    confirmAction,
    openSystemSettings,
    async restart(target?: NotificationTarget) {
      screen.unmount();
      await restartDevice(target);
      await mountApp();
    },
    refresh: wrapInAsyncAct(device.refresh),
    startTracking: wrapInAsyncAct(device.startTracking),
    advanceTime: wrapInAct(device.advanceTime),
    setAirplaneMode: wrapInAct(device.setAirplaneMode),
    setForeground: wrapInAct(device.setForeground),
  });
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Waits for the element with the accessibility label `label` and presses it. */
export async function pressButton(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export function openTab(name: keyof TabParamList) {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
}
