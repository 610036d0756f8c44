import { getChartWindow } from '@fanstead/domain/chartRanges';
import { calculateLiveFigures } from '@fanstead/domain/dashboard/liveFigures';
import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import { getLocalDayStartMs } from '@fanstead/domain/localTime';
import type { Dashboard, DashboardQuery } from '@fanstead/domain/schemas/dashboard';
import type { ServerContext } from '../../context';
import { countActiveAlarms } from '../alarms/repository';
import { findBarnRows, getBarnRow } from '../barns/repository';
import { getCompany } from '../companies/repository';
import { findDeviceSnapshots } from '../devices/snapshotRepository';
import { findAreaSeries, sumAreaEnergyKwh } from '../rollups/historyRepository';

export async function getDashboard(
  { database, clock }: ServerContext,
  companyId: string,
  { barnId, range }: DashboardQuery,
): Promise<Dashboard> {
  const nowMs = clock.getTimeMs();
  const area = { companyId, barnId };
  const barns = barnId ? [await getBarnRow(database, companyId, barnId)] : await findBarnRows(database, companyId);
  const { timezone } = await getCompany(database, companyId);
  const snapshots = await findDeviceSnapshots(database, companyId, { barnId });
  const devices = snapshots.map((snapshot) => deriveDevice(snapshot, nowMs));
  return {
    ...calculateLiveFigures(barns, devices, nowMs),
    energyTodayKwh: await sumAreaEnergyKwh(database, area, getLocalDayStartMs(timezone, nowMs)),
    activeAlarmCount: await countActiveAlarms(database, companyId, barnId),
    series: await findAreaSeries(database, area, getChartWindow(range, nowMs)),
  };
}
