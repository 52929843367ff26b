import { formatClockTime, getStationName, listStationOutages, type Outage } from '@pylon/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutageIcons } from '@/components/stations/OutageIcons';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useNetwork } from '@/hooks/useStaticData';
import { useTripCountdown } from '@/hooks/useTripCountdown';
import { formatOutageSummary } from '@/utils/format-outages';
import { DUE_STOP_TEXT } from '@/utils/format-progress';
import { joinLabelParts } from '@/utils/format-text';
import { formatMinutes, formatSpokenMinutes } from '@/utils/format-time';
import { StopMarker } from './StopMarker';

const ROLE_CAPTIONS = { board: 'Board', pass: undefined, transfer: 'Change trains', alight: 'Get off' };

export type StopRole = keyof typeof ROLE_CAPTIONS;

interface StopRowProps {
  stationId: string;
  /** `null` if no train is known. */
  arrivalTime: number | null;
  role: StopRole;
  /** Whether the rider's train is approaching this stop or standing at it. */
  isNext: boolean;
  lineId: string;
  /** Of the whole network. */
  outages: Outage[] | undefined;
}

function formatStopTime(arrivalTime: number, minutes: number | null): string {
  if (minutes === null) return formatClockTime(arrivalTime);
  return minutes === 0 ? DUE_STOP_TEXT : formatMinutes(minutes);
}

/** Reads the clock itself, so that a tick renders only the rows whose countdown changes. */
export const StopRow = memo(function StopRow(props: StopRowProps): ReactElement {
  const { stationId, arrivalTime, role, isNext, lineId, outages = [] } = props;
  const network = useNetwork();
  const minutes = useTripCountdown(arrivalTime);
  const isStacked = useHasLargeText();
  const name = getStationName(network, stationId);
  const timeText = arrivalTime === null ? undefined : formatStopTime(arrivalTime, minutes);
  const stationOutages = listStationOutages(network, outages, stationId);
  const notes = [ROLE_CAPTIONS[role], formatOutageSummary(stationOutages)].filter(Boolean);
  const isEmphasized = isNext || role !== 'pass';
  const variant = isEmphasized ? 'bodyStrong' : 'body';
  const timeLabel = (
    <AppText variant={variant} color={isEmphasized ? 'textDefault' : 'textMuted'}>
      {timeText}
    </AppText>
  );

  return (
    <View
      accessible
      accessibilityLabel={joinLabelParts([name, minutes ? formatSpokenMinutes(minutes) : timeText, ...notes])}
      testID="stop-row"
      style={styles.row}
    >
      <StopMarker
        lineId={lineId}
        isFirst={role === 'board'}
        isLast={role === 'transfer' || role === 'alight'}
        hasTrain={isNext}
      />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText variant={variant}>{name}</AppText>
          <OutageIcons outages={stationOutages} />
        </View>
        {isStacked && timeLabel}
        {role !== 'pass' && (
          <AppText variant="caption" color="textMuted">
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
      {!isStacked && timeLabel}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, paddingVertical: 10 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
