import { getTestTime, TEST_TIME } from '@pylon/core/test/builders';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimeInput } from '@/components/app/NativeDateTimeInput';

jest.mock('@/hooks/useClock', () => ({ useCurrentTime: () => 0 }));
jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

test("the button opens Android's dialog in Eastern time and reports the chosen instant", () => {
  const onChange = jest.fn();
  render(<NativeDateTimeInput mode="time" time={TEST_TIME} accessibilityLabel="Start time" onChange={onChange} />);

  fireEvent.press(screen.getByLabelText('Start time, 12:00 PM'));
  const [{ timeZoneName, onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  onValueChange!({ nativeEvent: { timestamp: getTestTime(30), utcOffset: -240 } }, new Date(getTestTime(30)));

  expect(timeZoneName).toBe('America/New_York');
  expect(onChange).toHaveBeenCalledWith(getTestTime(30));
});
