// draft -> testing              a test passes
// testing -> draft              a test fails
// testing, inactive -> active   activation
// active -> inactive            deactivation
// any state -> draft            an edit
import { DomainError } from '../errors';
import type { Program, ProgramDefinition } from '../schemas/program';
import { formatTimestamp } from '../time';
import { sortRules } from './rules';

type ProgramIdentity = Pick<Program, 'id' | 'companyId' | 'barnId' | 'version'>;

/** Returns a new or an edited program: an untested draft with sorted rules. */
export function createDraft(definition: ProgramDefinition, identity: ProgramIdentity): Program {
  const { rules, outsideScheduleRules } = definition;
  return {
    ...definition,
    ...identity,
    rules: sortRules(rules),
    outsideScheduleRules: outsideScheduleRules && sortRules(outsideScheduleRules),
    state: 'draft',
    lastTestPassedAt: null,
    evaluation: null,
  };
}

/** A test never changes the state of an active or an inactive program. */
export function applyTestResult(program: Program, passed: boolean, nowMs: number): Program {
  const passedAt = passed ? formatTimestamp(nowMs) : null;
  if (program.state === 'active' || program.state === 'inactive') {
    return { ...program, lastTestPassedAt: passedAt ?? program.lastTestPassedAt };
  }
  return { ...program, state: passed ? 'testing' : 'draft', lastTestPassedAt: passedAt };
}

export function hasPassedTest({ lastTestPassedAt }: Program): boolean {
  return lastTestPassedAt !== null;
}

export function assertActivatable(program: Program): void {
  if (hasPassedTest(program)) return;
  throw new DomainError('programNotTested', `version ${program.version} of program ${program.id} has no passed test`);
}

export function assertVersion(program: Program, version: number): void {
  if (program.version === version) return;
  throw new DomainError('versionConflict', `version must be ${program.version}, received ${version}`);
}
