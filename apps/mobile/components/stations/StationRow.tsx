import type { Outage, StationGroup } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadgeList } from '@/components/ui/LineBadgeList';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useNetwork } from '@/hooks/useStaticData';
import { formatLineNames } from '@/utils/format-lines';
import { formatOutageSummary } from '@/utils/format-outages';
import { joinLabelParts } from '@/utils/format-text';
import { OutagePill } from './OutagePill';

interface StationRowProps {
  station: StationGroup;
  /** The outages at `station`. */
  outages: Outage[];
  /** The alias or landmark by which a search found `station`. */
  matchedText?: string | null;
  onPress: (station: StationGroup) => void;
}

export function StationRow({ station, outages, matchedText, onPress }: StationRowProps): ReactElement {
  const network = useNetwork();
  const label = joinLabelParts([
    station.name,
    matchedText,
    formatLineNames(network, station.lineIds),
    formatOutageSummary(outages),
  ]);
  const isStacked = useHasLargeText();
  const outagePill = outages.length > 0 && <OutagePill outages={outages} />;
  return (
    <ListRow accessibilityLabel={label} onPress={() => onPress(station)} style={styles.row}>
      <View style={styles.content}>
        <AppText variant="bodyStrong">{station.name}</AppText>
        {matchedText ? (
          <AppText variant="metadata" color="textMuted">
            {matchedText}
          </AppText>
        ) : null}
        <LineBadgeList lineIds={station.lineIds} />
        {isStacked && outagePill}
      </View>
      {!isStacked && outagePill}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
});
