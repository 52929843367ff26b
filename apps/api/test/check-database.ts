import { withConnection } from '../db/connection';
import { getDatabaseServerUrl } from '../dev/database';

/** Runs before the tests, so that an unreachable PostgreSQL is one error instead of one for each test. */
export default async function checkDatabase() {
  try {
    await withConnection(getDatabaseServerUrl(), client => client.query('SELECT 1'));
  } catch (error) {
    // Vitest would report a thrown error as "No test files found".
    console.error(String(error));
    process.exit(1);
  }
}
