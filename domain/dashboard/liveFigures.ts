import { calculateBarnClimate, calculateSensorAverage } from '../climate/barnClimate';
import { calculateThi, getThiLevel } from '../climate/thi';
import type { ThiLevel } from '../climate/thi';
import { groupByKey } from '../collections';
import { getDeviceStatus } from '../devices/deviceStatus';
import { calculateSum } from '../numbers';
import type { Barn } from '../schemas/barn';
import type { LiveFigures } from '../schemas/dashboard';
import type { Device } from '../schemas/device';

type FigureBarn = Pick<Barn, 'id' | 'species'>;
type FigureDevice = Pick<Device, 'barnId' | 'type' | 'state'>;
type HeatStress = Pick<LiveFigures, 'thi' | 'thiLevel' | 'thiBarnId'>;

const RANK_BY_LEVEL: Record<ThiLevel, number> = { none: 0, mild: 1, moderate: 2, severe: 3, extreme: 4, emergency: 5 };

/** The species have different THI scales, so barns are compared by level and then on the cattle scale. */
function findWorstHeatStress(
  barns: readonly FigureBarn[],
  devices: readonly FigureDevice[],
  nowMs: number,
): HeatStress {
  const devicesByBarnId = groupByKey(devices, (device) => device.barnId);
  const candidates = barns.flatMap(({ id, species }) => {
    const { tempC, humidityPct, thi } = calculateBarnClimate(species, devicesByBarnId.get(id) ?? [], nowMs);
    if (tempC === null || humidityPct === null || thi === null) return [];
    return { id, thi, level: getThiLevel(species, thi), cattleThi: calculateThi('cattle', tempC, humidityPct) };
  });
  const [worst] = candidates.sort(
    (first, second) => RANK_BY_LEVEL[second.level] - RANK_BY_LEVEL[first.level] || second.cattleThi - first.cattleThi,
  );
  return { thi: worst?.thi ?? null, thiLevel: worst?.level ?? null, thiBarnId: worst?.id ?? null };
}

/** A faulted fan still draws power, so only offline fans are left out. */
function calculateTotalPowerKw(fans: readonly FigureDevice[], nowMs: number): number | null {
  const powersW = fans
    .filter(({ type, state }) => getDeviceStatus(type, state, nowMs) !== 'offline')
    .flatMap(({ state }) => state?.powerW ?? []);
  return powersW.length === 0 ? null : Math.round(calculateSum(powersW)) / 1_000;
}

/** Calculates the figures of `devices`, which are those of one barn or of the whole farm. */
export function calculateLiveFigures(
  barns: readonly FigureBarn[],
  devices: readonly FigureDevice[],
  nowMs: number,
): LiveFigures {
  const fans = devices.filter(({ type }) => type === 'fan');
  return {
    averageTempC: calculateSensorAverage(devices, 'tempC', nowMs),
    averageHumidityPct: calculateSensorAverage(devices, 'humidityPct', nowMs),
    runningFanCount: fans.filter(({ type, state }) => getDeviceStatus(type, state, nowMs) === 'running').length,
    totalFanCount: fans.length,
    totalPowerKw: calculateTotalPowerKw(fans, nowMs),
    ...findWorstHeatStress(barns, devices, nowMs),
  };
}
