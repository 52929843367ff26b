import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADII, SPACING, type ColorToken } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const LABEL_COLORS = {
  primary: 'textInverted',
  outlined: 'textDefault',
  destructive: 'statusCritical',
  text: 'textDefault',
} satisfies Record<string, ColorToken>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const color = isDisabled ? 'textSubtle' : LABEL_COLORS[variant];
  const hasFrame = variant !== 'text';
  return (
    <AppPressable
      accessibilityLabel={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, hasFrame && [styles.frame, isDisabled ? styles.disabled : styles[variant]], style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant={variant === 'primary' ? 'button' : 'option'} color={color} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  frame: { minHeight: 50, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADII.control },
  primary: { backgroundColor: colors.surfaceInverted },
  outlined: { borderWidth: 1, borderColor: colors.strokeCard },
  destructive: { backgroundColor: colors.tintCritical },
  disabled: { backgroundColor: colors.surfaceControl },
  label: { textAlign: 'center' },
}));
