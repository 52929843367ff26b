import type { AlertWindow } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeRow } from '@/components/app/DateTimeRow';
import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { SPACING } from '@/constants/theme';
import { parseWindowTime, serializeWindowTime } from './alert-window-text';
import { DayToggles } from './DayToggles';

interface AlertWindowFieldsProps {
  alertWindow: AlertWindow;
  error: string | undefined;
  onChange: (alertWindow: AlertWindow) => void;
}

export function AlertWindowFields({ alertWindow, error, onChange }: AlertWindowFieldsProps): ReactElement {
  return (
    <View>
      <View style={styles.days}>
        <DayToggles days={alertWindow.days} onChange={days => onChange({ ...alertWindow, days })} />
        {error !== undefined && <ErrorText message={error} />}
      </View>
      <DateTimeRow
        label="Start"
        time={parseWindowTime(alertWindow.start)}
        onChange={time => onChange({ ...alertWindow, start: serializeWindowTime(time) })}
      />
      <DateTimeRow
        label="End"
        time={parseWindowTime(alertWindow.end)}
        onChange={time => onChange({ ...alertWindow, end: serializeWindowTime(time) })}
      />
      <AppText variant="metadata" color="textMuted" style={styles.note}>
        {alertWindow.end > alertWindow.start ? 'Washington time.' : 'Washington time. Ends the next day.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  note: { marginTop: SPACING.sm },
});
