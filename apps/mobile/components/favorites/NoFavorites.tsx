import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoFavorites(): ReactElement {
  return (
    <EmptyState
      icon="bookmark-outline"
      title="No saved trips yet"
      message="Save a trip to see its next train at a glance."
    />
  );
}
