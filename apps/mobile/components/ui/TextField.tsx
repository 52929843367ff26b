import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { ErrorText } from './ErrorText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For example "12/40". */
  counter?: string;
  error?: string;
}

export function TextField({ label, counter, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const hasError = error !== undefined;

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="sectionLabel" color="textMuted">
          {label}
        </AppText>
        {counter !== undefined && (
          <AppText variant="caption" color={hasError ? 'statusCritical' : 'textMuted'}>
            {counter}
          </AppText>
        )}
      </View>
      <AppTextInput
        accessibilityLabel={label}
        accessibilityHint={error}
        style={[styles.input, hasError && styles.invalidInput]}
        {...inputProps}
      />
      {hasError && <ErrorText message={error} />}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  labelLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  input: { borderWidth: 1, borderColor: colors.surfaceControl },
  invalidInput: { borderColor: colors.statusCritical },
}));
