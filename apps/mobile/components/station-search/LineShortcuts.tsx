import type { Network } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { LineBadge } from '@/components/ui/LineBadge';
import { formatLineNames } from '@/utils/format-lines';

const BADGE_DIAMETER = 34;

interface LineShortcutsProps {
  network: Network;
  onSelect: (lineId: string) => void;
}

export function LineShortcuts({ network, onSelect }: LineShortcutsProps): ReactElement {
  return (
    <View style={styles.row}>
      {network.lines.map(({ id }) => (
        <AppPressable
          key={id}
          accessibilityLabel={`Go to ${formatLineNames(network, [id])}`}
          haptic="selection"
          onPress={() => onSelect(id)}
          style={styles.shortcut}
        >
          <LineBadge network={network} lineId={id} diameter={BADGE_DIAMETER} />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  shortcut: { alignItems: 'center', justifyContent: 'center' },
});
