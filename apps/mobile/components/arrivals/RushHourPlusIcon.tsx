import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ICON_SIZES } from '@/constants/theme';

export const RUSH_HOUR_PLUS_LABEL = 'Rush Hour Plus';

/** The enclosing row adds `RUSH_HOUR_PLUS_LABEL` to its accessibility label. */
export function RushHourPlusIcon(): ReactElement {
  return (
    <View testID="rush-hour-plus-icon" style={styles.container}>
      <Icon name="flash" size={ICON_SIZES.inline} />
      <AppText variant="captionStrong">RHP</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
