import type { Trip } from '@pylon/core';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FavoriteForm, getDraftErrors, type FavoriteDraft } from '@/components/favorites/FavoriteForm';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDeleteFavorite } from '@/hooks/useDeleteFavorite';
import { useDependencies } from '@/hooks/useDependencies';
import { useOptionalNetwork } from '@/hooks/useStaticData';
import { useFavorites } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';
import { formatTripEndpoints, getFavoriteName } from '@/utils/format-trips';
import { triggerHaptic } from '@/utils/haptics';

const DISCARD_CONFIRMATION = { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' };

function createDraft(favorite: Trip): FavoriteDraft {
  return { name: getFavoriteName(favorite), alertWindow: favorite.alertWindow };
}

export function EditFavoriteScreen({ navigation, route }: StackScreenProps<'EditFavorite'>): ReactElement {
  const { favorite } = route.params;
  const network = useOptionalNetwork();
  const { confirmAction } = useDependencies();
  const { updateFavorite } = useFavorites();
  const deleteFavorite = useDeleteFavorite();
  const [draft, setDraft] = useState(createDraft(favorite));
  const [isFinished, setIsFinished] = useState(false);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(createDraft(favorite));
  const hasErrors = Object.values(getDraftErrors(draft)).some(Boolean);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    void confirmAction(DISCARD_CONFIRMATION).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  // An effect, because usePreventRemove blocks goBack until a render has passed it the new isFinished.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveDraft(): void {
    updateFavorite(favorite.id, draft);
    triggerHaptic('success');
    setIsFinished(true);
  }

  return (
    <StackScreen
      title="Edit favorite"
      overline={network && formatTripEndpoints(network, favorite)}
      footer={<Button label="Save" isDisabled={hasErrors} onPress={saveDraft} />}
    >
      <FavoriteForm
        draft={draft}
        onChange={setDraft}
        onDelete={() => void deleteFavorite(favorite).then(setIsFinished)}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
    </StackScreen>
  );
}
