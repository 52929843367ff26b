import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { formatLineNames } from '@/utils/format-lines';
import { AppPressable } from './AppPressable';
import { LineBadge } from './LineBadge';

/** With their rings, six badges fit a screen 320 points wide. */
const BADGE_DIAMETER = 38;

interface LinePickerProps {
  /** Defaults to every line. */
  lineIds?: string[];
  selectedLineId: string | undefined;
  onSelect: (lineId: string) => void;
  /** Called for a press on the selected line. */
  onDeselect?: () => void;
}

export function LinePicker({ lineIds, selectedLineId, onSelect, onDeselect }: LinePickerProps): ReactElement {
  const network = useNetwork();
  const styles = useThemedStyles(themedStyles);
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Line" style={styles.picker}>
      {(lineIds ?? network.lines.map(line => line.id)).map(id => (
        <AppPressable
          key={id}
          accessibilityRole="radio"
          accessibilityLabel={formatLineNames(network, [id])}
          aria-checked={id === selectedLineId}
          haptic="selection"
          onPress={() => (id === selectedLineId ? onDeselect?.() : onSelect(id))}
          style={[styles.ring, id === selectedLineId && styles.selectedRing]}
        >
          <LineBadge lineId={id} diameter={BADGE_DIAMETER} />
        </AppPressable>
      ))}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  picker: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  ring: { padding: 2, borderRadius: RADII.full, borderWidth: 2, borderColor: colors.surfaceBase },
  selectedRing: { borderColor: colors.surfaceInverted },
}));
