import type { Network } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { LineBadge } from './LineBadge';

interface LineBadgeListProps {
  network: Network;
  lineIds: string[];
}

export function LineBadgeList({ network, lineIds }: LineBadgeListProps): ReactElement {
  return (
    <View style={styles.list}>
      {lineIds.map(lineId => (
        <LineBadge key={lineId} network={network} lineId={lineId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
