import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadgeList } from '@/components/ui/LineBadgeList';
import { LinePicker } from '@/components/ui/LinePicker';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { formatLineNames } from '@/utils/format-lines';

interface StationLinesProps {
  lineIds: string[];
  selectedLineId: string | undefined;
  onChange: (lineId: string | undefined) => void;
}

/** The lines of a station. Where there are several, they are a filter. */
export function StationLines({ lineIds, selectedLineId, onChange }: StationLinesProps): ReactElement {
  const network = useNetwork();

  if (lineIds.length <= 1) {
    return (
      <View style={styles.row}>
        <LineBadgeList lineIds={lineIds} />
        <AppText variant="metadata" color="textMuted">
          {formatLineNames(network, lineIds)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <LinePicker
        lineIds={lineIds}
        selectedLineId={selectedLineId}
        onSelect={onChange}
        onDeselect={() => onChange(undefined)}
      />
      <AppText variant="metadata" color="textMuted">
        {selectedLineId === undefined ? 'Tap to filter' : `${formatLineNames(network, [selectedLineId])} only`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
