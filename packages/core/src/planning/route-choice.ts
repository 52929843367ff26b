import { listOutageWarnings, type OutageWarning } from '../outages/route-outages';
import { listRelevantOutages } from '../outages/station-outages';
import { listStepFreeAlternatives, type StepFreeAlternative } from '../outages/step-free-alternatives';
import type { Outage } from '../schemas/incidents';
import { findEndOfService, type EndOfService } from './last-train';
import { planTrip, type TripPlan } from './plan-trip';
import type { Planner } from './planner';
import type { Route, RouteRequest } from './route';

/** What the rider enters on Plan Trip. */
export interface TripQuery extends Pick<RouteRequest, 'originId' | 'destinationId' | 'timeConstraint'> {
  avoidOutages: boolean;
}

export interface RouteOption extends Route {
  outageWarnings: OutageWarning[];
  /** Empty outside step-free mode. */
  stepFreeAlternatives: StepFreeAlternative[];
  endOfService: EndOfService | undefined;
}

export interface RouteChoice {
  status: TripPlan['status'];
  options: RouteOption[];
}

export interface PlanningConditions {
  currentTime: number;
  isStepFree: boolean;
  outages: Outage[];
}

/** Plans `query` and adds to each route what the rider must know before choosing it. */
export function buildRouteChoice(planner: Planner, query: TripQuery, conditions: PlanningConditions): RouteChoice {
  const { network, schedule } = planner;
  const { originId, destinationId, timeConstraint } = query;
  const { currentTime, isStepFree } = conditions;
  const outages = listRelevantOutages(conditions.outages, isStepFree);
  const requestedTime = Math.max(currentTime, timeConstraint?.time ?? currentTime);

  function buildOption({ legs, totalMinutes, journey }: Route): RouteOption {
    // After the last train the journey is the next day's, but the rider must still be warned about tonight's trains.
    const boardingTime = Math.min(requestedTime, journey?.departureTime ?? requestedTime);
    return {
      legs,
      totalMinutes,
      journey,
      outageWarnings: listOutageWarnings(network, legs, outages),
      stepFreeAlternatives: isStepFree ? listStepFreeAlternatives(network, legs, outages) : [],
      endOfService: findEndOfService({ schedule, legs, isStepFree }, boardingTime),
    };
  }

  const avoidedOutages = query.avoidOutages ? outages : [];
  const plan = planTrip(planner, { originId, destinationId, timeConstraint, isStepFree, avoidedOutages }, currentTime);
  return { status: plan.status, options: plan.routes.map(buildOption) };
}
