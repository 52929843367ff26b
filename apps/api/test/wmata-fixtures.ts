import { getElement } from '@pylon/core';
import { lines, stations } from '@pylon/core/test/network-fixture';
import gtfsRealtime from 'gtfs-realtime-bindings';

// Rows and bodies in WMATA's formats, on the fixture network.

const { FeedMessage } = gtfsRealtime.transit_realtime;

/** The platform of a station on one track. Direction 1 runs on track 1. */
export function getPlatformCircuitId(stationId: string, trackNumber: number) {
  return trackNumber * 100_000 + getStationNumber(stationId) * 100;
}

function getStationNumber(stationId: string) {
  return stations.findIndex(station => station.id === stationId) + 1;
}

/** Both tracks of every branch, with one circuit between consecutive platforms. */
export function listStandardRouteRows() {
  return lines.flatMap(line =>
    line.stationOrder.map(({ direction, stationIds }) => ({
      LineCode: line.id,
      TrackNum: direction,
      TrackCircuits: listTrackCircuitRows(direction === 1 ? stationIds : stationIds.toReversed(), direction),
    }))
  );
}

function listTrackCircuitRows(stationIds: string[], trackNumber: number) {
  return stationIds
    .flatMap((stationId, index) => {
      const platform = { CircuitId: getPlatformCircuitId(stationId, trackNumber), StationCode: stationId };
      const nextId = stationIds[index + 1];
      if (!nextId) return [platform];
      return [platform, { CircuitId: platform.CircuitId + getStationNumber(nextId), StationCode: null }];
    })
    .map((circuit, index) => ({ SeqNum: index, ...circuit }));
}

export function buildTrainPositionRow(overrides: object = {}) {
  return {
    TrainId: '042',
    TrainNumber: '107',
    CarCount: 8,
    DirectionNum: 1,
    CircuitId: getPlatformCircuitId('A03', 1),
    DestinationStationCode: 'B11',
    LineCode: 'RD',
    SecondsAtLocation: 5,
    ServiceType: 'Normal',
    ...overrides,
  };
}

/** One train per line, standing at the line's second station in direction 1. */
export function listTrainPositionRows() {
  return lines.map(({ id, stationOrder }, index) => {
    const { stationIds } = getElement(stationOrder, 0);
    return buildTrainPositionRow({
      TrainId: `00${index + 1}`,
      TrainNumber: `${index + 1}01`,
      LineCode: id,
      CircuitId: getPlatformCircuitId(getElement(stationIds, 1), 1),
      DestinationStationCode: stationIds.at(-1),
    });
  });
}

export function buildIncidentRow(overrides: object = {}) {
  return {
    IncidentID: 'incident-1',
    Description: 'Expect delays to Glenmont while crews inspect a switch.',
    IncidentType: 'Alert',
    LinesAffected: 'RD;',
    DateUpdated: '2026-10-22T09:30:00',
    ...overrides,
  };
}

export function buildElevatorIncidentRow(overrides: object = {}) {
  return {
    UnitName: 'A03X01',
    UnitType: 'ELEVATOR',
    StationCode: 'A03',
    LocationDescription: 'Elevator between street and mezzanine',
    DateOutOfServ: '2026-10-20T06:00:00',
    EstimatedReturnToService: '2026-10-30T23:59:59',
    ...overrides,
  };
}

export function encodeJson(value: unknown) {
  return Buffer.from(JSON.stringify(value));
}

/** `tripUpdates` are GTFS-Realtime `TripUpdate` messages as plain objects, with enum values by name. */
export function encodeTripUpdates(tripUpdates: object[], timestamp?: number) {
  const entity = tripUpdates.map((tripUpdate, index) => ({ id: String(index), tripUpdate }));
  const message = FeedMessage.fromObject({ header: { gtfsRealtimeVersion: '2.0', timestamp }, entity });
  return Buffer.from(FeedMessage.encode(message).finish());
}
