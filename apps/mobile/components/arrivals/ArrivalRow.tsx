import { getStationName, type Arrival, type Network } from '@pylon/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CountdownRow } from '@/components/ui/CountdownRow';
import { Icon } from '@/components/ui/Icon';
import { LineBadge } from '@/components/ui/LineBadge';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING, TONE_TOKENS, type Tone } from '@/constants/theme';
import { useMinutesUntil } from '@/hooks/useClock';
import { useNetwork } from '@/hooks/useStaticData';
import { arePropsEqual } from '@/utils/are-props-equal';
import { formatLineNames } from '@/utils/format-lines';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatClockTime, formatSpokenMinutes } from '@/utils/format-time';
import { RUSH_HOUR_PLUS_LABEL, RushHourPlusIcon } from './RushHourPlusIcon';

export interface ArrivalRowProps {
  arrival: Arrival;
  /** Shows "Direct" or "Transfer", which only has a meaning for a trip. */
  hasTransferPill?: boolean;
  /** Text rather than an element, so that it is part of the row's accessibility label. */
  footer?: string;
  footerTone?: Tone;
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
  { arrival, hasTransferPill, footer }: ArrivalRowProps
): string {
  return joinLabelParts([
    `${formatLineNames(network, [arrival.lineId])} to ${getStationName(network, arrival.endStationId)}`,
    minutes === 0 ? 'now' : formatSpokenMinutes(minutes),
    arrival.kind,
    formatDetail(arrival),
    hasTransferPill && (arrival.isDirect ? 'direct' : 'transfer'),
    arrival.isRushHourPlus && RUSH_HOUR_PLUS_LABEL,
    footer,
  ]);
}

/** Reads the clock itself, so that a tick renders only the rows whose countdown changes. */
export const ArrivalRow = memo(function ArrivalRow(props: ArrivalRowProps): ReactElement {
  const { arrival, hasTransferPill, footer, footerTone = 'neutral', accessibilityHint, onPress } = props;
  const network = useNetwork();
  const minutes = useMinutesUntil(arrival.arrivalTime);
  const detail = formatDetail(arrival);
  return (
    <CountdownRow
      minutes={minutes}
      isMuted={arrival.kind === 'scheduled'}
      badge={<LineBadge network={network} lineId={arrival.lineId} />}
      title={getStationName(network, arrival.endStationId)}
      trailing={onPress && <Icon name="chevron-forward" color="textSubtle" />}
      accessibilityLabel={formatAccessibilityLabel(network, minutes, props)}
      accessibilityHint={accessibilityHint}
      onPress={onPress && (() => onPress(arrival))}
    >
      <View style={styles.details}>
        {hasTransferPill && (
          <StatusPill
            label={arrival.isDirect ? 'Direct' : 'Transfer'}
            tone={arrival.isDirect ? 'positive' : 'neutral'}
          />
        )}
        {detail !== undefined && (
          <AppText variant="metadata" color="textMuted">
            {detail}
          </AppText>
        )}
        {arrival.isRushHourPlus && <RushHourPlusIcon />}
      </View>
      {footer !== undefined && (
        <AppText variant="metadata" color={TONE_TOKENS[footerTone].foreground}>
          {footer}
        </AppText>
      )}
    </CountdownRow>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
