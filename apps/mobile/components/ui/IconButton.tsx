import type { ReactElement } from 'react';
import { ICON_SIZES, RADII } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({ icon, accessibilityLabel, onPress }: IconButtonProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <AppPressable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={ICON_SIZES.setting} />
    </AppPressable>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.strokeCard,
    backgroundColor: colors.surfaceBase,
  },
}));
