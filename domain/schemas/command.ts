import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const SPEED_STEP_PCT = 5;
export const MAX_VALVE_RUN_MIN = 60;

function describeInput(input: unknown): string {
  return typeof input === 'number' ? String(input) : `type ${typeof input}`;
}

export const speedPctSchema = z
  .number({
    error: (issue) => `speedPct must be a multiple of 5 in the range 0..100, received ${describeInput(issue.input)}`,
  })
  .int()
  .min(0)
  .max(100)
  .multipleOf(SPEED_STEP_PCT);

export const runMinSchema = z
  .number({
    error: (issue) => `runMin must be an integer in the range 1..60, received ${describeInput(issue.input)}`,
  })
  .int()
  .min(1)
  .max(MAX_VALVE_RUN_MIN);

export const commandActionSchema = z.enum(['on', 'off', 'setSpeed', 'sprinklerRun']);
export type CommandAction = z.infer<typeof commandActionSchema>;

export const commandSourceSchema = z.enum(['user', 'group', 'program']);
export type CommandSource = z.infer<typeof commandSourceSchema>;

export const fanCommandRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('on') }),
  z.object({ action: z.literal('off') }),
  z.object({ action: z.literal('setSpeed'), value: speedPctSchema }),
]);
export type FanCommandRequest = z.infer<typeof fanCommandRequestSchema>;

export const commandRequestSchema = z.discriminatedUnion('action', [
  ...fanCommandRequestSchema.options,
  z.object({ action: z.literal('sprinklerRun'), value: runMinSchema }),
]);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const commandSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  action: commandActionSchema,
  /** Percent for a fan, minutes for a sprinkler, null for `off`. */
  value: z.int().nullable(),
  /** The user's id, or the program's id when `source` is `program`. null for the stop of an overdue valve. */
  issuedBy: idSchema.nullable(),
  issuedByName: z.string().nullable(),
  source: commandSourceSchema,
  status: z.enum(['pending', 'acked', 'failed', 'timeout']),
  failureReason: z.enum(['deviceOffline', 'deviceLocked', 'deviceError', 'superseded']).nullable(),
  /** The controller's own error text when `failureReason` is `deviceError`. */
  failureDetail: z.string().nullable(),
  createdAt: timestampSchema,
  /** Later than `createdAt` for a staggered relay start. The timeout counts from here. */
  dispatchAt: timestampSchema,
});
export type Command = z.infer<typeof commandSchema>;
