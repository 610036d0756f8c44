import type { Species } from '../schemas/barn';

export const THI_LEVELS = ['none', 'mild', 'moderate', 'severe', 'emergency', 'extreme'] as const;
export type ThiLevel = (typeof THI_LEVELS)[number];

interface ThiBand {
  minThi: number;
  level: ThiLevel;
}

const CATTLE_BANDS: ThiBand[] = [
  { minThi: 68, level: 'mild' },
  { minThi: 72, level: 'moderate' },
  { minThi: 80, level: 'severe' },
  { minThi: 90, level: 'emergency' },
];

const SHEEP_BANDS: ThiBand[] = [
  { minThi: 22.2, level: 'moderate' },
  { minThi: 23.3, level: 'severe' },
  { minThi: 25.6, level: 'extreme' },
];

/** Temperature-humidity index: Marai 2007 (a °C scale) for sheep, NRC 1971 (a °F scale) otherwise. */
export function calculateThi(species: Species, tempC: number, humidityPct: number): number {
  if (species === 'sheep') return tempC - (0.31 - 0.0031 * humidityPct) * (tempC - 14.4);
  return 1.8 * tempC + 32 - (0.55 - 0.0055 * humidityPct) * (1.8 * tempC - 26);
}

/** Returns the heat stress levels of a species in ascending order. */
export function getThiBands(species: Species): readonly ThiBand[] {
  return species === 'sheep' ? SHEEP_BANDS : CATTLE_BANDS;
}

export function getThiLevel(species: Species, thi: number): ThiLevel {
  return (
    getThiBands(species)
      .filter((band) => thi >= band.minThi)
      .at(-1)?.level ?? 'none'
  );
}

export function getDefaultThiThreshold(species: Species): number {
  return species === 'sheep' ? 25.6 : 80;
}
