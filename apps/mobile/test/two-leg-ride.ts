import { findTrainPath, formatIsoTime, MINUTE_MS } from '@pylon/core';
import { buildTrip, getTestTime, TEST_TIME } from '@pylon/core/test/builders';
import { network, SEGMENT_MINUTES } from '@pylon/core/test/network-fixture';
import { buildPrediction, buildTrainPosition } from './stub-builders';
import type { TestDevice } from './test-device';

// Ballston to Union Station, in minutes after TEST_TIME. Trains O2 and R2 follow 8 minutes behind.
//   Orange train O1: Ballston 4, Rosslyn 6, Foggy Bottom 8, Metro Center 10
//   Red train R1:    Metro Center 15, Gallery Place 17, Judiciary Sq 19, Union Station 21

export const TWO_LEG_TRIP = buildTrip(['OR K04 C01', 'RD A01 B03']);
export const ARRIVAL_MINUTE = 21;

const POLL_INTERVAL_MINUTES = 0.5;

function buildRun(trainId: string, description: string, startMinute: number) {
  const [lineId, firstStationId, endStationId] = description.split(' ') as [string, string, string];
  const { stationIds } = findTrainPath(network, lineId, firstStationId, endStationId)!;
  return { identity: { trainId, lineId, endStationId }, stationIds, startMinute };
}

/** Returns the position and the predictions of `run` at `minute`, or nothing after its last stop. */
function observeRun({ identity, stationIds, startMinute }: ReturnType<typeof buildRun>, minute: number) {
  const stops = stationIds
    .map((stationId, index) => ({ stationId, index, minutes: startMinute + index * SEGMENT_MINUTES - minute }))
    .filter(stop => stop.minutes >= 0);
  return {
    trains: stops.slice(0, 1).map(({ stationId, index, minutes }) =>
      buildTrainPosition({
        ...identity,
        lastStationId: stationIds[index - 1] ?? stationId,
        nextStationId: stationId,
        secondsToNext: minutes * 60,
        observedAt: formatIsoTime(getTestTime(minute)),
      })
    ),
    predictions: stops.map(({ stationId, minutes }) =>
      buildPrediction({
        ...identity,
        stationId,
        minutes: Math.round(minutes),
        arrivesAt: formatIsoTime(getTestTime(minute + minutes)),
      })
    ),
  };
}

/** Puts the four trains on the device's stub server, and returns the functions that move them. */
export function runTrains(device: TestDevice) {
  const { server } = device;
  let runs = [
    buildRun('O1', 'OR K08 D13', -2),
    buildRun('O2', 'OR K08 D13', 6),
    buildRun('R1', 'RD A15 B11', 5),
    buildRun('R2', 'RD A15 B11', 13),
  ];

  function getMinute() {
    return (server.time - TEST_TIME) / MINUTE_MS;
  }

  function publishTrains() {
    const observations = runs.map(run => observeRun(run, getMinute()));
    server.trains = observations.flatMap(observation => observation.trains);
    server.predictions = observations.flatMap(observation => observation.predictions);
  }

  /** Moves the trains and the clocks without a poll, as for a suspended app. */
  function skipTo(minute: number) {
    device.advanceTime(minute - getMinute());
    publishTrains();
  }

  async function pollUntil(minute: number) {
    while (getMinute() < minute) {
      skipTo(getMinute() + POLL_INTERVAL_MINUTES);
      await device.refresh();
    }
  }

  function delayTrain(trainId: string, minutes: number) {
    runs.find(run => run.identity.trainId === trainId)!.startMinute += minutes;
    publishTrains();
  }

  function removeTrain(trainId: string) {
    runs = runs.filter(run => run.identity.trainId !== trainId);
    publishTrains();
  }

  publishTrains();
  return { skipTo, pollUntil, delayTrain, removeTrain };
}

/** Starts tracking `TWO_LEG_TRIP` at minute 0, on train O1. */
export async function startRide(device: TestDevice) {
  const ride = runTrains(device);
  await device.startTracking(TWO_LEG_TRIP);
  return ride;
}

export function getPromptTriggerTime({ pushGateway }: TestDevice) {
  return pushGateway.listPendingNotifications().find(({ title }) => title === 'Time to get off soon')!.triggerTime;
}
