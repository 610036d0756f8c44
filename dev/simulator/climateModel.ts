import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';

const WARMEST_HOUR = 15;
const DAILY_AMPLITUDE_C = 3.5;
const MEAN_HUMIDITY_PCT = 52;
const HUMIDITY_PCT_PER_DEGREE = -2.5;

/** Weather fronts and gusts. Their periods share no short multiple, so no two days are equal. */
const WEATHER_CYCLES = [
  { periodMs: 11.3 * DAY_MS, amplitudeC: 1 },
  { periodMs: 3.7 * DAY_MS, amplitudeC: 0.6 },
  { periodMs: 197 * MINUTE_MS, amplitudeC: 0.25 },
  { periodMs: 43 * MINUTE_MS, amplitudeC: 0.1 },
];

/** What the animals add to the outdoor air in a barn without fans. */
const ANIMAL_LOAD: Climate = { tempC: 4.5, humidityPct: 14 };
/** What the sprinklers add while all of them are open. */
const SPRINKLER_LOAD: Climate = { tempC: -3, humidityPct: 15 };
/** With all fans at full speed the air exchange is 1 + this many times the natural one. */
const FAN_EXCHANGE_FACTOR = 2;
const RESPONSE_TIME_CONSTANT_MS = 4 * MINUTE_MS;

export interface Climate {
  tempC: number;
  humidityPct: number;
}

export interface Site {
  meanTempC: number;
  utcOffsetHours: number;
}

/** Both values are in the range 0..1. */
export interface Cooling {
  airflowRatio: number;
  sprinklerRatio: number;
}

function calculateCosine(timeMs: number, periodMs: number): number {
  return Math.cos((2 * Math.PI * timeMs) / periodMs);
}

/** Permanent summer. The result depends on `timeMs` alone, so history and live data always join. */
export function calculateOutdoorClimate(site: Site, timeMs: number): Climate {
  const sinceWarmestHourMs = timeMs + (site.utcOffsetHours - WARMEST_HOUR) * HOUR_MS;
  const deviationC = WEATHER_CYCLES.reduce(
    (sumC, { periodMs, amplitudeC }) => sumC + amplitudeC * calculateCosine(timeMs, periodMs),
    DAILY_AMPLITUDE_C * calculateCosine(sinceWarmestHourMs, DAY_MS),
  );
  return { tempC: site.meanTempC + deviationC, humidityPct: MEAN_HUMIDITY_PCT + HUMIDITY_PCT_PER_DEGREE * deviationC };
}

/** Moves the indoor climate toward its equilibrium as a first-order lag, which is stable for any `elapsedMs`. */
export function advanceClimate(indoor: Climate, outdoor: Climate, cooling: Cooling, elapsedMs: number): Climate {
  const exchangeRate = 1 + FAN_EXCHANGE_FACTOR * cooling.airflowRatio;
  const decay = Math.exp(-elapsedMs / RESPONSE_TIME_CONSTANT_MS);
  const advanceField = (field: keyof Climate): number => {
    const equilibrium =
      outdoor[field] + ANIMAL_LOAD[field] / exchangeRate + SPRINKLER_LOAD[field] * cooling.sprinklerRatio;
    return equilibrium + (indoor[field] - equilibrium) * decay;
  };
  return { tempC: advanceField('tempC'), humidityPct: advanceField('humidityPct') };
}
