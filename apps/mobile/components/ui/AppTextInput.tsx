import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, RADII, SPACING, TYPE_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(themedStyles);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSubtle}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceControl,
    color: colors.textDefault,
    fontSize: TYPE_SCALE.body.fontSize,
  },
}));
