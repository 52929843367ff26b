import { listLegLineIds, type Leg } from '@pylon/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { LineBadgeList } from '@/components/ui/LineBadgeList';
import { ICON_SIZES } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';

interface LegBadgesProps {
  legs: Leg[];
}

export function LegBadges({ legs }: LegBadgesProps): ReactElement {
  const network = useNetwork();

  return (
    <View style={styles.legs}>
      {legs.map((leg, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-forward" size={ICON_SIZES.inline} color="textSubtle" />}
          <LineBadgeList lineIds={listLegLineIds(network, leg)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legs: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', alignItems: 'center', gap: 2 },
});
