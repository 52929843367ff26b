import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { LineBadge } from './LineBadge';

interface LineBadgeListProps {
  lineIds: string[];
}

export function LineBadgeList({ lineIds }: LineBadgeListProps): ReactElement {
  return (
    <View style={styles.list}>
      {lineIds.map(lineId => (
        <LineBadge key={lineId} lineId={lineId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
