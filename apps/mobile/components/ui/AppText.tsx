import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPE_SCALE, type ColorToken, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({ variant = 'body', color = 'textDefault', style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, TYPE_SCALE[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // flexShrink makes text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
