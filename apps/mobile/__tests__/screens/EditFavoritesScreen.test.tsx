import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp, type TestApp } from '@/test/render-app';
import { buildFavorite } from '@/test/stub-builders';
import type { TestDeviceOptions } from '@/test/test-device';

const WORK = buildFavorite('Work', ['RD A01 B03']);
const GYM = buildFavorite('Gym', ['OR C05 C01']);

async function renderList(options: TestDeviceOptions = {}) {
  const app = await renderApp({ favorites: [WORK, GYM], ...options });
  await pressButton('Edit favorites');
  return app;
}

async function renderForm(options?: TestDeviceOptions) {
  const app = await renderList(options);
  await pressButton(/^Work/);
  return app;
}

function listNames(app: TestApp) {
  return app.services.favoritesStore.getState().favorites.map(favorite => favorite.name);
}

function getStoredWork(app: TestApp) {
  return JSON.parse(app.storage.items.get(`favorites/v1/${WORK.id}`)!);
}

function runAccessibilityAction(label: RegExp, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('list', () => {
  test('dropping a row moves its favorite', async () => {
    const app = await renderList();

    const [grid] = screen.UNSAFE_getAllByProps({ customHandle: true });
    fireEvent(grid!, 'dragEnd', { fromIndex: 0, toIndex: 1 });

    expect(listNames(app)).toEqual(['Gym', 'Work']);
  });

  test('a screen reader can move a row', async () => {
    const app = await renderList();

    runAccessibilityAction(/^Gym/, 'moveUp');

    expect(listNames(app)).toEqual(['Gym', 'Work']);
  });

  test('the first row cannot move up', async () => {
    await renderList();

    expect(screen.getByLabelText(/^Work/).props.accessibilityActions).toMatchObject([
      { label: 'Move down' },
      { label: 'Delete' },
    ]);
  });

  test('the button behind a row deletes its favorite', async () => {
    const app = await renderList();

    fireEvent.press(screen.getAllByTestId('swipe-delete', { includeHiddenElements: true })[0]!);

    await waitFor(() => expect(listNames(app)).toEqual(['Gym']));
  });

  test('a declined deletion keeps the favorite', async () => {
    const app = await renderList();
    app.confirmAction.mockResolvedValue(false);

    runAccessibilityAction(/^Work/, 'delete');

    await waitFor(() => expect(app.confirmAction).toHaveBeenCalled());
    expect(listNames(app)).toEqual(['Work', 'Gym']);
  });
});

describe('name', () => {
  test('a new name is trimmed, stored and listed', async () => {
    const app = await renderForm();

    fireEvent.changeText(screen.getByLabelText('Name'), '  Office ');
    await pressButton('Save');

    expect(await screen.findByLabelText(/^Office,/)).toBeOnTheScreen();
    expect(getStoredWork(app).name).toBe('Office');
    expect(app.confirmAction).not.toHaveBeenCalled();
  });

  test.each([
    [' ', 'Enter a name'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('the name "%s" cannot be saved', async (name, message) => {
    await renderForm();

    fireEvent.changeText(screen.getByLabelText('Name'), name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('going back keeps the typed name unless the rider discards it', async () => {
    const app = await renderForm();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Office');
    app.confirmAction.mockResolvedValueOnce(false).mockResolvedValueOnce(true);

    await pressButton('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');

    await pressButton('Back');
    expect(await screen.findByLabelText(/^Work,/)).toBeOnTheScreen();
  });
});

describe('alert window', () => {
  test('the days and the Eastern times are stored and summarized', async () => {
    const app = await renderForm();
    await pressButton('Alert notifications');

    await pressButton('Friday');
    await pressButton('Sunday');
    fireEvent(screen.getByLabelText('Start time'), 'change', Date.parse('2026-01-15T22:30-05:00'));
    fireEvent(screen.getByLabelText('End time'), 'change', Date.parse('2026-01-15T00:15-05:00'));
    await pressButton('Save');

    expect(getStoredWork(app).alertWindow).toEqual({ days: [0, 1, 2, 3, 4], start: '22:30', end: '00:15' });
    expect(await screen.findByText('Sun, Mon, Tue, Wed, Thu, 10:30 PM – 12:15 AM')).toBeOnTheScreen();
  });

  test('a window without a day cannot be saved', async () => {
    await renderForm({ favorites: [{ ...WORK, alertWindow: { days: [1], start: '07:00', end: '09:00' } }] });

    await pressButton('Monday');

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('the first window asks for the notification permission', async () => {
    const app = await renderForm();
    expect(app.pushGateway.permissionStatus).toBe('undetermined');

    await pressButton('Alert notifications');

    await waitFor(() => expect(app.pushGateway.permissionStatus).toBe('granted'));
  });

  test.each<[string, TestDeviceOptions]>([
    ['Notifications are blocked', { permissionStatus: 'denied' }],
    ['Notifications are off', { settings: { notificationsOn: false } }],
  ])('a window that cannot notify says "%s"', async (title, options) => {
    await renderForm(options);

    await pressButton('Alert notifications');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});
