import { findScheduleDay, floorTime, getElement, HOUR_MS, MINUTE_MS, type TimeConstraint } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeRow } from '@/components/app/DateTimeRow';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import { useSchedule } from '@/hooks/useStaticData';

const MODE_OPTIONS = [
  { value: 'leaveNow', label: 'Leave now' },
  { value: 'departAt', label: 'Depart at' },
  { value: 'arriveBy', label: 'Arrive by' },
] as const;

const DEFAULT_TIME_STEP_MS = 15 * MINUTE_MS;

interface TimeConstraintFieldProps {
  /** Undefined to leave now. */
  value: TimeConstraint | undefined;
  onChange: (value: TimeConstraint | undefined) => void;
}

/** Offers any time up to the end of the stored timetable. */
export function TimeConstraintField({ value, onChange }: TimeConstraintFieldProps): ReactElement {
  const schedule = useSchedule();
  const currentTime = useCurrentTime();
  if (!findScheduleDay(schedule, currentTime)) {
    return (
      <AppText variant="metadata" color="textMuted">
        Leaving now. You can choose another time once the timetable has downloaded.
      </AppText>
    );
  }

  const maxTime = getElement(schedule.days, -1).endTime;
  const time = value?.time ?? Math.min(floorTime(currentTime + HOUR_MS, DEFAULT_TIME_STEP_MS), maxTime);
  return (
    <View style={styles.field}>
      <SegmentedControl
        accessibilityLabel="When"
        options={MODE_OPTIONS}
        value={value?.kind ?? 'leaveNow'}
        onChange={kind => onChange(kind === 'leaveNow' ? undefined : { kind, time })}
      />
      {value && (
        <DateTimeRow
          label={value.kind === 'departAt' ? 'Departure' : 'Arrival'}
          hasDate
          time={time}
          minTime={floorTime(currentTime, MINUTE_MS)}
          maxTime={maxTime}
          onChange={newTime => onChange({ kind: value.kind, time: newTime })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
