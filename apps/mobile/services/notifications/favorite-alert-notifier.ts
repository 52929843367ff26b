import {
  getAlertNotificationId,
  reconcileFavoriteAlerts,
  type Alert,
  type FavoriteAlertInput,
  type RiderContext,
} from '@pylon/core';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { openRecord } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { ignoreError } from '@/utils/ignore-error';
import type { Notifier } from './notifier';

export interface FavoriteAlertNotifier {
  /** Announces the favorites' alerts, except `input.notifiedIds` and those that any earlier call knew or announced. */
  notifyFavoriteAlerts: (input: FavoriteAlertInput, context: RiderContext) => Promise<void>;
  /** Never rejects: if the stored ids cannot be read, it keeps every alert. */
  excludeNotifiedAlerts: (alerts: Alert[]) => Promise<Alert[]>;
}

export function createFavoriteAlertNotifier(storage: KeyValueStorage, notifier: Notifier): FavoriteAlertNotifier {
  const record = openRecord(storage, { name: 'notified-alerts', version: 1, schema: z.array(z.string()) });
  const mutex = new Mutex();
  // Also kept in memory, so that a full storage does not repeat an alert on every poll.
  let knownIds: string[] | undefined;

  async function loadKnownIds(): Promise<string[]> {
    knownIds ??= (await record.load()) ?? [];
    return knownIds;
  }

  async function excludeNotifiedAlerts(alerts: Alert[]): Promise<Alert[]> {
    const ids = await loadKnownIds().catch(ignoreError);
    return alerts.filter(alert => !ids?.includes(getAlertNotificationId(alert)));
  }

  async function notifyFavoriteAlerts(input: FavoriteAlertInput, context: RiderContext): Promise<void> {
    const notifiedIds = [...(await loadKnownIds()), ...input.notifiedIds];
    const changes = reconcileFavoriteAlerts({ ...input, notifiedIds }, context);
    knownIds = changes.notifiedIds;
    await record.save(knownIds);
    for (const notification of changes.notifications) await notifier.postNotification(notification, 'Alerts');
  }

  return {
    notifyFavoriteAlerts: (input, context) => mutex.runExclusive(() => notifyFavoriteAlerts(input, context)),
    excludeNotifiedAlerts: alerts => mutex.runExclusive(() => excludeNotifiedAlerts(alerts)),
  };
}
