import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZES, RADII, SPACING, TONE_TOKENS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  positive: 'checkmark-circle',
  warning: 'warning',
  critical: 'alert-circle',
};

interface NoticeBannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
}

export function NoticeBanner({ tone, icon, title, message, action }: NoticeBannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  return (
    <View style={[noticeStyles.banner, { backgroundColor: colors[background] }, action && styles.bannerWithAction]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={noticeStyles.content}>
        <View accessible style={noticeStyles.text}>
          {title !== undefined && <AppText variant="option">{title}</AppText>}
          {message !== undefined && <AppText variant="metadata">{message}</AppText>}
        </View>
        {action && (
          <AppPressable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="option" color={foreground}>
              {action.label}
            </AppText>
            <Icon name="chevron-forward" size={ICON_SIZES.inline} color={foreground} />
          </AppPressable>
        )}
      </View>
    </View>
  );
}

export const noticeStyles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.summary,
  },
  content: { flex: 1 },
  text: { gap: 2 },
});

const styles = StyleSheet.create({
  // The action's touch target already extends below its label.
  bannerWithAction: { paddingBottom: 0 },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
