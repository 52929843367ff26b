import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import { useStorageStatus } from '@/hooks/useStores';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

/** Appears below every screen while a change exists only in memory. */
export function StorageFailureBanner(): ReactElement | null {
  const styles = useThemedStyles(themedStyles);
  const { riderStorage } = useDependencies();
  const { hasFailedWrite } = useStorageStatus();
  if (!hasFailedWrite) return null;
  return (
    <SafeAreaView edges={['bottom']} accessibilityRole="alert" aria-live="assertive" style={styles.container}>
      <NoticeBanner
        tone="critical"
        title="Couldn’t save your changes"
        message="They last only until Pylon closes. Free up some space on your phone."
        action={{ label: 'Save again', onPress: () => void riderStorage.retryWrites() }}
      />
    </SafeAreaView>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  container: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm, backgroundColor: colors.surfaceBase },
}));
