import { needsLiveData } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useClockValue } from '@/hooks/useClock';
import { useSession } from '@/hooks/useStores';

/** Neither platform lets a closed app begin live tracking at a set time, so the rider has to open it again. */
export function LaterTripNotice(): ReactElement | null {
  const { session } = useSession();
  const isLaterTrip = useClockValue(
    currentTime => session?.state === 'waiting' && !needsLiveData(session, currentTime)
  );
  if (!isLaterTrip) return null;
  return (
    <NoticeBanner
      tone="neutral"
      icon="time"
      title="Open Pylon before you leave"
      message="Until then, times and reminders follow the timetable."
    />
  );
}
