import * as z from 'zod';
import { arrivalSchema, stopTimeSchema } from './live-data';
import { idSchema, isoTimeSchema } from './primitives';
import { legSchema, tripSchema } from './trip';

const indexSchema = z.number().int().nonnegative();

/** A leg with its expected train and times, which are enough to go on without a connection. */
const trackedLegSchema = legSchema
  .extend({
    /** The expected train at the leg's first station, or `null` if no train is known. */
    departure: arrivalSchema.nullable(),
    /** Whether the rider picked `departure`. Otherwise it is the first connection, and changes with the predictions. */
    isChosen: z.boolean(),
    /** The other trains around a connection, in order of time. */
    alternatives: z.array(arrivalSchema),
    /** Whether `departure` is `null` because the last train leaves before the rider reaches the platform. */
    isAfterLastTrain: z.boolean(),
    /** The walk from the previous leg, or `null` if the leg does not begin with a transfer. */
    transferSeconds: z.number().nullable(),
    /** Every station of the leg, both ends included. */
    stops: z.array(stopTimeSchema).min(2),
    /** The stop that the train is approaching or standing at: 0 until it departs with the rider. */
    nextStopIndex: indexSchema,
    isAtStop: z.boolean(),
    /** The observation time of the train's last position. */
    sightingTime: z.number().nullable(),
    /** The observation time of the first of the consecutive snapshots in which the train does not serve the leg. */
    absenceTime: z.number().nullable(),
  })
  .refine(leg => leg.nextStopIndex < leg.stops.length, 'nextStopIndex must be an index of stops');
export type TrackedLeg = z.infer<typeof trackedLegSchema>;

/** A notification that the operating system holds for delivery at `triggerTime`, which is on the server's clock. */
const scheduledNotificationSchema = z.object({ id: idSchema, triggerTime: z.number() });

export const trackingSessionSchema = z
  .object({
    id: z.uuid(),
    tripId: z.uuid(),
    /** One per leg up to the current one. Empty for a train that has not been identified. */
    trainIds: z.array(z.string()),
    currentLegIndex: indexSchema,
    state: z.enum(['waiting', 'onboard', 'transferring', 'arrived', 'cancelled', 'lost']),
    etaTotal: isoTimeSchema,
    /** When the expected train was last observed or predicted. */
    lastUpdate: isoTimeSchema,
    /** The ids of the notifications that have been delivered. */
    notifiedEvents: z.array(idSchema),

    /** The trip as planned. It is a copy, so editing or deleting a favorite does not affect the ride. */
    trip: tripSchema,
    /** The trip as ridden. A direct train merges planned legs, and a rebooking splits one. */
    legs: z.array(trackedLegSchema),
    startTime: z.number(),
    /** Where and when a train that went out of service leaves the rider. */
    interruption: stopTimeSchema.nullable(),
    /** Counts the rider's changes to a later train. It is part of the notification ids, so that train is announced too. */
    revision: indexSchema,
    scheduledNotifications: z.array(scheduledNotificationSchema),
    /** The alerts and outages that were already in effect at `startTime`, or `null` until they have been fetched. */
    initialAlertIds: z.array(idSchema).nullable(),
    initialOutageIds: z.array(idSchema).nullable(),
  })
  .refine(session => session.currentLegIndex < session.legs.length, 'currentLegIndex must be an index of legs');
export type TrackingSession = z.infer<typeof trackingSessionSchema>;
export type SessionState = TrackingSession['state'];
