import { z } from 'zod';
import { parseJsonPayload } from '../parseJsonPayload';

const JSON_TOPIC_PATTERN = /\/(RESULT|STATE|SENSOR|STATUS\d*)$/;

const fieldsSchema = z.record(z.string(), z.unknown());
export type Fields = z.infer<typeof fieldsSchema>;

const payloadSchema = z.looseObject({
  StatusNET: z.object({ Mac: z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){5}$/i) }).optional(),
  StatusSTS: fieldsSchema.optional(),
  StatusSNS: fieldsSchema.optional(),
});

interface TasmotaMessage {
  macAddress?: string;
  /** The state of all outputs. */
  state?: Fields;
  sensors?: Fields;
  /** The reply to a command, or a change made at the module. */
  result?: Fields;
}

/** Only the last topic level counts, because `FullTopic` can reorder the others. */
export function parseMessage(topic: string, payload: string): TasmotaMessage {
  // LWT and POWER are plain text and add nothing to the JSON messages.
  if (!JSON_TOPIC_PATTERN.test(topic) && !payload.startsWith('{')) return {};
  const fields = parseJsonPayload(payloadSchema, payload);
  if (topic.endsWith('/STATE')) return { state: fields };
  if (topic.endsWith('/SENSOR')) return { sensors: fields };
  if (fields.Command === 'Unknown' || fields.Command === 'Error') {
    throw new Error(`the module refused a command: ${payload}`);
  }
  // With `SetOption4 1` a reply has its command's name in place of RESULT, so any topic can carry one.
  return { macAddress: fields.StatusNET?.Mac, state: fields.StatusSTS, sensors: fields.StatusSNS, result: fields };
}
