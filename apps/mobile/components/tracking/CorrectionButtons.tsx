import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useStores';

interface CorrectionButtonsProps {
  /** Omitted if there is no train to miss. */
  onMissTrain?: () => void;
  onChooseTrain: () => void;
}

/** The app follows a train, not the rider, so only the rider can say that it follows the wrong one. */
export function CorrectionButtons({ onMissTrain, onChooseTrain }: CorrectionButtonsProps): ReactElement {
  const { pendingAction } = useSession();
  // A second tap during the first one's request would skip a second train.
  const buttonProps = { variant: 'outlined', isDisabled: pendingAction !== null, style: styles.button } as const;
  return (
    <View style={styles.row}>
      {onMissTrain && <Button label="I missed this train" onPress={onMissTrain} {...buttonProps} />}
      <Button label="I’m on a different train" onPress={onChooseTrain} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.sm },
});
