import { Alert } from 'react-native';
import { confirmAction } from '@/services/platform/confirm-action';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert');
  const result = confirmAction({ title: 'Delete “Work”?', confirmLabel: 'Delete' });
  const [, , buttons, options] = alertSpy.mock.lastCall!;
  return { result, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('the %s button resolves to %s', async (label, expected) => {
  const { result, buttons } = openDialog();

  buttons!.find(button => button.text === label)!.onPress!();

  expect(await result).toBe(expected);
});

test("dismissing the dialog, as Android's Back does, resolves to false", async () => {
  const { result, options } = openDialog();

  options!.onDismiss!();

  expect(await result).toBe(false);
});
