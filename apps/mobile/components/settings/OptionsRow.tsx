import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/SegmentedControl';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { ICON_SIZES, SPACING } from '@/constants/theme';

type OptionsRowProps<Value> = Pick<SettingsRowProps, 'icon' | 'title' | 'subtitle'> &
  Omit<SegmentedControlProps<Value>, 'accessibilityLabel'>;

/** A setting with its options below its title. */
export function OptionsRow<Value extends number>({
  icon,
  title,
  subtitle,
  ...controlProps
}: OptionsRowProps<Value>): ReactElement {
  return (
    <>
      <SettingsRow icon={icon} title={title} subtitle={subtitle} style={styles.titleRow} />
      <View style={styles.control}>
        <SegmentedControl accessibilityLabel={title} {...controlProps} />
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingBottom: SPACING.md, borderBottomWidth: 0 },
  control: { marginLeft: ICON_SIZES.setting + SPACING.md, marginBottom: SPACING.lg },
});
