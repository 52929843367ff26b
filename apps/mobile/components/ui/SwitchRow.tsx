import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends Pick<SettingsRowProps, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers; the native control only displays `value`. */
export function SwitchRow({ icon, title, subtitle, value, onValueChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SettingsRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      accessibilityRole="switch"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.strokeControl, true: colors.statusPositive }}
            ios_backgroundColor={colors.strokeControl}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
