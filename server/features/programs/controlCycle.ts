import { isDeepStrictEqual } from 'node:util';
import { groupByKey, indexById } from '@fanstead/domain/collections';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { evaluateProgram } from '@fanstead/domain/programs/evaluateProgram';
import type { ProgramDecision } from '@fanstead/domain/programs/evaluateProgram';
import { isPlanCurrent } from '@fanstead/domain/programs/programDevices';
import type { ProgramDevices } from '@fanstead/domain/programs/programDevices';
import { calculateProgramInput } from '@fanstead/domain/programs/programInput';
import { getProgramDevices, resolveReferences } from '@fanstead/domain/programs/programReferences';
import type { ServerContext } from '../../context';
import type { CommandOrder } from '../commands/dispatcher';
import { findActivePrograms, saveDecisions } from './repository';
import type { ActiveProgram } from './repository';

// Leaves most of the connection pool to ingest and to requests.
const CONCURRENT_COMPANY_COUNT = 4;

interface DecidedProgram extends ProgramDecision {
  program: ActiveProgram;
}

/** Records an error that affects only one program or company. */
type ReportFailure = (error: unknown, subject: { programId: string } | { companyId: string }) => void;

function createDeviceResolver(devices: DeviceSnapshot[]): (program: ActiveProgram) => ProgramDevices {
  const devicesById = indexById(devices);
  const fans = devices.filter(({ type }) => type === 'fan');
  const fansByProgramId = groupByKey(fans, ({ activeProgram }) => activeProgram?.id ?? '');
  return (program) => {
    const fanIds = fansByProgramId.get(program.id)?.map(({ id }) => id) ?? [];
    return getProgramDevices(resolveReferences(program, fanIds, devicesById));
  };
}

async function decidePrograms(
  { deviceCache, clock, gracePeriod }: ServerContext,
  programs: ActiveProgram[],
  reportFailure: ReportFailure,
): Promise<DecidedProgram[]> {
  const companyIds = [...new Set(programs.map(({ companyId }) => companyId))];
  const resolveDevices = createDeviceResolver(await deviceCache.copyDevices(companyIds));
  const nowMs = clock.getTimeMs();
  return programs.flatMap((program) => {
    try {
      const { sensors, fans, valves } = resolveDevices(program);
      const inputC = calculateProgramInput(sensors, nowMs);
      if (inputC === null && gracePeriod.isActive()) return [];
      const { cycleState, timezone } = program;
      return { program, ...evaluateProgram(program, { fans, valves, inputC, cycleState, timezone, nowMs }) };
    } catch (error) {
      reportFailure(error, { programId: program.id });
      return [];
    }
  });
}

/** Stores and announces the decisions. Returns those whose program is still active in the same version. */
async function commitDecisions(
  { database, realtime }: ServerContext,
  decisions: DecidedProgram[],
): Promise<DecidedProgram[]> {
  const savedIds = await saveDecisions(
    database,
    decisions.map(({ program: { id, version }, evaluation, cycleState }) => ({ id, version, evaluation, cycleState })),
  );
  const savedDecisions = decisions.filter(({ program }) => savedIds.has(program.id));
  for (const { program, evaluation } of savedDecisions) {
    if (isDeepStrictEqual(evaluation, program.evaluation)) continue;
    const { cycleState, timezone, ...record } = program;
    realtime.publishEvent(program.companyId, 'programState', { ...record, evaluation });
  }
  return savedDecisions;
}

function createOrders({ clock }: ServerContext, { program, commands }: DecidedProgram): CommandOrder[] {
  return commands.map((command) => ({
    deviceId: command.device.id,
    request: command.request,
    source: 'program',
    issuer: { id: program.id, name: program.name },
    precondition: (device) =>
      device.activeProgram?.id === program.id && isPlanCurrent(command, device, clock.getTimeMs()),
  }));
}

async function dispatchDecisions(
  context: ServerContext,
  decisions: DecidedProgram[],
  reportFailure: ReportFailure,
): Promise<void> {
  // The workers share one iterator, so each company is taken once.
  const companies = groupByKey(decisions, ({ program }) => program.companyId).entries();

  async function runWorker(): Promise<void> {
    for (const [companyId, companyDecisions] of companies) {
      const orders = companyDecisions.flatMap((decision) => createOrders(context, decision));
      await context.dispatcher.issueCommands(companyId, orders).catch((error) => reportFailure(error, { companyId }));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_COMPANY_COUNT }, runWorker));
}

/** Runs one control cycle of the active programs that match `filter`. An error in one does not stop the others. */
export async function runControlCycle(
  context: ServerContext,
  filter: { companyId?: string; id?: string } = {},
): Promise<{ failureCount: number }> {
  let failureCount = 0;
  const reportFailure: ReportFailure = (error, subject) => {
    failureCount += 1;
    context.logger.error({ err: error, ...subject }, 'program control failed');
  };

  const programs = await findActivePrograms(context.database, filter);
  if (programs.length === 0) return { failureCount };
  const decisions = await decidePrograms(context, programs, reportFailure);
  await dispatchDecisions(context, await commitDecisions(context, decisions), reportFailure);
  return { failureCount };
}
