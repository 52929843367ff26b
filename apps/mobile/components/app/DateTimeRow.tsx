import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import type { DateTimeInputProps } from '@/dependencies';
import { useDependencies } from '@/hooks/useDependencies';

interface DateTimeRowProps extends Omit<DateTimeInputProps, 'mode' | 'accessibilityLabel'> {
  label: string;
  /** Adds a date input before the time input. */
  hasDate?: boolean;
}

export function DateTimeRow({
  label,
  hasDate = false,
  time,
  minTime,
  maxTime,
  onChange,
}: DateTimeRowProps): ReactElement {
  const { DateTimeInput } = useDependencies();

  // Android's time dialog has no limits, and a change of date keeps a time of day that may be outside them.
  function handleChange(newTime: number): void {
    onChange(Math.min(Math.max(newTime, minTime ?? -Infinity), maxTime ?? Infinity));
  }

  const inputProps = { time, minTime, maxTime, onChange: handleChange };
  return (
    <ListRow accessible={false} style={styles.row}>
      <AppText variant="setting">{label}</AppText>
      <View style={styles.inputs}>
        {hasDate && <DateTimeInput {...inputProps} mode="date" accessibilityLabel={`${label} date`} />}
        <DateTimeInput {...inputProps} mode="time" accessibilityLabel={`${label} time`} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: SPACING.sm },
  inputs: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.sm },
});
