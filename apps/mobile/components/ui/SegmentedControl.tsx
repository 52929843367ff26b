import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useFontScale';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

export interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const widthStyle = useHasLargeText() ? styles.labelWidth : styles.equalWidth;
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.option, widthStyle, isSelected && styles.selectedOption]}
          >
            <AppText variant="option" color={isSelected ? 'textInverted' : 'textMuted'} style={styles.label}>
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceControl,
  },
  // The border insets the selection without reducing the touch target.
  option: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 3,
    borderColor: colors.surfaceControl,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, maxWidth: '100%' },
  selectedOption: { backgroundColor: colors.surfaceInverted },
  label: { textAlign: 'center' },
}));
