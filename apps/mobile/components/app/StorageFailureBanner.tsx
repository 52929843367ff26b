import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import { useFavorites, useSession, useSettings, useStorageStatus } from '@/hooks/useStores';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

/** Appears below every screen while a change exists only in memory, or stored data could not be read. */
export function StorageFailureBanner(): ReactElement | null {
  const styles = useThemedStyles(themedStyles);
  const { riderStorage } = useDependencies();
  const { loadFavorites } = useFavorites();
  const { loadSettings } = useSettings();
  const { loadSession } = useSession();
  const { hasFailedRead, hasFailedWrite } = useStorageStatus();
  if (!hasFailedRead && !hasFailedWrite) return null;

  // A failed write comes first, because loading again would drop the unsaved change.
  return (
    <SafeAreaView edges={['bottom']} accessibilityRole="alert" aria-live="assertive" style={styles.container}>
      {hasFailedWrite ? (
        <NoticeBanner
          tone="critical"
          title="Couldn’t save your changes"
          message="They last only until Pylon closes. Free up some space on your phone."
          action={{ label: 'Save again', onPress: () => void riderStorage.retryWrites() }}
        />
      ) : (
        <NoticeBanner
          tone="warning"
          title="Couldn’t load your trips and settings"
          message="Nothing has been deleted."
          action={{
            label: 'Load again',
            onPress: () => void riderStorage.retryReads([loadFavorites, loadSettings, loadSession]),
          }}
        />
      )}
    </SafeAreaView>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  container: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm, backgroundColor: colors.surfaceBase },
}));
