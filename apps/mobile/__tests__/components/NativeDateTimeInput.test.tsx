import { getTestTime, TEST_TIME } from '@pylon/core/test/builders';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimeInput } from '@/components/app/NativeDateTimeInput';

jest.mock('@/hooks/useClock', () => ({ useCurrentTime: () => 0 }));

test("iOS's picker shows Eastern time and reports the chosen instant", () => {
  const onChange = jest.fn();
  render(<NativeDateTimeInput mode="time" time={TEST_TIME} accessibilityLabel="Start time" onChange={onChange} />);
  const picker = screen.getByLabelText('Start time');

  fireEvent(picker, 'change', { nativeEvent: { timestamp: getTestTime(30) } });

  expect(picker).toHaveProp('timeZoneName', 'America/New_York');
  expect(onChange).toHaveBeenCalledWith(getTestTime(30));
});
