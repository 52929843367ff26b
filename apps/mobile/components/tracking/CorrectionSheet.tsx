import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/useStores';

interface CorrectionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onMissTrain: () => void;
  onChooseTrain: () => void;
}

export function CorrectionSheet({
  isVisible,
  onClose,
  onMissTrain,
  onChooseTrain,
}: CorrectionSheetProps): ReactElement {
  const { session } = useSession();
  const departure = session?.legs[session.currentLegIndex]?.departure;

  return (
    <BottomSheet isVisible={isVisible} title="Wrong train?" onClose={onClose}>
      <AppText color="textMuted">
        Pylon follows the train, not your phone, so it can’t tell which one you boarded.
      </AppText>
      {departure && <Button label="I missed this train" variant="outlined" onPress={onMissTrain} />}
      <Button label="I’m on a different train" variant="outlined" onPress={onChooseTrain} />
    </BottomSheet>
  );
}
