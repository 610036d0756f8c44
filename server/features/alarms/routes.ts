import { requireRecord } from '@fanstead/domain/errors';
import {
  acknowledgementRequestSchema,
  alarmQuerySchema,
  alarmSchema,
  testAlarmResultSchema,
} from '@fanstead/domain/schemas/alarm';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import { MINUTE_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { countRequest } from '../auth/rateLimits';
import { getBarnRow } from '../barns/repository';
import { deriveAlarm } from './alarmText';
import { findAlarms } from './repository';
import { acknowledgeAlarms, sendTestAlarm } from './service';

const TEST_ALARM_LIMIT = { max: 5, timeWindow: 15 * MINUTE_MS };

export function registerAlarmRoutes(app: HttpServer, context: ServerContext): void {
  const { database } = context;
  const testAlarmLimit = app.createRateLimit({ ...TEST_ALARM_LIMIT, keyGenerator: ({ companyId }) => companyId });

  app.get(
    '/alarms',
    {
      config: { permission: 'read' },
      schema: {
        summary: 'List the uncleared or unacknowledged alarms and then the history, each newest first',
        querystring: alarmQuerySchema,
        response: { 200: alarmSchema.array() },
      },
    },
    async ({ companyId, query }) => {
      if (query.barnId) await getBarnRow(database, companyId, query.barnId);
      return (await findAlarms(database, companyId, query)).map(deriveAlarm);
    },
  );

  app.post(
    '/alarms/:id/acknowledge',
    {
      config: { permission: 'control' },
      schema: { summary: 'Acknowledge an alarm', params: idParamsSchema, response: { 200: alarmSchema } },
    },
    async ({ companyId, caller, params }) => {
      const [alarm] = await acknowledgeAlarms(context, companyId, [params.id], caller);
      return requireRecord(alarm, 'alarm', params.id);
    },
  );

  app.post(
    '/alarms/acknowledge',
    {
      config: { permission: 'control' },
      schema: {
        summary: 'Acknowledge several alarms',
        body: acknowledgementRequestSchema,
        response: { 200: alarmSchema.array() },
      },
    },
    ({ companyId, caller, body }) => acknowledgeAlarms(context, companyId, body.alarmIds, caller),
  );

  app.post(
    '/alarms/test',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Send a test alarm to every mail recipient and to the webhook',
        response: { 200: testAlarmResultSchema },
      },
    },
    async (request) => {
      await countRequest(request, [testAlarmLimit]);
      return sendTestAlarm(context, request.companyId, request.caller);
    },
  );
}
