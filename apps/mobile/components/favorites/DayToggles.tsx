import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { DAY_NAMES } from './alert-window-text';

const CIRCLE_DIAMETER = 40;

interface DayTogglesProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function DayToggles({ days, onChange }: DayTogglesProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={styles.row}>
      {DAY_NAMES.map((name, day) => {
        const isSelected = days.includes(day);
        return (
          <AppPressable
            key={name}
            accessibilityRole="checkbox"
            accessibilityLabel={name}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(isSelected ? days.filter(other => other !== day) : [...days, day].sort())}
            style={styles.toggle}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <AppText variant="option" color={isSelected ? 'textInverted' : 'textMuted'}>
                {name[0]}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  // On a narrow phone, seven touch targets extend evenly into both gutters.
  row: { flexDirection: 'row', justifyContent: 'center' },
  toggle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceControl,
  },
  selectedCircle: { backgroundColor: colors.surfaceInverted },
}));
