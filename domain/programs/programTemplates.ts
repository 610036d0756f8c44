import type { ProgramDefinition } from '../schemas/program';

export const TEMPLATE_NAMES = ['empty', 'dairySummer', 'winter'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

export const PROGRAM_TEMPLATES: Record<TemplateName, Partial<ProgramDefinition>> = {
  empty: {},
  dairySummer: {
    rules: [
      { thresholdC: 18, speedPct: 40 },
      { thresholdC: 21, speedPct: 70 },
      { thresholdC: 24, speedPct: 100 },
    ],
    hysteresisC: 1,
  },
  winter: {
    rules: [
      { thresholdC: 12, speedPct: 40 },
      { thresholdC: 16, speedPct: 70 },
      { thresholdC: 20, speedPct: 100 },
    ],
    hysteresisC: 1,
    minimumVentilation: { speedPct: 30, runMin: 2, intervalMin: 10 },
    failSafeSpeedPct: 30,
  },
};
