import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { AppPressable } from './AppPressable';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';

/** Longer than any station name; bounds the work that a pasted text can cause. */
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <View>
      <AppTextInput
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon name="search" color="textMuted" />
      </View>
      {value !== '' && (
        <AppPressable
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
          style={[styles.accessory, styles.clearButton]}
        >
          <Icon name="close-circle" color="textMuted" />
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: MIN_TOUCH_TARGET },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: 0, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
