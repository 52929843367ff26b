import { buildOutage } from '@pylon/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '@/test/render-app';
import { buildFavorite, buildPrediction, buildScheduledPrediction } from '@/test/stub-builders';
import type { TestDeviceOptions } from '@/test/test-device';

const favorites = [buildFavorite('Work', ['RD A01 B03'])];

afterEach(() => jest.restoreAllMocks());

async function openSettings(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('the options', () => {
  it('survive a restart', async () => {
    const app = await openSettings();
    await pressButton('3 stops before your station');
    await pressButton('Transfer prompt');
    await pressButton('Trip notifications');
    await pressButton('Every 30 seconds');
    await pressButton('Include scheduled trains');
    await pressButton('Step-free mode');
    await app.restart();
    expect(app.services.settingsStore.getState().settings).toMatchObject({
      alightStopsBefore: 3,
      transferPromptOn: false,
      notificationsOn: false,
      refreshSeconds: 30,
      showScheduled: false,
      stepFreeOn: true,
    });
  });

  it('set the polling interval', async () => {
    await openSettings({ favorites });
    await pressButton('Every 15 seconds');
    const setInterval = jest.spyOn(globalThis, 'setInterval');
    await pressButton('Back');
    await screen.findByLabelText(/^Work/);
    expect(setInterval).toHaveBeenCalledWith(expect.any(Function), 15_000);
  });

  it('hide scheduled trains', async () => {
    const predictions = [buildPrediction(), buildScheduledPrediction({ minutes: 12 })];
    await openSettings({ favorites, stub: { predictions } });
    await pressButton('Include scheduled trains');
    await pressButton('Back');
    await pressButton(/^Work/);
    expect(await screen.findAllByLabelText(/^Red Line to Glenmont/)).toHaveLength(1);
  });

  it('limit outage badges to elevators in step-free mode', async () => {
    await openSettings({ stub: { outages: [buildOutage(), buildOutage({ id: 'outage-2', unitType: 'escalator' })] } });
    await pressButton('Step-free mode');
    await pressButton('Back');
    openTab('Stations');
    fireEvent.changeText(await screen.findByLabelText('Search stations'), 'Metro Center');
    expect(await screen.findByLabelText(/^Metro Center, .* Lines, elevator outage$/)).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  it('links to the system settings', async () => {
    const app = await openSettings({ permissionStatus: 'denied' });
    await pressButton('Notification permission, Denied · Open Settings');
    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again when the rider returns from the system settings', async () => {
    const app = await openSettings({ permissionStatus: 'denied' });
    app.setForeground(false);
    app.pushGateway.permissionStatus = 'granted';
    app.setForeground(true);
    expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  });

  it('is requested on a tap while it is not set', async () => {
    await openSettings();
    await pressButton(/^Notification permission, Not set/);
    expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  });

  it('is requested when notifications are switched on', async () => {
    await openSettings({ settings: { notificationsOn: false } });
    await pressButton('Trip notifications');
    expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  });
});

it('states the data source and the privacy terms', async () => {
  await openSettings();
  expect(screen.getByLabelText(/^Data source.*not affiliated with or endorsed by WMATA/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Privacy.*never uses your location/)).toBeOnTheScreen();
});
