import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZES, RADII, SPACING, TONE_TOKENS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function StatusPill({ label, tone = 'neutral', icon, hasDot = false }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
        {icon && <Icon name={icon} size={ICON_SIZES.inline} color={foreground} />}
        <AppText variant="captionStrong" color={foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, without overriding the vertical alignment of a row.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
});
