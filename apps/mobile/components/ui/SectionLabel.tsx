import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Divider } from './Divider';

interface SectionLabelProps {
  label: string;
  /** Continues the label with a horizontal rule, as in the "Scheduled" divider. */
  hasRule?: boolean;
  accessory?: ReactNode;
}

export function SectionLabel({ label, hasRule = false, accessory }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="sectionLabel" color="textMuted" accessibilityRole="header">
        {label}
      </AppText>
      {hasRule && <Divider style={styles.rule} />}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: 32,
    marginTop: SPACING.lg,
  },
  rule: { flex: 1 },
});
