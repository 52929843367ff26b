import { formatClockTime, getStationName, type Arrival, type Network } from '@pylon/core';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { CountdownRow } from '@/components/ui/CountdownRow';
import type { RowNote } from '@/components/ui/row-note';
import { LineBadge } from '@/components/ui/LineBadge';
import { StatusPill } from '@/components/ui/StatusPill';
import { useMinutesUntil } from '@/hooks/useClock';
import { useNetwork } from '@/hooks/useStaticData';
import { arePropsEqual } from '@/utils/are-props-equal';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatSpokenMinutes } from '@/utils/format-time';
import { formatTrainName } from '@/utils/format-trains';
import { RUSH_HOUR_PLUS_LABEL, RushHourPlusIcon } from './RushHourPlusIcon';

export interface ArrivalRowProps {
  arrival: Arrival;
  /** Shows "Direct" or "Transfer", which only has a meaning for a trip. */
  hasTransferPill?: boolean;
  note?: RowNote;
  accessibilityHint?: string;
  onPress?: (arrival: Arrival) => void;
}

function formatDetail({ kind, arrivalTime, cars }: Arrival): string | undefined {
  if (kind === 'scheduled') return formatClockTime(arrivalTime);
  return cars ? formatCount(cars, 'car') : undefined;
}

function formatAccessibilityLabel(
  network: Network,
  minutes: number,
  { arrival, hasTransferPill, note }: ArrivalRowProps
): string {
  return joinLabelParts([
    formatTrainName(network, arrival),
    minutes === 0 ? 'now' : formatSpokenMinutes(minutes),
    arrival.kind,
    formatDetail(arrival),
    hasTransferPill && (arrival.isDirect ? 'direct' : 'transfer'),
    arrival.isRushHourPlus && RUSH_HOUR_PLUS_LABEL,
    note?.text,
  ]);
}

/** Reads the clock itself, so that a tick renders only the rows whose countdown changes. */
export const ArrivalRow = memo(function ArrivalRow(props: ArrivalRowProps): ReactElement {
  const { arrival, hasTransferPill, note, accessibilityHint, onPress } = props;
  const network = useNetwork();
  const minutes = useMinutesUntil(arrival.arrivalTime);
  const detail = formatDetail(arrival);
  return (
    <CountdownRow
      minutes={minutes}
      isMuted={arrival.kind === 'scheduled'}
      badge={<LineBadge lineId={arrival.lineId} />}
      title={getStationName(network, arrival.endStationId)}
      note={note}
      accessibilityLabel={formatAccessibilityLabel(network, minutes, props)}
      accessibilityHint={accessibilityHint}
      onPress={onPress && (() => onPress(arrival))}
    >
      {hasTransferPill && (
        <StatusPill label={arrival.isDirect ? 'Direct' : 'Transfer'} tone={arrival.isDirect ? 'positive' : 'neutral'} />
      )}
      {detail !== undefined && (
        <AppText variant="metadata" color="textMuted">
          {detail}
        </AppText>
      )}
      {arrival.isRushHourPlus && <RushHourPlusIcon />}
    </CountdownRow>
  );
}, arePropsEqual);
