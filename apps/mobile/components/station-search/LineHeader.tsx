import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadge } from '@/components/ui/LineBadge';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { formatLineNames } from '@/utils/format-lines';

interface LineHeaderProps {
  lineId: string;
}

export function LineHeader({ lineId }: LineHeaderProps): ReactElement {
  const network = useNetwork();
  const styles = useThemedStyles(themedStyles);
  const lineName = formatLineNames(network, [lineId]);
  return (
    <View accessible accessibilityRole="header" accessibilityLabel={lineName} style={styles.header}>
      <LineBadge lineId={lineId} />
      <AppText variant="sectionLabel">{lineName}</AppText>
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceControl,
  },
}));
