import { requireRecord } from '@fanstead/domain/errors';
import { sortByName } from '@fanstead/domain/names';
import { INITIAL_CYCLE_STATE } from '@fanstead/domain/programs/fanSpeed';
import type { CycleState, SpeedDecision } from '@fanstead/domain/programs/fanSpeed';
import type { Program } from '@fanstead/domain/schemas/program';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ProgramRow } from './tables';

export interface ActiveProgram extends Program {
  timezone: string;
  cycleState: CycleState;
}

function convertRow({ settings, cycleState, ...columns }: ProgramRow): Program {
  return { ...settings, ...columns };
}

export async function findPrograms(database: Database, companyId: string): Promise<Program[]> {
  const rows = await database.selectFrom('programs').selectAll().where('companyId', '=', companyId).execute();
  return sortByName(rows.map(convertRow));
}

/** Throws `notFound` for a missing program and for one of another company. */
export async function getProgram(database: Database, companyId: string, id: string): Promise<Program> {
  const row = await database
    .selectFrom('programs')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return convertRow(requireRecord(row, 'program', id));
}

/** Without a filter, returns those of all companies. */
export async function findActivePrograms(
  database: Database,
  filter: { companyId?: string; id?: string } = {},
): Promise<ActiveProgram[]> {
  let query = database
    .selectFrom('programs')
    .innerJoin('companies', 'companies.id', 'programs.companyId')
    .selectAll('programs')
    .select('timezone')
    .where('state', '=', 'active');
  if (filter.companyId) query = query.where('companyId', '=', filter.companyId);
  if (filter.id) query = query.where('programs.id', '=', filter.id);
  const rows = await query.execute();
  return rows.map(({ timezone, ...row }) => ({
    ...convertRow(row),
    timezone,
    cycleState: row.cycleState ?? INITIAL_CYCLE_STATE,
  }));
}

/** Inserts or replaces a program. Its `cycleState` is reset. */
export async function saveProgram(transaction: Database, program: Program): Promise<void> {
  const { id, companyId, barnId, targetGroupId, name, state, version, lastTestPassedAt, evaluation, ...settings } =
    program;
  const columns = {
    barnId,
    targetGroupId,
    name,
    state,
    version,
    lastTestPassedAt,
    evaluation,
    settings,
    cycleState: null,
  };
  await transaction
    .insertInto('programs')
    .values({ id, companyId, ...columns })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(columns))
    .execute();
}

export async function saveTestState(transaction: Database, program: Program): Promise<void> {
  const { id, companyId, state, lastTestPassedAt } = program;
  await transaction
    .updateTable('programs')
    .set({ state, lastTestPassedAt })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}

export async function deleteProgramRow(transaction: Database, { id, companyId }: Program): Promise<void> {
  await transaction.deleteFrom('programs').where('companyId', '=', companyId).where('id', '=', id).execute();
}

export async function replaceControlledDevices(
  transaction: Database,
  program: Program,
  deviceIds: string[],
): Promise<void> {
  const { id: programId, companyId } = program;
  await transaction
    .deleteFrom('activeProgramDevices')
    .where('companyId', '=', companyId)
    .where('programId', '=', programId)
    .execute();
  if (deviceIds.length === 0) return;
  await transaction
    .insertInto('activeProgramDevices')
    .values(deviceIds.map((deviceId) => ({ deviceId, companyId, programId })))
    .execute();
}

/** Skips each program that was edited or deactivated since it was loaded, and returns the ids of the others. */
export async function saveDecisions(
  database: Database,
  decisions: (Pick<Program, 'id' | 'version'> & SpeedDecision)[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    UPDATE programs SET evaluation = decision.evaluation, cycle_state = "cycleState"
    FROM json_to_recordset(${JSON.stringify(decisions)})
      AS decision (id uuid, version integer, evaluation json, "cycleState" json)
    WHERE programs.id = decision.id AND programs.version = decision.version AND state = 'active'
    RETURNING programs.id
  `.execute(database);
  return new Set(rows.map(({ id }) => id));
}
