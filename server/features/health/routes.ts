import { DomainError } from '@fanstead/domain/errors';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import type { RunningJob } from '../../time/periodicJob';
import { pingDatabase } from './repository';

export function registerHealthRoutes(app: HttpServer, context: ServerContext, jobs: readonly RunningJob[]): void {
  app.get(
    '/health',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Answer 503 when the database is unreachable or the control loop is overdue',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await pingDatabase(context.database);
      const overdueJob = jobs.find((job) => job.isOverdue());
      if (overdueJob) throw new DomainError('serviceUnavailable', `job ${overdueJob.name} is overdue`);
      return { status: 'ok' as const };
    },
  );
}
