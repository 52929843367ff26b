import { formatClockTime, SERVICE_TIME_ZONE } from '@pylon/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { DateTimeInputProps } from '@/dependencies';
import { useCurrentTime } from '@/hooks/useClock';
import { formatDay } from '@/utils/format-time';

/** The system's compact picker on iOS; on Android, a button that opens the system's dialog. */
export function NativeDateTimeInput({
  mode,
  time,
  minTime,
  maxTime,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps): ReactElement {
  const currentTime = useCurrentTime();
  const pickerProps = {
    mode,
    value: new Date(time),
    minimumDate: minTime === undefined ? undefined : new Date(minTime),
    maximumDate: maxTime === undefined ? undefined : new Date(maxTime),
    timeZoneName: SERVICE_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={accessibilityLabel} />;
  }

  const label = mode === 'date' ? formatDay(time, currentTime) : formatClockTime(time);
  return (
    <Button
      variant="outlined"
      label={label}
      accessibilityLabel={`${accessibilityLabel}, ${label}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
