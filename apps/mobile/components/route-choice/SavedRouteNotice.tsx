import { getRouteKey, type Route } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useFavorites } from '@/hooks/useStores';
import { getFavoriteName } from '@/utils/format-trips';

interface SavedRouteNoticeProps {
  route: Route;
  onOpenHome: () => void;
}

/** Appears when `route` is among the favorites. */
export function SavedRouteNotice({ route, onOpenHome }: SavedRouteNoticeProps): ReactElement | null {
  const routeKey = getRouteKey(route.legs);
  const favorite = useFavorites().favorites.findLast(trip => getRouteKey(trip.legs) === routeKey);
  if (!favorite) return null;
  return (
    <NoticeBanner
      tone="positive"
      icon="bookmark"
      title={`Saved as “${getFavoriteName(favorite)}”`}
      action={{ label: 'See it on Home', onPress: onOpenHome }}
    />
  );
}
