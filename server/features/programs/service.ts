import { randomUUID } from 'node:crypto';
import { findReferenceErrors } from '@fanstead/domain/programs/programReferences';
import type { DeviceReference } from '@fanstead/domain/programs/programReferences';
import { applyTestResult, assertActivatable, assertVersion, createDraft } from '@fanstead/domain/programs/programState';
import { assertTestPassed, findTestErrors } from '@fanstead/domain/programs/programTest';
import { mergeProgramUpdate } from '@fanstead/domain/programs/programUpdate';
import type { Program, ProgramDefinition, ProgramUpdate } from '@fanstead/domain/schemas/program';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { changeRecords } from '../changeRecords';
import { changeProgram, closeReleasedValves } from './programChange';
import { findTestReadings } from './readingRepository';
import { claimDevices, loadReferences, requireSingleBarn } from './references';
import { deleteProgramRow, getProgram, replaceControlledDevices, saveProgram } from './repository';

async function saveActiveProgram(
  transaction: Database,
  program: Program,
  references: DeviceReference[],
): Promise<Program> {
  const activeProgram: Program = { ...program, state: 'active' };
  await saveProgram(transaction, activeProgram);
  await claimDevices(transaction, activeProgram, references);
  return activeProgram;
}

async function saveStoppedProgram(transaction: Database, program: Program): Promise<Program> {
  await saveProgram(transaction, program);
  await replaceControlledDevices(transaction, program, []);
  return program;
}

export function createProgram(
  context: ServerContext,
  companyId: string,
  definition: ProgramDefinition,
): Promise<Program> {
  return changeRecords(context, companyId, ['programs'], async (transaction) => {
    const references = await loadReferences(transaction, companyId, definition);
    const barnId = await requireSingleBarn(transaction, companyId, references);
    const draft = createDraft(definition, { id: randomUUID(), companyId, barnId, version: 1 });
    await saveProgram(transaction, draft);
    return draft;
  });
}

/** Saves a draft. With `activate`, it also tests and activates it, and a failure of either changes nothing. */
export function updateProgram(
  context: ServerContext,
  companyId: string,
  id: string,
  update: ProgramUpdate,
): Promise<Program> {
  return changeProgram(context, companyId, id, async (transaction, program) => {
    assertVersion(program, update.version);
    const definition = mergeProgramUpdate(program, update);
    const references = await loadReferences(transaction, companyId, definition);
    const barnId = await requireSingleBarn(transaction, companyId, references);
    const draft = createDraft(definition, { id, companyId, barnId, version: program.version + 1 });
    if (!update.activate) return saveStoppedProgram(transaction, draft);

    const nowMs = context.clock.getTimeMs();
    assertTestPassed(findTestErrors(draft, references, await findTestReadings(transaction, draft, nowMs)));
    return saveActiveProgram(transaction, applyTestResult(draft, true, nowMs), references);
  });
}

export function activateProgram(context: ServerContext, companyId: string, id: string): Promise<Program> {
  return changeProgram(context, companyId, id, async (transaction, program) => {
    if (program.state === 'active') return program;
    assertActivatable(program);
    const references = await loadReferences(transaction, companyId, program);
    assertTestPassed(findReferenceErrors(references, program.barnId));
    return saveActiveProgram(transaction, program, references);
  });
}

export function deactivateProgram(context: ServerContext, companyId: string, id: string): Promise<Program> {
  return changeProgram(context, companyId, id, async (transaction, program) => {
    if (program.state !== 'active') return program;
    return saveStoppedProgram(transaction, { ...program, state: 'inactive', evaluation: null });
  });
}

export async function deleteProgram(context: ServerContext, companyId: string, id: string): Promise<void> {
  const deletedProgram = await changeRecords(context, companyId, ['programs', 'devices'], async (transaction) => {
    const program = await getProgram(transaction, companyId, id);
    await deleteProgramRow(transaction, program);
    return program;
  });
  await closeReleasedValves(context, deletedProgram);
}
