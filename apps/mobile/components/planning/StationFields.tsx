import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useRelevantOutages } from '@/hooks/useRelevantOutages';
import { StationField } from './StationField';

interface StationFieldsProps {
  originId: string | undefined;
  destinationId: string | undefined;
  onPressField: (field: 'originId' | 'destinationId') => void;
  onSwap: () => void;
}

export function StationFields({ originId, destinationId, onPressField, onSwap }: StationFieldsProps): ReactElement {
  const { data: outages = [] } = useRelevantOutages();
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <StationField label="From" stationId={originId} outages={outages} onPress={() => onPressField('originId')} />
        <StationField
          label="To"
          stationId={destinationId}
          outages={outages}
          onPress={() => onPressField('destinationId')}
        />
      </View>
      <IconButton icon="swap-vertical" accessibilityLabel="Swap stations" onPress={onSwap} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.sm },
});
