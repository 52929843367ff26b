import type { RouteChoice, RouteOption, TimeConstraint, TripQuery } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { formatDayAndTime } from '@/utils/format-time';

interface PlanNoticesProps {
  query: TripQuery;
  choice: RouteChoice;
  currentTime: number;
}

function formatNearestTrain(
  { options }: RouteChoice,
  timeConstraint: TimeConstraint | undefined,
  currentTime: number
): string {
  const journey = options[0]?.journey;
  if (!journey) return 'These are the usual routes when trains are running.';
  const label = timeConstraint?.kind === 'arriveBy' ? 'Last train before then' : 'First train';
  return `${label}: ${formatDayAndTime(journey.departureTime, currentTime)}`;
}

function formatOutageImpact(options: RouteOption[]): string {
  if (options[0]?.outageWarnings.every(warning => warning.role === 'passed')) {
    return 'On the best route, outages are only at stations where you stay on the train.';
  }
  return options.length > 1 ? 'The least affected route comes first.' : 'There is no practical way around it.';
}

/** Explains each constraint of `query` that the routes do not satisfy. */
export function PlanNotices({ query, choice, currentTime }: PlanNoticesProps): ReactElement {
  const { status, options } = choice;
  const hasUnavoidableOutage = query.avoidOutages && options.every(option => option.outageWarnings.length > 0);
  return (
    <>
      {status === 'noService' && (
        <NoticeBanner
          tone="neutral"
          icon="moon"
          title="No service at this hour"
          message={formatNearestTrain(choice, query.timeConstraint, currentTime)}
        />
      )}
      {status === 'tooLate' && (
        <NoticeBanner
          tone="warning"
          icon="time"
          title="No train arrives in time"
          message="These are the next trains."
        />
      )}
      {hasUnavoidableOutage && (
        <NoticeBanner tone="neutral" title="Every route has an outage" message={formatOutageImpact(options)} />
      )}
    </>
  );
}
