import { getElement, type DeviceRegistration } from '@pylon/core';
import type pg from 'pg';

interface RegistrationRecord extends DeviceRegistration {
  deviceId: string;
  updateTime: number;
}

export interface RegistrationCounts {
  deviceCount: number;
  sessionCount: number;
}

function listColumnValues({ deviceId, pushToken, sessionId, updateTime }: RegistrationRecord): unknown[] {
  return [deviceId, pushToken, sessionId, new Date(updateTime)];
}

export async function upsertRegistration(pool: pg.Pool, record: RegistrationRecord): Promise<void> {
  await pool.query(
    `INSERT INTO device_registrations (device_id, push_token, session_id, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (device_id) DO UPDATE SET push_token = $2, session_id = $3, updated_at = $4`,
    listColumnValues(record)
  );
}

/** Returns whether the device was registered. */
export async function updateRegistration(pool: pg.Pool, record: RegistrationRecord): Promise<boolean> {
  const { rowCount } = await pool.query(
    'UPDATE device_registrations SET push_token = $2, session_id = $3, updated_at = $4 WHERE device_id = $1',
    listColumnValues(record)
  );
  return rowCount === 1;
}

export async function deleteRegistration(pool: pg.Pool, deviceId: string): Promise<void> {
  await pool.query('DELETE FROM device_registrations WHERE device_id = $1', [deviceId]);
}

export async function deleteRegistrationsBefore(pool: pg.Pool, updateTime: number): Promise<void> {
  await pool.query('DELETE FROM device_registrations WHERE updated_at < $1', [new Date(updateTime)]);
}

/** Counts every device, and the sessions registered at or after `minSessionTime`. */
export async function countRegistrations(pool: pg.Pool, minSessionTime: number): Promise<RegistrationCounts> {
  const { rows } = await pool.query<RegistrationCounts>(
    `SELECT count(*)::integer AS "deviceCount",
            count(session_id) FILTER (WHERE updated_at >= $1)::integer AS "sessionCount"
     FROM device_registrations`,
    [new Date(minSessionTime)]
  );
  return getElement(rows, 0);
}
