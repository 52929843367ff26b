import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { ICON_SIZES, type ColorToken } from '@/constants/theme';
import { joinLabelParts } from '@/utils/format-text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SettingsRowProps extends AccessibilityProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorToken;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  subtitleColor = 'textMuted',
  trailing,
  onPress,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow accessibilityLabel={joinLabelParts([title, subtitle])} onPress={onPress} {...rowProps}>
      {icon && <Icon name={icon} size={ICON_SIZES.setting} />}
      <View style={styles.text}>
        <AppText variant="setting">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="metadata" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textSubtle" />)}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
