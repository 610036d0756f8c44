import { getChartWindow } from '@fanstead/domain/chartRanges';
import { calculateBarnClimate } from '@fanstead/domain/climate/barnClimate';
import { calculateLiveFigures } from '@fanstead/domain/dashboard/liveFigures';
import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import { requireRecord } from '@fanstead/domain/errors';
import { getLocalDayStartMs } from '@fanstead/domain/localTime';
import { sortByName } from '@fanstead/domain/names';
import { alarmQuerySchema } from '@fanstead/domain/schemas/alarm';
import type { Barn } from '@fanstead/domain/schemas/barn';
import { pageQuerySchema } from '@fanstead/domain/schemas/common';
import { dashboardQuerySchema, type Dashboard, type DashboardQuery } from '@fanstead/domain/schemas/dashboard';
import { readingQuerySchema } from '@fanstead/domain/schemas/reading';
import type { CompanyRequest } from './expressApp';
import { listMembers } from './fakeAccounts';
import { countActiveAlarms, listAlarms } from './fakeAlarms';
import { listByBarn, type FakeBarn, type FakeCompany } from './fakeCompany';
import { listDevices } from './fakeDevices';
import { createDashboardSeries, listChartReadings, sumEnergyKwh } from './fakeHistory';

function deriveBarn(company: FakeCompany, { demoBarn, simulation, ...barn }: FakeBarn): Barn {
  const devices = listDevices(company, barn.id);
  const fanCount = devices.filter(({ type }) => type === 'fan').length;
  const climate = calculateBarnClimate(barn.species, devices, company.clock.getTimeMs());
  return { ...barn, ...climate, fanCount, floors: listByBarn(company.floors, barn.id) };
}

function getDashboard(company: FakeCompany, { barnId, range }: DashboardQuery): Dashboard {
  const nowMs = company.clock.getTimeMs();
  const devices = listDevices(company, barnId);
  const deviceIds = devices.map(({ id }) => id);
  return {
    ...calculateLiveFigures(barnId ? [company.barns.get(barnId)] : company.barns.list(), devices, nowMs),
    energyTodayKwh: sumEnergyKwh(company, deviceIds, getLocalDayStartMs(company.timezone, nowMs)),
    activeAlarmCount: countActiveAlarms(company, barnId),
    series: createDashboardSeries(listChartReadings(company, deviceIds, getChartWindow(range, nowMs))),
  };
}

/** Takes `records` in the order of their creation and returns the newest first. */
function selectPage<T>(records: T[], query: unknown, getCreatedAt: (record: T) => string): T[] {
  const { limit, createdBefore } = pageQuerySchema.parse(query);
  const endMs = createdBefore ? Date.parse(createdBefore) : Infinity;
  const earlierRecords = records.filter((record) => Date.parse(getCreatedAt(record)) < endMs);
  return earlierRecords.slice(-limit).reverse();
}

/** The response body of each GET route. Every member of the company may read them. */
export const READ_ROUTES: Record<string, (request: CompanyRequest) => unknown> = {
  '/members': ({ company }) => listMembers(company),
  '/barns': ({ company }) => sortByName(company.barns.list()).map((barn) => deriveBarn(company, barn)),
  '/floors/:id/plan': ({ company, id }) => requireRecord(company.plansByFloorId.get(id), 'plan', id),
  '/devices': ({ company }) => listDevices(company),
  '/devices/:id': ({ company, id }) => deriveDevice(company.devices.get(id), company.clock.getTimeMs()),
  '/devices/:id/readings': ({ company, id, query }) =>
    listChartReadings(company, [id], getChartWindow(readingQuerySchema.parse(query).range, company.clock.getTimeMs())),
  '/devices/:id/commands': ({ company, id, query }) => {
    const device = company.devices.get(id);
    const commands = company.commands.list().filter(({ deviceId }) => deviceId === device.id);
    return selectPage(commands, query, ({ createdAt }) => createdAt);
  },
  '/commands/:id': ({ company, id }) => company.commands.get(id),
  '/groups': ({ company }) => sortByName(company.groups.list()),
  '/programs': ({ company }) => sortByName(company.programs.list()),
  '/alarms': ({ company, query }) =>
    selectPage(listAlarms(company, alarmQuerySchema.parse(query)), query, ({ raisedAt }) => raisedAt),
  '/dashboard': ({ company, query }) => getDashboard(company, dashboardQuerySchema.parse(query)),
  // The fake has neither MQTT nor mail.
  '/controllers': () => [],
  '/discovered-devices': () => [],
  '/invitations': () => [],
};
