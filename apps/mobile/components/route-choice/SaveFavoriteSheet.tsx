import { findTripNameError, MAX_FAVORITE_COUNT, type Trip } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { TripNameField } from '@/components/planning/TripNameField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useFavorites } from '@/hooks/useStores';
import { triggerHaptic } from '@/utils/haptics';

interface SaveFavoriteSheetProps {
  /** Null hides the sheet. A typed name is kept until it is saved. */
  trip: Trip | null;
  onClose: () => void;
  onEditFavorites: () => void;
}

export function SaveFavoriteSheet({ trip, onClose, onEditFavorites }: SaveFavoriteSheetProps): ReactElement {
  const { favorites, addFavorite } = useFavorites();
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  function handleChangeName(newName: string): void {
    setName(newName);
    // An empty name is an error only once the rider tries to save it.
    setError(newName.trim() === '' ? undefined : findTripNameError(newName));
  }

  function handleSave(): void {
    if (!trip) return;
    const result = addFavorite(trip, name);
    triggerHaptic(result.isAdded ? 'success' : 'failure');
    if (result.isAdded) {
      setName('');
      onClose();
    } else {
      setError(result.reason);
    }
  }

  function handleEditFavorites(): void {
    onClose();
    onEditFavorites();
  }

  return (
    <BottomSheet isVisible={trip !== null} title="Save as favorite" onClose={onClose}>
      {trip && favorites.length >= MAX_FAVORITE_COUNT ? (
        <>
          <NoticeBanner
            tone="warning"
            title={`You already have ${MAX_FAVORITE_COUNT} favorites`}
            message="That’s the limit. Delete one to save this trip."
          />
          <Button label="Edit favorites" onPress={handleEditFavorites} />
        </>
      ) : (
        <>
          <TripNameField
            name={name}
            onChangeName={handleChangeName}
            error={error}
            autoFocus
            submitBehavior="submit"
            onSubmitEditing={handleSave}
          />
          <Button label="Save" onPress={handleSave} />
        </>
      )}
    </BottomSheet>
  );
}
