import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ICON_SIZES, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what the rider can do next. */
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={ICON_SIZES.emptyState} color="textMuted" />
      </View>
      <AppText variant="bodyStrong" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="metadata" color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="outlined" style={styles.action} />}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 2 * SPACING.xxl },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * ICON_SIZES.emptyState,
    height: 2 * ICON_SIZES.emptyState,
    marginBottom: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceControl,
  },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
}));
