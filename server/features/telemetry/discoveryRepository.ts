import { extractDiscoveredValues } from '@fanstead/domain/devices/discoveredValues';
import type { DiscoveredValues } from '@fanstead/domain/devices/discoveredValues';
import { formatTimestamp } from '@fanstead/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ReceivedReport } from './telemetryBatch';

const MAX_DISCOVERIES_PER_CONTROLLER = 1_000;

interface DiscoveryRow {
  controllerId: string;
  hardwareId: string;
  lastValues: DiscoveredValues;
  lastSeenAt: string;
}

/** An upsert may touch a row only once, so the known values of one hardware id are merged first. */
function mergeReports(reports: ReceivedReport[]): DiscoveryRow[] {
  const rows = new Map<string, DiscoveryRow>();
  for (const { controller, hardwareId, report, receivedAtMs } of reports) {
    const key = `${controller.id}/${hardwareId}`;
    const lastValues = { ...rows.get(key)?.lastValues, ...extractDiscoveredValues(report, receivedAtMs) };
    rows.set(key, { controllerId: controller.id, hardwareId, lastValues, lastSeenAt: formatTimestamp(receivedAtMs) });
  }
  return [...rows.values()];
}

/** Lists the hardware ids as discovered, up to a limit per controller. Returns the companies that got a new one. */
export async function saveDiscoveries(database: Database, reports: ReceivedReport[]): Promise<string[]> {
  if (reports.length === 0) return [];
  const { rows } = await sql<{ companyId: string }>`
    WITH candidates AS (
      SELECT controllers.company_id, report.*, known.hardware_id IS NULL AS is_new,
        row_number() OVER (PARTITION BY controllers.id, known.hardware_id IS NULL) AS ordinal
      FROM json_to_recordset(${JSON.stringify(mergeReports(reports))})
        AS report ("controllerId" uuid, "hardwareId" text, "lastValues" jsonb, "lastSeenAt" timestamptz)
      JOIN controllers ON controllers.id = "controllerId"
      LEFT JOIN discovered_devices AS known
        ON (known.company_id, known.controller_id, known.hardware_id) = (controllers.company_id, controllers.id, "hardwareId")
    ), accepted AS (
      SELECT * FROM candidates
      WHERE NOT is_new OR ${MAX_DISCOVERIES_PER_CONTROLLER} >= ordinal + (
        SELECT count(*) FROM discovered_devices
        WHERE company_id = candidates.company_id AND controller_id = "controllerId"
      )
    ), saved AS (
      INSERT INTO discovered_devices (company_id, controller_id, hardware_id, last_values, last_seen_at)
      SELECT company_id, "controllerId", "hardwareId", "lastValues", "lastSeenAt" FROM accepted
      ON CONFLICT (company_id, controller_id, hardware_id) DO UPDATE
      SET last_values = discovered_devices.last_values || excluded.last_values, last_seen_at = excluded.last_seen_at
    )
    SELECT DISTINCT company_id FROM accepted WHERE is_new
  `.execute(database);
  return rows.map(({ companyId }) => companyId);
}

export async function deleteDiscoveriesBefore(database: Database, timeMs: number): Promise<void> {
  await database.deleteFrom('discoveredDevices').where('lastSeenAt', '<', formatTimestamp(timeMs)).execute();
}
