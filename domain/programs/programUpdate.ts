import { DomainError } from '../errors';
import { programRequestSchema } from '../schemas/program';
import type { Program, ProgramDefinition, ProgramUpdate } from '../schemas/program';

/** A target in `update` replaces the stored one of either kind. Throws `invalidRequest` for an invalid result. */
export function mergeProgramUpdate(program: Program, update: ProgramUpdate): ProgramDefinition {
  const hasNewTarget = Boolean(update.targetGroupId || update.targetFanIds?.length);
  const storedFields = hasNewTarget ? { ...program, targetGroupId: null, targetFanIds: [] } : program;
  const result = programRequestSchema.safeParse({ ...storedFields, ...update });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw new DomainError('invalidRequest', `${field}: ${issue?.message}`, { field });
}
