import { getProgramDevices } from '@fanstead/domain/programs/programReferences';
import { applyTestResult, assertVersion } from '@fanstead/domain/programs/programState';
import { runProgramTest } from '@fanstead/domain/programs/programTest';
import type { Program } from '@fanstead/domain/schemas/program';
import type { ProgramTestRequest, ProgramTestResult } from '@fanstead/domain/schemas/programTest';
import type { ServerContext } from '../../context';
import { changeRecords } from '../changeRecords';
import { getCompany } from '../companies/repository';
import { sumDeviceEnergyKwh } from '../rollups/historyRepository';
import { findTestReadings } from './readingRepository';
import { loadReferences } from './references';
import { getProgram, saveTestState } from './repository';

async function calculateTestResult(
  { database, clock }: ServerContext,
  program: Program,
  request: ProgramTestRequest,
): Promise<ProgramTestResult> {
  const { companyId } = program;
  const nowMs = clock.getTimeMs();
  const references = await loadReferences(database, companyId, program);
  const readings = await findTestReadings(database, program, nowMs);
  const { timezone } = await getCompany(database, companyId);
  const result = runProgramTest(program, request, { references, readings, timezone, nowMs });
  if (result.history === null) return result;

  const fanIds = getProgramDevices(references).fans.map(({ id }) => id);
  const actualKwh = await sumDeviceEnergyKwh(database, companyId, fanIds, Date.parse(result.history.startedAt), nowMs);
  return { ...result, history: { ...result.history, actualKwh } };
}

/** Simulates the program and records the result. Throws `versionConflict` if it was edited in the meantime. */
export async function testProgram(
  context: ServerContext,
  companyId: string,
  id: string,
  request: ProgramTestRequest,
): Promise<ProgramTestResult> {
  const program = await getProgram(context.database, companyId, id);
  const result = await calculateTestResult(context, program, request);
  const testedProgram = await changeRecords(context, companyId, ['programs'], async (transaction) => {
    const storedProgram = await getProgram(transaction, companyId, id);
    assertVersion(storedProgram, program.version);
    const updatedProgram = applyTestResult(storedProgram, result.passed, context.clock.getTimeMs());
    await saveTestState(transaction, updatedProgram);
    return updatedProgram;
  });
  context.realtime.publishEvent(companyId, 'programState', testedProgram);
  return result;
}
