import { findStationGroup, listStationOutages, type Outage } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OutagePill } from '@/components/stations/OutagePill';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { LineBadgeList } from '@/components/ui/LineBadgeList';
import { RADII, SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { formatOutageSummary } from '@/utils/format-outages';
import { joinLabelParts } from '@/utils/format-text';

interface StationFieldProps {
  label: string;
  stationId: string | undefined;
  /** The outages of all stations. */
  outages: Outage[];
  onPress: () => void;
}

export function StationField({ label, stationId, outages, onPress }: StationFieldProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const network = useNetwork();
  const station = stationId === undefined ? undefined : findStationGroup(network, stationId);
  const stationOutages = station ? listStationOutages(network, outages, station.id) : [];
  const text = station?.name ?? 'Choose a station';
  return (
    <AppPressable
      accessibilityLabel={joinLabelParts([label, text, formatOutageSummary(stationOutages)])}
      onPress={onPress}
      style={[styles.field, station ? styles.filled : styles.empty]}
    >
      <AppText variant="sectionLabel" color="textMuted">
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="rowTitle" color={station ? 'textDefault' : 'textSubtle'}>
          {text}
        </AppText>
        {station && <LineBadgeList lineIds={station.lineIds} />}
        {stationOutages.length > 0 && <OutagePill outages={stationOutages} />}
      </View>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  field: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.strokeControl },
  filled: { borderStyle: 'solid', borderColor: colors.strokeCard, backgroundColor: colors.surfaceRaised },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
}));
