import { reconcileFavoriteAlerts, type FavoriteAlertInput, type RiderContext } from '@pylon/core';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { openRecord } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import type { Notifier } from './notifier';

export interface FavoriteAlertNotifier {
  /** Announces the favorites' alerts, except `input.notifiedIds` and those that any earlier call knew or announced. */
  notifyFavoriteAlerts: (input: FavoriteAlertInput, context: RiderContext) => Promise<void>;
}

export function createFavoriteAlertNotifier(storage: KeyValueStorage, notifier: Notifier): FavoriteAlertNotifier {
  const record = openRecord(storage, { name: 'notified-alerts', version: 1, schema: z.array(z.string()) });
  const mutex = new Mutex();
  // Also kept in memory, so that a full storage does not repeat an alert on every poll.
  let knownIds: string[] | undefined;

  async function notifyFavoriteAlerts(input: FavoriteAlertInput, context: RiderContext): Promise<void> {
    knownIds ??= (await record.load()) ?? [];
    const changes = reconcileFavoriteAlerts({ ...input, notifiedIds: [...knownIds, ...input.notifiedIds] }, context);
    knownIds = changes.notifiedIds;
    await record.save(knownIds);
    for (const notification of changes.notifications) await notifier.postNotification(notification, 'Alerts');
  }

  return { notifyFavoriteAlerts: (input, context) => mutex.runExclusive(() => notifyFavoriteAlerts(input, context)) };
}
