// The fake stores no readings. Each request recomputes them from the simulator's model, so commands leave no trace.
import type { ChartWindow } from '@fanstead/domain/chartRanges';
import { groupByKey } from '@fanstead/domain/collections';
import { extractReadingValues, type ReadingValues } from '@fanstead/domain/devices/readingValues';
import { applyReport } from '@fanstead/domain/devices/reportedState';
import type { DashboardPoint } from '@fanstead/domain/schemas/dashboard';
import type { Reading } from '@fanstead/domain/schemas/reading';
import { formatTimestamp, HOUR_MS } from '@fanstead/domain/time';
import { HISTORY_INTERVAL_MS, simulateHistory } from '../demo/demoModel';
import type { FakeCompany } from './fakeCompany';

export function listReadings(company: FakeCompany, deviceIds: string[], startMs: number): Reading[] {
  const devices = deviceIds.map(company.devices.get);
  return [...new Set(devices.map(({ barnId }) => barnId))]
    .flatMap((barnId) => simulateHistory(company.barns.get(barnId).demoBarn, startMs, company.clock.getTimeMs()))
    .flatMap(({ hardwareId, report }) => {
      const device = devices.find((candidate) => candidate.hardwareId === hardwareId);
      const values = device && extractReadingValues(device, report, applyReport(null, report, startMs));
      return values && report.ts ? { deviceId: device.id, ts: report.ts, ...values } : [];
    });
}

function calculateAverage(readings: Reading[], field: keyof ReadingValues): number | null {
  const values = readings.flatMap((reading) => reading[field] ?? []);
  if (values.length === 0) return null;
  const average = values.reduce((sum, value) => sum + value) / values.length;
  return field === 'rpm' ? Math.round(average) : average;
}

function sumPowerW(readings: Reading[]): number | null {
  const powersW = readings.flatMap(({ powerW }) => powerW ?? []);
  return powersW.length === 0 ? null : powersW.reduce((sum, powerW) => sum + powerW);
}

export function sumEnergyKwh(company: FakeCompany, deviceIds: string[], startMs: number): number | null {
  const powerW = sumPowerW(listReadings(company, deviceIds, startMs));
  return powerW === null ? null : (powerW * HISTORY_INTERVAL_MS) / HOUR_MS / 1_000;
}

/** Returns one averaged reading per device and chart interval. */
export function listChartReadings(
  company: FakeCompany,
  deviceIds: string[],
  { startMs, intervalMs }: ChartWindow,
): Reading[] {
  const getIntervalStart = ({ ts }: Reading): string =>
    formatTimestamp(Math.floor(Date.parse(ts) / intervalMs) * intervalMs);
  const readingsByDeviceId = groupByKey(listReadings(company, deviceIds, startMs), ({ deviceId }) => deviceId);
  return [...readingsByDeviceId].flatMap(([deviceId, deviceReadings]) =>
    [...groupByKey(deviceReadings, getIntervalStart)].map(([ts, readings]) => ({
      deviceId,
      ts,
      rpm: calculateAverage(readings, 'rpm'),
      powerW: calculateAverage(readings, 'powerW'),
      tempC: calculateAverage(readings, 'tempC'),
      humidityPct: calculateAverage(readings, 'humidityPct'),
    })),
  );
}

export function createDashboardSeries(chartReadings: Reading[]): DashboardPoint[] {
  return [...groupByKey(chartReadings, ({ ts }) => ts)].map(([ts, readings]) => {
    const runningFanReadings = readings.filter(({ rpm }) => rpm !== 0);
    return {
      ts,
      tempC: calculateAverage(readings, 'tempC'),
      powerW: sumPowerW(readings),
      rpm: calculateAverage(runningFanReadings, 'rpm'),
    };
  });
}
