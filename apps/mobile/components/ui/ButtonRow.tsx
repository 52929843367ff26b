import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button, type ButtonAction } from './Button';

interface ButtonRowProps {
  actions: ButtonAction[];
}

/** Outlined buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ actions }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map(action => (
        <Button key={action.label} {...action} variant="outlined" style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
