import { z } from 'zod';
import { findDefinitionIssues } from '../programs/definitionIssues';
import { runMinSchema, SPEED_STEP_PCT, speedPctSchema } from './command';
import { createIdListSchema, idSchema, nameSchema, timestampSchema } from './common';

export const MAX_RULE_COUNT = 10;
const MAX_FAN_COUNT = 200;
const MAX_SENSOR_COUNT = 50;
const MAX_ADDITIONAL_VALVE_COUNT = 23;
const MINUTES_PER_DAY = 1_440;

export const programTempSchema = z.number().min(-40).max(60);
const runSpeedPctSchema = z.int().min(SPEED_STEP_PCT).max(100).multipleOf(SPEED_STEP_PCT);
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time in the format HH:mm');

const ruleSchema = z.object({ thresholdC: programTempSchema, speedPct: runSpeedPctSchema });
export type Rule = z.infer<typeof ruleSchema>;
const rulesSchema = z.array(ruleSchema).min(1).max(MAX_RULE_COUNT);

const scheduleSchema = z.object({
  /** ISO weekdays (1 = Monday) on which the window starts. */
  days: z
    .array(z.int().min(1).max(7))
    .min(1)
    .overwrite((days) => [...new Set(days)].sort()),
  start: timeOfDaySchema,
  /** Exclusive. At or before `start`, it is on the next day. */
  end: timeOfDaySchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

const sprinklerActionSchema = z.object({
  deviceId: idSchema,
  additionalDeviceIds: createIdListSchema(MAX_ADDITIONAL_VALVE_COUNT).nullish(),
  aboveC: programTempSchema,
  runMin: runMinSchema,
  cooldownMin: z.int().min(0).max(MINUTES_PER_DAY),
});
export type SprinklerAction = z.infer<typeof sprinklerActionSchema>;

const minimumVentilationSchema = z.object({
  speedPct: runSpeedPctSchema,
  runMin: runMinSchema,
  /** From one start to the next. */
  intervalMin: z.int().min(1).max(MINUTES_PER_DAY),
});
export type MinimumVentilation = z.infer<typeof minimumVentilationSchema>;

const definitionSchema = z.object({
  name: nameSchema,
  /** Also null after the group was deleted. */
  targetGroupId: idSchema.nullable(),
  targetFanIds: createIdListSchema(MAX_FAN_COUNT),
  sensorIds: createIdListSchema(MAX_SENSOR_COUNT).min(1),
  rules: rulesSchema,
  schedule: scheduleSchema.nullable(),
  sprinkler: sprinklerActionSchema.nullable(),
  /** null selects the speed of the highest rule. */
  failSafeSpeedPct: speedPctSchema.nullable(),
  hysteresisC: z.number().min(0).max(3).nullable(),
  outsideScheduleRules: rulesSchema.nullable(),
  minimumVentilation: minimumVentilationSchema.nullable(),
});

/** The part of a program that an admin edits. */
export type ProgramDefinition = z.infer<typeof definitionSchema>;

const { shape } = definitionSchema;

export const programRequestSchema = definitionSchema
  .extend({
    targetGroupId: shape.targetGroupId.default(null),
    targetFanIds: shape.targetFanIds.nullish().transform((ids) => ids ?? []),
    schedule: shape.schedule.default(null),
    sprinkler: shape.sprinkler.default(null),
    failSafeSpeedPct: shape.failSafeSpeedPct.default(null),
    hysteresisC: shape.hysteresisC.default(null),
    outsideScheduleRules: shape.outsideScheduleRules.default(null),
    minimumVentilation: shape.minimumVentilation.default(null),
  })
  .superRefine((definition, context) => {
    for (const { code, path, message } of findDefinitionIssues(definition)) {
      context.addIssue({ code: 'custom', path, message, params: { code } });
    }
  });
export type ProgramRequest = z.input<typeof programRequestSchema>;

/** Absent fields keep their value. The merged definition must satisfy `programRequestSchema`. */
export const programUpdateSchema = definitionSchema.partial().extend({
  targetFanIds: shape.targetFanIds.nullish(),
  version: z.int(),
  /** Saves, tests and activates in one transaction. */
  activate: z.boolean().nullish(),
});
export type ProgramUpdate = z.infer<typeof programUpdateSchema>;

export const programEvaluationSchema = z.object({
  /** The average of the working sensors; null when there is none. */
  inputC: z.number().nullable(),
  speedPct: z.int(),
  /** What determined the speed. `stopDeferred`: the window has ended, but the input is 35 °C or more, or null. */
  reason: z.enum(['rules', 'minimumVentilation', 'failSafe', 'outsideSchedule', 'stopDeferred']),
});
export type ProgramEvaluation = z.infer<typeof programEvaluationSchema>;

export const programSchema = definitionSchema.extend({
  id: idSchema,
  companyId: idSchema,
  /** The barn of the targets when the program was saved. */
  barnId: idSchema,
  state: z.enum(['draft', 'testing', 'active', 'inactive']),
  /** Every edit resets it, so it always refers to the current `version`. */
  lastTestPassedAt: timestampSchema.nullable(),
  version: z.int(),
  /** The latest control cycle of an active program. */
  evaluation: programEvaluationSchema.nullable(),
});
export type Program = z.infer<typeof programSchema>;
