import { getStationName, listTerminalIds, type Direction, type Leg, type Line } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataStatusPill } from '@/components/data/DataStatusPill';
import { AppText } from '@/components/ui/AppText';
import { LinePicker } from '@/components/ui/LinePicker';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import type { HeatMap } from '@/hooks/useHeatMap';
import { useNetwork } from '@/hooks/useStaticData';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { formatLineNames } from '@/utils/format-lines';
import { formatDayAndTime } from '@/utils/format-time';

const DIRECTIONS: Direction[] = [1, 2];

export type LineDirection = Pick<Leg, 'lineId' | 'direction'>;

interface HeatMapHeaderProps {
  line: Line;
  direction: Direction;
  heatMap: HeatMap;
  onChange: (selection: LineDirection) => void;
}

export function HeatMapHeader({ line, direction, heatMap, onChange }: HeatMapHeaderProps): ReactElement {
  const network = useNetwork();
  const { status, servicePause, updateTime } = heatMap;
  const styles = useThemedStyles(themedStyles);
  const currentTime = useCurrentTime();
  const directionOptions = DIRECTIONS.map(value => {
    const terminalNames = listTerminalIds(line, value).map(stationId => getStationName(network, stationId));
    return { value, label: `To ${terminalNames.join(' or ')}` };
  });
  return (
    <View style={styles.header}>
      <LinePicker selectedLineId={line.id} onSelect={lineId => onChange({ lineId, direction })} />
      <SegmentedControl
        accessibilityLabel="Direction"
        options={directionOptions}
        value={direction}
        onChange={value => onChange({ lineId: line.id, direction: value })}
      />
      <View style={styles.status}>
        <AppText variant="metadata" color="textMuted">
          {formatLineNames(network, [line.id])}
          {updateTime !== null && ` · Updated ${formatDayAndTime(updateTime, currentTime)}`}
        </AppText>
        {/* Outside service hours, an empty feed is not a failure. */}
        {!servicePause && <DataStatusPill status={status} />}
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.strokeDivider,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
}));
