import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenFrame>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Pylon couldn’t show this screen. Your favorites and settings are safe."
          action={{ label: 'Try again', onPress: resetErrorBoundary }}
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
