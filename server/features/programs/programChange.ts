import { getValveIds } from '@fanstead/domain/programs/programDevices';
import { isOpenedByProgram } from '@fanstead/domain/programs/valveCommands';
import type { Program } from '@fanstead/domain/schemas/program';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { changeRecords } from '../changeRecords';
import { runControlCycle } from './controlCycle';
import { getProgram } from './repository';

/** Closes the valves that `program` opened and that no active program controls any more. */
export async function closeReleasedValves({ dispatcher, clock }: ServerContext, program: Program): Promise<void> {
  if (program.state !== 'active') return;
  await dispatcher.issueCommands(
    program.companyId,
    getValveIds(program).map((deviceId) => ({
      deviceId,
      request: { action: 'off' },
      source: 'program',
      issuer: { id: program.id, name: program.name },
      precondition: (valve) => valve.activeProgram === null && isOpenedByProgram(valve, clock.getTimeMs()),
    })),
  );
}

/** Commits `change` and announces it. Then it closes the released valves and evaluates an active program at once. */
export async function changeProgram(
  context: ServerContext,
  companyId: string,
  id: string,
  change: (transaction: Database, program: Program) => Promise<Program>,
): Promise<Program> {
  const { before, after } = await changeRecords(context, companyId, ['devices'], async (transaction) => {
    const program = await getProgram(transaction, companyId, id);
    return { before: program, after: await change(transaction, program) };
  });
  if (after === before) return after;
  context.realtime.publishEvent(companyId, 'programState', after);
  await closeReleasedValves(context, before);
  if (after.state !== 'active') return after;
  await runControlCycle(context, { companyId, id });
  return getProgram(context.database, companyId, id);
}
