import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TONE_TOKENS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { joinLabelParts } from '@/utils/format-text';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { noticeStyles } from './NoticeBanner';

interface NoticeButtonProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  maxMessageLineCount?: number;
  trailingIcon?: IconName;
  accessibilityHint: string;
  onPress: () => void;
}

/** A notice that is one touch target, and so is a line shorter than a NoticeBanner with an action. */
export function NoticeButton({
  tone,
  icon,
  title,
  message,
  maxMessageLineCount,
  trailingIcon = 'chevron-forward',
  ...pressableProps
}: NoticeButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  return (
    <AppPressable
      accessibilityLabel={joinLabelParts([title, message])}
      style={[noticeStyles.banner, { backgroundColor: colors[background] }]}
      {...pressableProps}
    >
      <Icon name={icon} color={foreground} />
      <View style={[noticeStyles.content, noticeStyles.text]}>
        <View style={styles.titleLine}>
          <AppText variant="option">{title}</AppText>
          <Icon name={trailingIcon} color={foreground} />
        </View>
        <AppText variant="metadata" numberOfLines={maxMessageLineCount}>
          {message}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
