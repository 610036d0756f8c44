import { expect, it } from 'vitest';
import { calculateLiveFigures } from './liveFigures';

const NOW = '2027-07-05T10:00:00Z';
const OFFLINE = { updatedAt: '2027-07-05T09:55:00Z' };
const BARNS = [
  { id: 'cattle-1', species: 'cattle' },
  { id: 'cattle-2', species: 'cattle' },
  { id: 'sheep-1', species: 'sheep' },
];

function createDevice(type, state, barnId = 'cattle-1') {
  return { type, barnId, state: { online: true, fault: null, updatedAt: NOW, ...state } };
}

function calculateFigures(...devices) {
  return calculateLiveFigures(BARNS, devices, Date.parse(NOW));
}

it('returns null for each figure without data', () => {
  expect(calculateFigures({ type: 'fan', barnId: 'cattle-1', state: null })).toEqual({
    averageTempC: null,
    averageHumidityPct: null,
    runningFanCount: 0,
    totalFanCount: 1,
    totalPowerKw: null,
    thi: null,
    thiLevel: null,
    thiBarnId: null,
  });
});

it('excludes offline and faulted sensors from the averages', () => {
  const figures = calculateFigures(
    createDevice('sensor', { tempC: 20, humidityPct: 60 }),
    createDevice('sensor', { tempC: 22, humidityPct: null }),
    createDevice('sensor', { tempC: 40, humidityPct: 10, ...OFFLINE }),
    createDevice('sensor', { tempC: 40, humidityPct: 10, fault: 'probe' }),
  );

  expect(figures).toMatchObject({ averageTempC: 21, averageHumidityPct: 60 });
});

it('counts the power of a faulted fan, but neither it nor an offline fan as running', () => {
  const figures = calculateFigures(
    createDevice('fan', { on: true, powerW: 1_000 }),
    createDevice('fan', { on: true, powerW: 250, fault: 'stalled' }),
    createDevice('fan', { on: true, powerW: 500, ...OFFLINE }),
    createDevice('sprinkler', { on: true, powerW: 8 }),
  );

  expect(figures).toMatchObject({ runningFanCount: 1, totalFanCount: 3, totalPowerKw: 1.25 });
});

it('selects the barn with the highest level, not the highest THI', () => {
  const figures = calculateFigures(
    createDevice('sensor', { tempC: 25, humidityPct: 100 }, 'cattle-1'),
    createDevice('sensor', { tempC: 24, humidityPct: 100 }, 'sheep-1'),
  );

  expect(figures).toMatchObject({ thi: 24, thiLevel: 'severe', thiBarnId: 'sheep-1' });
});

it('selects the warmer of two barns with the same level', () => {
  const figures = calculateFigures(
    createDevice('sensor', { tempC: 24, humidityPct: 100 }, 'cattle-1'),
    createDevice('sensor', { tempC: 25, humidityPct: 100 }, 'cattle-2'),
  );

  expect(figures).toMatchObject({ thi: 77, thiLevel: 'moderate', thiBarnId: 'cattle-2' });
});
