import { z } from 'zod';
import { commandActionSchema } from './command';
import { idSchema, timestampSchema } from './common';
import { programEvaluationSchema, programTempSchema } from './program';

export const programTestRequestSchema = z
  .object({ tempC: programTempSchema.nullish(), range: z.literal('24h').nullish() })
  .refine(({ tempC, range }) => (typeof tempC === 'number') !== (range === '24h'), {
    path: ['tempC'],
    error: 'exactly one of tempC and range is required',
    params: { code: 'required' },
  });
export type ProgramTestRequest = z.infer<typeof programTestRequestSchema>;

export const programErrorSchema = z.object({
  code: z.enum([
    'invalidRule',
    'noTargets',
    'fanMissing',
    'sensorMissing',
    'sprinklerMissing',
    'deviceMoved',
    'sensorWithoutData',
  ]),
  message: z.string(),
  deviceId: idSchema.optional(),
  deviceName: z.string().optional(),
  /** The threshold of the invalid rule. */
  thresholdC: z.number().optional(),
});
export type ProgramError = z.infer<typeof programErrorSchema>;

// A result can hold tens of thousands of these, so the formats of the strings are not checked.
const simulatedCommandSchema = z.object({
  deviceId: z.string(),
  action: commandActionSchema,
  value: z.int().nullable(),
  ts: z.string(),
});
export type SimulatedCommand = z.infer<typeof simulatedCommandSchema>;

const temperatureOutcomeSchema = programEvaluationSchema.extend({
  /** With hysteresis: the stage is left below this temperature. */
  releaseBelowC: z.number().nullable(),
  /** The speed that `outsideScheduleRules` give at the same temperature. */
  outsideScheduleSpeedPct: z.int().nullable(),
});
export type TemperatureOutcome = z.infer<typeof temperatureOutcomeSchema>;

const historyOutcomeSchema = z.object({
  /** The first cycle with a reading: 24 h ago, or later for new sensors. */
  startedAt: timestampSchema,
  /** Averages over 5 min. */
  series: z.array(z.object({ ts: timestampSchema, tempC: z.number().nullable(), speedPct: z.number() })),
  speedChangeCount: z.int(),
  sprinklerMin: z.int(),
  inputUnavailableMin: z.int(),
  /** null if a fan has no `ratedPowerW`. */
  estimatedKwh: z.number().nullable(),
  /** What the fans really used since `startedAt`; null without power readings. */
  actualKwh: z.number().nullable(),
});
export type HistoryOutcome = z.infer<typeof historyOutcomeSchema>;

export const programTestResultSchema = z.object({
  passed: z.boolean(),
  errors: z.array(programErrorSchema),
  commands: z.array(simulatedCommandSchema),
  /** Devices that get no command because they have a maintenance lock. */
  lockedDeviceIds: z.array(idSchema),
  /** Set after a passed test with `tempC`. */
  temperature: temperatureOutcomeSchema.nullable(),
  /** Set after a passed test with `range`. */
  history: historyOutcomeSchema.nullable(),
});
export type ProgramTestResult = z.infer<typeof programTestResultSchema>;
